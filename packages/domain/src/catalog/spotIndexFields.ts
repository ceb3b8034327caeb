import { geohashForLocation } from 'geofire-common';

import { getSpotSearchTokens } from '../search/searchTokens';
import type { Spot } from './spot';

/** Returns the fields of a spot document that the search and Nearby queries filter on. */
export function deriveSpotIndexFields(spot: Spot): { geohash: string; searchTokens: string[] } {
  return {
    geohash: geohashForLocation([spot.lat, spot.lng]),
    searchTokens: spot.isArchived ? [] : getSpotSearchTokens(spot),
  };
}
