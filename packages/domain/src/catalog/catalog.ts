import type { Route } from './route';
import type { Spot } from './spot';

/** An immutable, indexed view of the spots and routes that are available without a connection. */
export interface Catalog {
  /** Excludes archived spots. */
  spots: readonly Spot[];
  /** Excludes archived routes. */
  routes: readonly Route[];
  getSpot: (spotId: string) => Spot | undefined;
  getRoute: (routeId: string) => Route | undefined;
  /** Returns the routes that list the spot, longest first. */
  getRoutesForSpot: (spotId: string) => readonly Route[];
}

export function createCatalog(spots: readonly Spot[], routes: readonly Route[]): Catalog {
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const activeRoutes = routes.filter((route) => !route.isArchived);

  const routesBySpotId = new Map<string, Route[]>();
  for (const route of [...activeRoutes].sort((a, b) => b.siteCount - a.siteCount)) {
    for (const spotId of route.spotIds) {
      routesBySpotId.set(spotId, [...(routesBySpotId.get(spotId) ?? []), route]);
    }
  }

  return {
    spots: spots.filter((spot) => !spot.isArchived),
    routes: activeRoutes,
    getSpot: (spotId) => spotsById.get(spotId),
    getRoute: (routeId) => routesById.get(routeId),
    getRoutesForSpot: (spotId) => routesBySpotId.get(spotId) ?? [],
  };
}
