import { getGeohash } from '../geography/geohash';
import { getSpotSearchTokens } from '../search/searchTokens';
import type { Spot } from './spot';

/** Returns the fields of a spot document that the search and Nearby queries filter on. */
export function deriveSpotIndexFields(spot: Spot): { geohash: string; searchTokens: string[] } {
  return {
    geohash: getGeohash(spot),
    searchTokens: spot.isArchived ? [] : getSpotSearchTokens(spot),
  };
}

/** Returns the document of a new spot that phones find through the server, without its `updatedAt`. */
export function deriveUnbundledSpotFields(spot: Spot) {
  const { id, ...fields } = spot;
  return { ...fields, ...deriveSpotIndexFields(spot), routeIds: [], isBundled: false };
}
