import type { Route, RouteSite } from '../catalog/route';
import type { CalendarDate } from '../dates/calendarDate';
import { computeProgress, type Progress, type ProgressVisit } from '../progress/progress';
import type { RouteCircuit } from '../visits/ownedDocuments';

export interface Circuit {
  /** Counts from 1. */
  circuitNumber: number;
  /** Null for the visits made before the user first started a circuit. */
  document: RouteCircuit | null;
  /** In the circuit's direction. */
  sites: readonly RouteSite[];
  visitedSpots: Progress['visitedSpots'];
  isComplete: boolean;
}

type CircuitRoute = Pick<Route, 'id' | 'sites' | 'spotIds'>;

/**
 * Splits the visits to `route` into circuits, oldest first. A circuit runs until the next one starts, and each
 * visit counts in exactly one. Returns an empty list when the user has not started a circuit on the route.
 */
export function computeCircuits(
  route: CircuitRoute,
  documents: readonly RouteCircuit[],
  visits: readonly ProgressVisit[],
): Circuit[] {
  const routeDocuments = documents.filter(({ routeId }) => routeId === route.id).sort(compareByStart);
  if (routeDocuments.length === 0) return [];

  const spotIds = new Set(route.spotIds);
  let remainingVisits = visits.filter(({ spotId }) => spotIds.has(spotId));
  const circuits: Circuit[] = [];

  for (const [index, document] of [null, ...routeDocuments].entries()) {
    const nextStartDate = routeDocuments[index]?.startDate;
    const circuitVisits = nextStartDate
      ? selectVisitsBefore(route, remainingVisits, nextStartDate)
      : remainingVisits;
    const assignedVisits = new Set(circuitVisits);
    remainingVisits = remainingVisits.filter((visit) => !assignedVisits.has(visit));
    if (document === null && circuitVisits.length === 0) continue;

    const { visitedSpots } = computeProgress(circuitVisits);
    circuits.push({
      circuitNumber: circuits.length + 1,
      document,
      sites: document?.direction === 'reverse' ? [...route.sites].reverse() : route.sites,
      visitedSpots,
      isComplete: visitedSpots.size === spotIds.size,
    });
  }
  return circuits;
}

function compareByStart(a: RouteCircuit, b: RouteCircuit): number {
  if (a.startDate === b.startDate) return a.createdAt - b.createdAt;
  return a.startDate < b.startDate ? -1 : 1;
}

/** Also selects the visits on `nextStartDate` itself that complete a circuit already under way. */
function selectVisitsBefore(
  route: CircuitRoute,
  visits: readonly ProgressVisit[],
  nextStartDate: CalendarDate,
): ProgressVisit[] {
  const earlierVisits = visits.filter(({ visitDate }) => visitDate < nextStartDate);
  const visitedSpotIds = new Set(earlierVisits.map(({ spotId }) => spotId));
  const finishingVisits = route.spotIds
    .filter((spotId) => !visitedSpotIds.has(spotId))
    .map((spotId) => visits.find((visit) => visit.spotId === spotId && visit.visitDate === nextStartDate));

  const isFinishedThatDay = earlierVisits.length > 0 && finishingVisits.every((visit) => visit !== undefined);
  return isFinishedThatDay ? [...earlierVisits, ...finishingVisits] : earlierVisits;
}
