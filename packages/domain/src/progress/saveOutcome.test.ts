import { buildRoute } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { computeProgress, type ProgressVisit } from './progress';
import { computeSaveOutcome, type StateBeforeSave } from './saveOutcome';

const route = buildRoute(['a', 'b']);
const visitTo = (spotId: string, prefectureCode = 37) => ({
  spotId,
  prefectureCode,
  visitDate: '2024-05-03',
});

function computeOutcome(
  earlierVisits: ProgressVisit[],
  visit: ProgressVisit,
  state: Partial<StateBeforeSave> = {},
) {
  return computeSaveOutcome([visit], {
    progress: computeProgress(earlierVisits),
    earnedBadgeCodes: new Set(['prefecture:37', 'count:1']),
    hasPremium: true,
    catalog: createCatalog([], [route]),
    ...state,
  });
}

it('reports a new prefecture with its badge', () => {
  expect(computeOutcome([visitTo('x')], visitTo('y', 36))).toMatchObject({
    newPrefectureCodes: [36],
    prefectureCount: 2,
    newBadges: [{ kind: 'prefecture', prefectureCode: 36 }],
  });
});

it('does not announce a badge that was kept after a delete', () => {
  expect(computeOutcome([], visitTo('x'))).toMatchObject({ newPrefectureCodes: [37], newBadges: [] });
});

it('reports the new rank at the tenth spot', () => {
  const nineVisits = Array.from({ length: 9 }, (_, index) => visitTo(`spot${index}`));

  expect(computeOutcome(nineVisits, visitTo('x')).newRank?.code).toBe('traveller');
});

it.each([
  [true, [{ kind: 'route', routeId: route.id }]],
  [false, []],
])('completes a route, with its badge only for Premium (hasPremium: %s)', (hasPremium, newBadges) => {
  expect(computeOutcome([visitTo('a')], visitTo('b'), { hasPremium })).toMatchObject({
    completedRoutes: [route],
    newBadges,
  });
});

it('reports nothing new for a repeat visit on a completed route', () => {
  expect(computeOutcome([visitTo('a'), visitTo('b')], visitTo('b'))).toMatchObject({
    routes: [route],
    completedRoutes: [],
    newSpotCount: 0,
    newRank: null,
  });
});
