import type { Catalog } from '../catalog/catalog';
import type { Route, RouteSite } from '../catalog/route';

/** Returns the longest route that gives the spot a label or, failing that, its longest route. */
export function findPrimaryRouteSite(
  catalog: Catalog,
  spotId: string,
): { route: Route; site: RouteSite } | null {
  const memberships = catalog
    .getRoutesForSpot(spotId)
    .flatMap((route) =>
      route.sites.filter((site) => site.spotId === spotId).map((site) => ({ route, site })),
    );
  return memberships.find(({ site }) => site.label !== '') ?? memberships[0] ?? null;
}
