import { computeProgress } from '../progress/progress';
import { findLatestSpotId, findNextSite } from './nextSite';

const sites = ['a', 'b', 'c', 'd'].map((spotId, index) => ({
  spotId,
  orderNo: index + 1,
  label: '',
  labelEn: '',
}));

function getVisitedSpots(dateBySpotId: Record<string, string>) {
  const visits = Object.entries(dateBySpotId).map(([spotId, visitDate]) => ({
    spotId,
    visitDate,
    prefectureCode: 37,
  }));
  return computeProgress(visits).visitedSpots;
}

describe('findNextSite', () => {
  it('is the first site of a route that is not started', () => {
    expect(findNextSite(sites, new Set(), null)?.spotId).toBe('a');
  });

  it('continues from the given site although earlier ones are unvisited', () => {
    expect(findNextSite(sites, new Set(['b']), 'b')?.spotId).toBe('c');
  });

  it('skips visited sites', () => {
    expect(findNextSite(sites, new Set(['b', 'c']), 'b')?.spotId).toBe('d');
  });

  it('wraps round after the last site', () => {
    expect(findNextSite(sites, new Set(['a', 'd']), 'd')?.spotId).toBe('b');
  });

  it('is null for a complete route', () => {
    expect(findNextSite(sites, new Set(['a', 'b', 'c', 'd']), 'b')).toBeNull();
  });
});

describe('findLatestSpotId', () => {
  it('is the site with the latest date', () => {
    expect(findLatestSpotId(sites, getVisitedSpots({ a: '2026-05-02', c: '2026-05-01' }))).toBe('a');
  });

  it('is the furthest site of those visited on the same day', () => {
    expect(findLatestSpotId(sites, getVisitedSpots({ c: '2026-05-01', a: '2026-05-01' }))).toBe('c');
  });

  it('ignores spots that are not on the route', () => {
    expect(findLatestSpotId(sites, getVisitedSpots({ other: '2026-05-01' }))).toBeNull();
  });
});
