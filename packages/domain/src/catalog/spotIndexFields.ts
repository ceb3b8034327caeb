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
