import type { NearbySpot } from '../catalog/nearbySpots';
import { splitCategorySuffix } from '../search/categoryWords';
import { joinSearchWords, splitSearchWords } from '../search/normalize';
import { getSpotSearchKeys } from '../search/searchKeys';

const SAME_GROUNDS_METERS = 300;
const MAX_SIMILAR_SPOT_COUNT = 3;

/** Picks the `nearbySpots` that a request for `name` may duplicate: similar names first, then any spot at the pin. */
export function findSimilarSpots(nearbySpots: readonly NearbySpot[], name: string): NearbySpot[] {
  const nameKey = joinSearchWords(splitSearchWords(name));
  const stem = splitCategorySuffix(nameKey)?.stem || nameKey;
  const hasSimilarName = ({ spot }: NearbySpot) =>
    stem !== '' && getSpotSearchKeys(spot).names.includes(stem);

  const similarSpots = new Set([
    ...nearbySpots.filter(hasSimilarName),
    ...nearbySpots.filter((row) => row.distanceMeters <= SAME_GROUNDS_METERS),
  ]);
  return [...similarSpots].slice(0, MAX_SIMILAR_SPOT_COUNT);
}
