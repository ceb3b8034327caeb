import { computeProgress } from '../progress/progress';
import { computeRouteStatistics } from './routeStatistics';

const route = { spotIds: ['a', 'b', 'c'] };

function computeFromVisits(...visits: [spotId: string, visitDate: string][]) {
  const progress = computeProgress(
    visits.map(([spotId, visitDate]) => ({ spotId, visitDate, prefectureCode: 37 })),
  );
  return computeRouteStatistics(route, progress.visitedSpots);
}

describe('computeRouteStatistics', () => {
  it('is null when only spots off the route are visited', () => {
    expect(computeFromVisits(['other', '2026-03-03'])).toBeNull();
  });

  it('spans the first and the last visit, both days included', () => {
    expect(computeFromVisits(['b', '2027-01-06'], ['a', '2026-03-03'])).toMatchObject({
      firstVisitDate: '2026-03-03',
      lastVisitDate: '2027-01-06',
      dayCount: 310,
    });
  });

  it('stops counting days at completion', () => {
    const statistics = computeFromVisits(
      ['a', '2026-03-01'],
      ['b', '2026-03-02'],
      ['c', '2026-03-03'],
      ['a', '2026-12-01'],
    );

    expect(statistics).toMatchObject({ lastVisitDate: '2026-12-01', dayCount: 3, percentage: 100 });
  });

  it('rounds the percentage down', () => {
    expect(computeFromVisits(['a', '2026-03-01'], ['b', '2026-03-01'])?.percentage).toBe(66);
  });
});
