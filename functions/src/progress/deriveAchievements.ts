import type { Route } from '@meguricho/domain/catalog/route';
import { getBadgeCode, getQualifyingBadges } from '@meguricho/domain/progress/badges';
import { isRouteComplete } from '@meguricho/domain/progress/progress';
import { getRank } from '@meguricho/domain/progress/rank';

import type { SpotLocation, StoredProgress } from './storedProgress';

export type ProgressRoute = Pick<Route, 'id' | 'spotIds' | 'isArchived'>;

export interface ProgressChange {
  /** The routes whose completion can have changed. The others keep their stored state. */
  routes: readonly ProgressRoute[];
  /** The spot of the saved visit. It earns its badges even if the visit is deleted before the event is handled. */
  savedSpot: SpotLocation | null;
}

export interface Achievements {
  totals: { visitCount: number; spotCount: number; rankLevel: number };
  completedRouteIds: string[];
  qualifyingBadgeCodes: string[];
}

function getCompletedRouteIds(
  { spots, completedRouteIds }: StoredProgress,
  routes: readonly ProgressRoute[],
): string[] {
  const visitedSpotIds = new Set(Object.keys(spots));
  const routeIds = new Set(completedRouteIds);
  for (const route of routes) {
    if (!route.isArchived && isRouteComplete(route, visitedSpotIds)) routeIds.add(route.id);
    else routeIds.delete(route.id);
  }
  return [...routeIds];
}

function includeSpot(progress: StoredProgress, { spotId, prefectureCode }: SpotLocation): StoredProgress {
  return { ...progress, spots: { [spotId]: { visitCount: 1, prefectureCode }, ...progress.spots } };
}

function getBadgeCodes(
  progress: StoredProgress,
  routes: readonly ProgressRoute[],
  hasPremium: boolean,
): string[] {
  const spots = Object.values(progress.spots);
  return getQualifyingBadges({
    spotCount: spots.length,
    prefectureCodes: [...new Set(spots.map((spot) => spot.prefectureCode))],
    completedRouteIds: getCompletedRouteIds(progress, routes),
    hasPremium,
  }).map(getBadgeCode);
}

export function deriveAchievements(
  progress: StoredProgress,
  { routes, savedSpot }: ProgressChange,
  hasPremium: boolean,
): Achievements {
  const spots = Object.values(progress.spots);
  const progressAtSave = savedSpot ? includeSpot(progress, savedSpot) : progress;

  return {
    totals: {
      visitCount: spots.reduce((sum, spot) => sum + spot.visitCount, 0),
      spotCount: spots.length,
      rankLevel: getRank(spots.length).level,
    },
    completedRouteIds: getCompletedRouteIds(progress, routes),
    qualifyingBadgeCodes: getBadgeCodes(progressAtSave, routes, hasPremium),
  };
}
