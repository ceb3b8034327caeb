import { NEARBY_RADIUS_METERS } from '@meguricho/domain/catalog/nearbySpots';
import type { Spot } from '@meguricho/domain/catalog/spot';
import { getDistanceMeters, type Coordinates } from '@meguricho/domain/geography/coordinates';
import { getGeohashRanges } from '@meguricho/domain/geography/geohash';
import { uniqBy } from 'es-toolkit/array';
import { limit, orderBy, where, type Firestore, type QueryConstraint } from 'firebase/firestore';

import { fetchSpots } from './catalogQueries';

/** Bundled spots are on the device already, so no query here reads them. */
const IS_NOT_BUNDLED = where('isBundled', '==', false);
const NAME_MATCH_LIMIT = 20;
const NEARBY_PROBE_LIMIT = 15;

/**
 * The radius grows until enough spots lie inside it, so the reads do not grow with density. A range is cut in geohash
 * order, not by distance, so the steps are small enough that it seldom reaches its limit.
 */
interface RadialSearch {
  radiiMeters: readonly number[];
  sufficientCount: number;
  limitPerRange: number;
}

const NEARBY_SEARCH: RadialSearch = {
  radiiMeters: [300, 600, 1200, 2500, NEARBY_RADIUS_METERS],
  sufficientCount: 20,
  limitPerRange: 100,
};

const COMMON_NAME_SEARCH: RadialSearch = {
  radiiMeters: [600, 1800, 5000, 15_000, 45_000, 135_000],
  sufficientCount: 5,
  limitPerRange: 50,
};

function removeDuplicates(spots: readonly Spot[]): Spot[] {
  return uniqBy(spots, (spot) => spot.id);
}

/** Returns one page for each geohash range that covers the circle. */
function fetchCircle(
  firestore: Firestore,
  origin: Coordinates,
  radiusMeters: number,
  constraints: readonly QueryConstraint[],
): Promise<Spot[][]> {
  return Promise.all(
    getGeohashRanges(origin, radiusMeters).map(([start, end]) =>
      fetchSpots(
        firestore,
        ...constraints,
        where('geohash', '>=', start),
        where('geohash', '<=', end),
        orderBy('geohash'),
      ),
    ),
  );
}

async function fetchWithGrowingRadius(
  firestore: Firestore,
  origin: Coordinates,
  { radiiMeters, sufficientCount, limitPerRange }: RadialSearch,
  filters: readonly QueryConstraint[],
): Promise<Spot[]> {
  let spots: Spot[] = [];
  for (const radiusMeters of radiiMeters) {
    const pages = await fetchCircle(firestore, origin, radiusMeters, [...filters, limit(limitPerRange)]);
    spots = removeDuplicates([...spots, ...pages.flat()]);
    const countInRadius = spots.filter((spot) => getDistanceMeters(origin, spot) <= radiusMeters).length;
    if (countInRadius >= sufficientCount) break;
  }
  return spots;
}

/** Reads the unbundled spots around `origin`: all within the Nearby radius where they are few, else the nearest. */
export async function fetchNearbySpots(firestore: Firestore, origin: Coordinates): Promise<Spot[]> {
  const pages = await fetchCircle(firestore, origin, NEARBY_RADIUS_METERS, [
    IS_NOT_BUNDLED,
    limit(NEARBY_PROBE_LIMIT),
  ]);
  const isComplete = pages.every((page) => page.length < NEARBY_PROBE_LIMIT);
  return isComplete
    ? removeDuplicates(pages.flat())
    : fetchWithGrowingRadius(firestore, origin, NEARBY_SEARCH, [IS_NOT_BUNDLED]);
}

/** Reads the unbundled spots that have one of `tokens`: the most popular and, for a common name, the nearest. */
export async function fetchSpotsByTokens(
  firestore: Firestore,
  tokens: readonly string[],
  origin: Coordinates | null,
): Promise<Spot[]> {
  const filters = [where('searchTokens', 'array-contains-any', tokens), IS_NOT_BUNDLED];
  const popularSpots = await fetchSpots(
    firestore,
    ...filters,
    orderBy('popularity', 'desc'),
    limit(NAME_MATCH_LIMIT),
  );
  if (!origin || popularSpots.length < NAME_MATCH_LIMIT) return popularSpots;

  return removeDuplicates([
    ...popularSpots,
    ...(await fetchWithGrowingRadius(firestore, origin, COMMON_NAME_SEARCH, filters)),
  ]);
}
