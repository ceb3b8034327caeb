import fc from 'fast-check';

import type { RouteCircuit } from '../visits/ownedDocuments';
import { computeCircuits, type Circuit } from './circuits';

const spotIds = ['a', 'b', 'c'];
const route = {
  id: 'route',
  spotIds,
  sites: spotIds.map((spotId, index) => ({ spotId, orderNo: index + 1, label: '', labelEn: '' })),
};

function buildDocument(startDate: string, overrides: Partial<RouteCircuit> = {}): RouteCircuit {
  return { id: startDate, createdAt: 0, routeId: route.id, startDate, direction: 'forward', ...overrides };
}

function buildVisits(visitDate: string, ...visitedSpotIds: string[]) {
  return visitedSpotIds.map((spotId) => ({ spotId, visitDate, prefectureCode: 37 }));
}

function getTicks(circuits: Circuit[]): string[][] {
  return circuits.map(({ visitedSpots }) => [...visitedSpots.keys()].sort());
}

describe('computeCircuits', () => {
  it('is empty when circuits were started on other routes only', () => {
    const documents = [buildDocument('2026-05-01', { routeId: 'other' })];

    expect(computeCircuits(route, documents, buildVisits('2026-05-02', 'a'))).toEqual([]);
  });

  it('keeps the visits before the start date as the first circuit', () => {
    const visits = [...buildVisits('2025-01-01', 'a', 'b', 'c'), ...buildVisits('2026-05-01', 'a')];

    const circuits = computeCircuits(route, [buildDocument('2026-05-01')], visits);

    expect(getTicks(circuits)).toEqual([['a', 'b', 'c'], ['a']]);
    expect(circuits.map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });

  it('numbers a circuit 1 when no visit precedes it', () => {
    const circuits = computeCircuits(
      route,
      [buildDocument('2026-05-01')],
      buildVisits('2020-01-01', 'other'),
    );

    expect(circuits.map(({ circuitNumber }) => circuitNumber)).toEqual([1]);
  });

  it('ends a circuit where the next one starts, whichever was created first', () => {
    const documents = [buildDocument('2026-06-01'), buildDocument('2026-05-01', { createdAt: 1 })];
    const visits = [...buildVisits('2026-05-31', 'a'), ...buildVisits('2026-06-01', 'b')];

    expect(getTicks(computeCircuits(route, documents, visits))).toEqual([['a'], ['b']]);
  });

  it('leaves a circuit complete when the next one starts on the day that it was finished', () => {
    const visits = [...buildVisits('2026-04-30', 'a', 'b'), ...buildVisits('2026-05-01', 'c', 'a')];

    const circuits = computeCircuits(route, [buildDocument('2026-05-01')], visits);

    expect(getTicks(circuits)).toEqual([['a', 'b', 'c'], ['a']]);
  });

  it('gives a circuit that is walked in one day all of its visits', () => {
    const circuits = computeCircuits(
      route,
      [buildDocument('2026-05-01')],
      buildVisits('2026-05-01', ...spotIds),
    );

    expect(circuits).toMatchObject([{ document: { startDate: '2026-05-01' }, isComplete: true }]);
  });

  it('lists the sites of a reverse circuit from the last', () => {
    const [circuit] = computeCircuits(route, [buildDocument('2026-05-01', { direction: 'reverse' })], []);

    expect(circuit?.sites.map(({ spotId }) => spotId)).toEqual(['c', 'b', 'a']);
  });

  it('counts every visit in exactly one circuit', () => {
    const date = fc.integer({ min: 1, max: 6 }).map((day) => `2026-05-0${day}`);
    const visit = fc.record({
      spotId: fc.constantFrom(...spotIds),
      visitDate: date,
      prefectureCode: fc.constant(37),
    });

    fc.assert(
      fc.property(fc.array(date, { minLength: 1 }), fc.array(visit), (startDates, visits) => {
        const documents = startDates.map((startDate) => buildDocument(startDate));

        const visitCounts = computeCircuits(route, documents, visits).flatMap(({ visitedSpots }) =>
          [...visitedSpots.values()].map(({ visitCount }) => visitCount),
        );

        expect(visitCounts.reduce((sum, count) => sum + count, 0)).toBe(visits.length);
      }),
      { seed: 1 },
    );
  });
});
