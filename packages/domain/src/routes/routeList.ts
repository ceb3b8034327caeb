import type { Catalog } from '../catalog/catalog';
import type { Route, RouteKind, RouteRegion } from '../catalog/route';
import { getDistanceMeters, type Coordinates } from '../geography/coordinates';
import { countVisitedSites, type SpotIdLookup } from '../progress/progress';

/** In the order of the list's sections. */
export const ROUTE_STATUSES = ['started', 'completed', 'notStarted'] as const;
export type RouteStatus = (typeof ROUTE_STATUSES)[number];

export const NEARBY_ROUTE_RADIUS_METERS = 30_000;
const MAX_SUGGESTION_COUNT = 5;

export interface RouteSummary {
  route: Route;
  visitedCount: number;
  status: RouteStatus;
}

export interface RouteFilter {
  region: RouteRegion | null;
  kind: RouteKind | null;
}

export function filterRoutes(routes: readonly Route[], { region, kind }: RouteFilter): Route[] {
  return routes.filter(
    (route) => (region === null || route.region === region) && (kind === null || route.kind === kind),
  );
}

function summarizeRoute(route: Route, visitedSpotIds: SpotIdLookup): RouteSummary {
  const visitedCount = countVisitedSites(route, visitedSpotIds);
  if (visitedCount === 0) return { route, visitedCount, status: 'notStarted' };
  return { route, visitedCount, status: visitedCount === route.siteCount ? 'completed' : 'started' };
}

/** Puts the routes with the most visited sites first. The others keep their order. */
export function summarizeRoutes(routes: readonly Route[], visitedSpotIds: SpotIdLookup): RouteSummary[] {
  return routes
    .map((route) => summarizeRoute(route, visitedSpotIds))
    .sort((a, b) => b.visitedCount - a.visitedCount);
}

/** Returns the started routes that are closest to completion, by the fraction of their sites visited. */
export function findAlmostCompleteRoutes(summaries: readonly RouteSummary[]): RouteSummary[] {
  return summaries
    .filter(({ status }) => status === 'started')
    .sort((a, b) => b.visitedCount / b.route.siteCount - a.visitedCount / a.route.siteCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export interface NearbyRoute {
  route: Route;
  /** To the route's nearest unvisited site. */
  distanceMeters: number;
}

/** Returns the regional routes that have an unvisited site near `origin`, nearest first. */
export function findNearbyRoutes(
  catalog: Catalog,
  visitedSpotIds: SpotIdLookup,
  origin: Coordinates,
): NearbyRoute[] {
  return catalog.routes
    .filter(({ region }) => region !== 'nationwide')
    .map((route) => {
      const distances = route.spotIds
        .filter((spotId) => !visitedSpotIds.has(spotId))
        .flatMap((spotId) => catalog.getSpot(spotId) ?? [])
        .map((spot) => getDistanceMeters(origin, spot));
      return { route, distanceMeters: Math.min(...distances) };
    })
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_ROUTE_RADIUS_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .slice(0, MAX_SUGGESTION_COUNT);
}
