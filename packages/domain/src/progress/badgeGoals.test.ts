import { buildRoute } from '../../../../tests/support/builders';
import { countRemaining, findNextGoal, listBadgeGoals, orderFeaturedBadges } from './badgeGoals';
import { getBadgeCode } from './badges';
import { computeProgress } from './progress';

const shortRoute = buildRoute(['a', 'b'], { id: 'short' });
const longRoute = buildRoute(['a', 'c', 'd', 'e'], { id: 'long' });

function listGoals(visitedSpotIds: string[], earnedCodes: string[] = []) {
  const visits = visitedSpotIds.map((spotId) => ({ spotId, prefectureCode: 37, visitDate: '2026-05-03' }));
  return listBadgeGoals(computeProgress(visits), [longRoute, shortRoute], new Set(earnedCodes));
}

describe('listBadgeGoals', () => {
  it('says how many places and prefectures are left for each milestone', () => {
    expect(listGoals(['a', 'b']).milestones.map(countRemaining)).toEqual([0, 8, 48, 98, 298, 498, 998, 46]);
  });

  it('keeps a badge earned after its visit is deleted', () => {
    const { prefectures } = listGoals([], ['prefecture:37']);

    expect(prefectures.filter(({ status }) => status === 'earned')).toMatchObject([
      { code: 'prefecture:37' },
    ]);
  });

  it('marks a completed route without its badge as needing Premium', () => {
    expect(listGoals(['a', 'b']).routes[0]).toMatchObject({ code: 'route:short', status: 'needsPremium' });
  });

  it('lists an earned route before one that is nearer to completion', () => {
    const { routes } = listGoals(['a', 'b'], ['route:long']);

    expect(routes.map(({ code }) => code)).toEqual(['route:long', 'route:short']);
  });

  it('keeps the badge of a route that has left the catalogue', () => {
    expect(listGoals([], ['route:archived']).routes[0]).toMatchObject({
      code: 'route:archived',
      status: 'earned',
    });
  });
});

describe('findNextGoal', () => {
  it('returns the unearned badge that is nearest to completion', () => {
    expect(findNextGoal(listGoals(['a'], ['count:1']))?.code).toBe('route:short');
  });

  it('returns the first place to a new user', () => {
    expect(findNextGoal(listGoals([]))?.code).toBe('count:1');
  });
});

describe('orderFeaturedBadges', () => {
  it('starts with the best badge of each kind', () => {
    const badges = orderFeaturedBadges([
      'count:1',
      'count:50',
      'prefecture:13',
      'prefecture:37',
      'route:short',
    ]);

    expect(badges.slice(0, 3).map(getBadgeCode)).toEqual(['prefecture:13', 'route:short', 'count:50']);
  });

  it('omits a code from a later release', () => {
    expect(orderFeaturedBadges(['season:spring'])).toEqual([]);
  });
});
