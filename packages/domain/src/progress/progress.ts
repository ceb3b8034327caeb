import type { Route } from '../catalog/route';
import type { CalendarDate } from '../dates/calendarDate';
import type { VisitContent } from '../visits/visit';
import { getRank, type Rank } from './rank';

export interface VisitedSpot {
  prefectureCode: number;
  visitCount: number;
  firstVisitDate: CalendarDate;
  lastVisitDate: CalendarDate;
}

export interface Progress {
  visitedSpots: ReadonlyMap<string, VisitedSpot>;
  /** Has an entry for each visited prefecture only. */
  spotCountByPrefecture: ReadonlyMap<number, number>;
  visitCount: number;
  spotCount: number;
  prefectureCount: number;
  rank: Rank;
}

export type ProgressVisit = Pick<VisitContent, 'spotId' | 'prefectureCode' | 'visitDate'>;

export function computeProgress(visits: readonly ProgressVisit[]): Progress {
  const visitedSpots = new Map<string, VisitedSpot>();
  const spotCountByPrefecture = new Map<number, number>();

  for (const { spotId, prefectureCode, visitDate } of visits) {
    const spot = visitedSpots.get(spotId);
    if (spot) {
      spot.visitCount += 1;
      if (visitDate < spot.firstVisitDate) spot.firstVisitDate = visitDate;
      else if (visitDate > spot.lastVisitDate) spot.lastVisitDate = visitDate;
    } else {
      visitedSpots.set(spotId, {
        prefectureCode,
        visitCount: 1,
        firstVisitDate: visitDate,
        lastVisitDate: visitDate,
      });
      spotCountByPrefecture.set(prefectureCode, (spotCountByPrefecture.get(prefectureCode) ?? 0) + 1);
    }
  }

  return {
    visitedSpots,
    spotCountByPrefecture,
    visitCount: visits.length,
    spotCount: visitedSpots.size,
    prefectureCount: spotCountByPrefecture.size,
    rank: getRank(visitedSpots.size),
  };
}

/** A `Set` of spot ids, or a `Map` keyed by them. */
export interface SpotIdLookup {
  has: (spotId: string) => boolean;
}

export function countVisitedSites(route: Pick<Route, 'spotIds'>, visitedSpotIds: SpotIdLookup): number {
  return route.spotIds.filter((spotId) => visitedSpotIds.has(spotId)).length;
}

export function isRouteComplete(route: Pick<Route, 'spotIds'>, visitedSpotIds: SpotIdLookup): boolean {
  return route.spotIds.length > 0 && route.spotIds.every((spotId) => visitedSpotIds.has(spotId));
}
