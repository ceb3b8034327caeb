import type { Catalog } from '../catalog/catalog';
import type { Route } from '../catalog/route';
import { getBadgeCode, getQualifyingBadges, type Badge } from './badges';
import { isRouteComplete, type Progress, type ProgressVisit } from './progress';
import { getRank, type Rank } from './rank';

/** What saving some visits changes. The totals include those visits. */
export interface SaveOutcome {
  savedCount: number;
  newSpotCount: number;
  spotCount: number;
  newPrefectureCodes: number[];
  prefectureCount: number;
  /** The routes that list one of the spots. Those with more of the spots come first. */
  routes: Route[];
  /** The routes that these visits complete. */
  completedRoutes: Route[];
  newBadges: Badge[];
  newRank: Rank | null;
}

export interface StateBeforeSave {
  progress: Progress;
  earnedBadgeCodes: ReadonlySet<string>;
  hasPremium: boolean;
  catalog: Pick<Catalog, 'getRoutesForSpot'>;
}

function getRoutesForSpots(catalog: StateBeforeSave['catalog'], spotIds: Iterable<string>): Route[] {
  const spotCountByRoute = new Map<Route, number>();
  for (const spotId of spotIds) {
    for (const route of catalog.getRoutesForSpot(spotId)) {
      spotCountByRoute.set(route, (spotCountByRoute.get(route) ?? 0) + 1);
    }
  }
  return [...spotCountByRoute].sort(([, a], [, b]) => b - a).map(([route]) => route);
}

/** The cost depends on `visits` only, not on the size of the journal. */
export function computeSaveOutcome(
  visits: readonly ProgressVisit[],
  { progress, earnedBadgeCodes, hasPremium, catalog }: StateBeforeSave,
): SaveOutcome {
  const spotIds = new Set(visits.map(({ spotId }) => spotId));
  const newSpotCount = [...spotIds].filter((spotId) => !progress.visitedSpots.has(spotId)).length;
  const spotCount = progress.spotCount + newSpotCount;

  const newPrefectureCodes = [...new Set(visits.map(({ prefectureCode }) => prefectureCode))].filter(
    (prefectureCode) => !progress.spotCountByPrefecture.has(prefectureCode),
  );
  const prefectureCodes = [...progress.spotCountByPrefecture.keys(), ...newPrefectureCodes];

  const visitedSpotIds = {
    has: (spotId: string) => spotIds.has(spotId) || progress.visitedSpots.has(spotId),
  };
  const routes = getRoutesForSpots(catalog, spotIds);
  const completedRoutes = routes.filter(
    (route) => isRouteComplete(route, visitedSpotIds) && !isRouteComplete(route, progress.visitedSpots),
  );

  const completedRouteIds = completedRoutes.map(({ id }) => id);
  const badges = getQualifyingBadges({ spotCount, prefectureCodes, completedRouteIds, hasPremium });
  const rank = getRank(spotCount);

  return {
    savedCount: visits.length,
    newSpotCount,
    spotCount,
    newPrefectureCodes,
    prefectureCount: prefectureCodes.length,
    routes,
    completedRoutes,
    newBadges: badges.filter((badge) => !earnedBadgeCodes.has(getBadgeCode(badge))),
    newRank: rank.level > progress.rank.level ? rank : null,
  };
}
