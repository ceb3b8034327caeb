import type { Route } from '../catalog/route';
import { countDaysBetween, getEarlierDate, getLaterDate, type CalendarDate } from '../dates/calendarDate';
import type { Progress } from '../progress/progress';

export interface RouteStatistics {
  firstVisitDate: CalendarDate;
  lastVisitDate: CalendarDate;
  /** Includes the first and last day. Stops at completion, so that a later repeat visit does not add to it. */
  dayCount: number;
  /** Rounded down, so that only a complete route shows 100. */
  percentage: number;
}

/** Returns null when no site of `route` is visited. */
export function computeRouteStatistics(
  route: Pick<Route, 'spotIds'>,
  visitedSpots: Progress['visitedSpots'],
): RouteStatistics | null {
  const spots = route.spotIds.flatMap((spotId) => visitedSpots.get(spotId) ?? []);
  if (spots.length === 0) return null;

  const firstVisitDates = spots.map((spot) => spot.firstVisitDate);
  const firstVisitDate = firstVisitDates.reduce(getEarlierDate);
  const lastVisitDate = spots.map((spot) => spot.lastVisitDate).reduce(getLaterDate);
  const isComplete = spots.length === route.spotIds.length;
  const endDate = isComplete ? firstVisitDates.reduce(getLaterDate) : lastVisitDate;

  return {
    firstVisitDate,
    lastVisitDate,
    dayCount: countDaysBetween(firstVisitDate, endDate) + 1,
    percentage: Math.floor((100 * spots.length) / route.spotIds.length),
  };
}
