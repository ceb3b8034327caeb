import type { Route, RouteSite } from './route';

/** Returns the fields of a route that follow from its sites. */
export function deriveRouteSiteFields(
  sites: readonly RouteSite[],
): Pick<Route, 'sites' | 'spotIds' | 'siteCount'> {
  const sortedSites = [...sites].sort((a, b) => a.orderNo - b.orderNo);
  const spotIds = [...new Set(sortedSites.map((site) => site.spotId))];
  return { sites: sortedSites, spotIds, siteCount: spotIds.length };
}
