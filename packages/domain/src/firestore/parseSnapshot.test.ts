import fc from 'fast-check';
import { z } from 'zod';

import { buildVisit } from '../../../../tests/support/builders';
import { visitSchema } from '../visits/visit';
import { parseSnapshot, parseSnapshots, type ReadableSnapshot } from './parseSnapshot';

const schema = z.object({ id: z.string(), createdAt: z.number() });

function buildSnapshot(data: Record<string, unknown> | undefined, id = 'a'): ReadableSnapshot {
  return { id, data: () => data };
}

it('converts a timestamp to epoch milliseconds', () => {
  const snapshot = buildSnapshot({ createdAt: { toMillis: () => 5 } });

  expect(parseSnapshot(schema, snapshot)).toEqual({ id: 'a', createdAt: 5 });
});

it("takes the document's id over a stored id field", () => {
  expect(parseSnapshot(schema, buildSnapshot({ id: 'b', createdAt: 5 }))?.id).toBe('a');
});

it.each([
  ['a missing document', undefined],
  ['a missing field', {}],
  ['a map that imitates a timestamp', { createdAt: { toMillis: 5 } }],
])('returns null for %s', (_description, data) => {
  expect(parseSnapshot(schema, buildSnapshot(data))).toBeNull();
});

it('keeps the rest of a list, whatever one visit holds in one field', () => {
  const visit = buildVisit();

  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(visit)), fc.jsonValue(), (field, value) => {
      const snapshots = [buildSnapshot({ ...visit, [field]: value }), buildSnapshot(visit, visit.id)];

      expect(parseSnapshots(visitSchema, snapshots).at(-1)).toEqual(visit);
    }),
    { seed: 1 },
  );
});

it('omits a malformed document from a list', () => {
  const snapshots = [buildSnapshot({ createdAt: 'today' }, 'a'), buildSnapshot({ createdAt: 5 }, 'b')];

  expect(parseSnapshots(schema, snapshots)).toEqual([{ id: 'b', createdAt: 5 }]);
});
