import fc from 'fast-check';

import { getNextRank, getRank } from './rank';

it('starts at Beginner', () => {
  expect(getRank(0)).toMatchObject({ level: 1, code: 'beginner' });
});

it.each([
  ['traveller', 10, 2],
  ['pilgrim', 30, 3],
  ['devotee', 88, 4],
  ['sage', 200, 5],
  ['master', 500, 6],
])('reaches %s at exactly %i spots', (code, spotCount, level) => {
  expect(getRank(spotCount)).toMatchObject({ level, code });
  expect(getRank(spotCount - 1).level).toBe(level - 1);
});

it('has the following level as the next rank below Master', () => {
  fc.assert(
    fc.property(fc.nat(499), (spotCount) => {
      expect(getNextRank(spotCount)?.level).toBe(getRank(spotCount).level + 1);
    }),
    { seed: 1 },
  );
});

it('has no rank after Master', () => {
  expect(getNextRank(500)).toBeNull();
});
