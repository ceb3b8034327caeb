import type { Catalog } from '../catalog/catalog';
import type { Route } from '../catalog/route';

/** Returns the total popularity of the route's spots. */
export function getRoutePopularity(catalog: Catalog, route: Route): number {
  return route.spotIds.reduce((sum, spotId) => sum + (catalog.getSpot(spotId)?.popularity ?? 0), 0);
}
