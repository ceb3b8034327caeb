import type { RouteSite } from '../catalog/route';
import type { Progress, SpotIdLookup } from '../progress/progress';

/**
 * Returns the first unvisited site after `afterSpotId`, wrapping round, because a pilgrim can start anywhere.
 * Searches from the start when `afterSpotId` is not among `sites`. Returns null when every site is visited.
 */
export function findNextSite(
  sites: readonly RouteSite[],
  visitedSpotIds: SpotIdLookup,
  afterSpotId: string | null,
): RouteSite | null {
  const startIndex = sites.findIndex((site) => site.spotId === afterSpotId) + 1;
  const remainingSites = [...sites.slice(startIndex), ...sites.slice(0, startIndex)];
  return remainingSites.find((site) => !visitedSpotIds.has(site.spotId)) ?? null;
}

/** Returns the spot that was ticked last; of those ticked on the same day, the one furthest along `sites`. */
export function findLatestSpotId(
  sites: readonly RouteSite[],
  visitedSpots: Progress['visitedSpots'],
): string | null {
  let latestSpotId = null;
  let latestDate = '';
  for (const { spotId } of sites) {
    const date = visitedSpots.get(spotId)?.firstVisitDate;
    if (date !== undefined && date >= latestDate) {
      latestSpotId = spotId;
      latestDate = date;
    }
  }
  return latestSpotId;
}
