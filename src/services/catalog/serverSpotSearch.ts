import { NEARBY_RADIUS_METERS } from '@meguricho/domain/catalog/nearbySpots';
import type { Spot } from '@meguricho/domain/catalog/spot';
import { getDistanceMeters, type Coordinates } from '@meguricho/domain/geography/coordinates';
import { getGeohashRanges } from '@meguricho/domain/geography/geohash';
import { limit, orderBy, where, type Firestore, type QueryConstraint } from 'firebase/firestore';

import { fetchSpots } from './catalogQueries';

/** Bundled spots are on the device already, so no query here reads them. */
const IS_NOT_BUNDLED = where('isBundled', '==', false);
const NAME_MATCH_LIMIT = 20;

/** The radius grows until enough spots lie inside it, so the reads depend on these limits and not on density. */
interface RadialSearch {
  radiiMeters: readonly number[];
  sufficientCount: number;
  limitPerRange: number;
}

const NEARBY_SEARCH: RadialSearch = {
  radiiMeters: [300, 1200, NEARBY_RADIUS_METERS],
  sufficientCount: 25,
  limitPerRange: 40,
};

const COMMON_NAME_SEARCH: RadialSearch = {
  radiiMeters: [2000, 8000, 30_000, 120_000],
  sufficientCount: 5,
  limitPerRange: 20,
};

function removeDuplicates(spots: readonly Spot[]): Spot[] {
  return [...new Map(spots.map((spot) => [spot.id, spot])).values()];
}

async function fetchAround(
  firestore: Firestore,
  origin: Coordinates,
  { radiiMeters, sufficientCount, limitPerRange }: RadialSearch,
  filters: readonly QueryConstraint[],
): Promise<Spot[]> {
  let spots: Spot[] = [];
  for (const radiusMeters of radiiMeters) {
    const pages = await Promise.all(
      getGeohashRanges(origin, radiusMeters).map(([start, end]) =>
        fetchSpots(
          firestore,
          ...filters,
          where('geohash', '>=', start),
          where('geohash', '<=', end),
          orderBy('geohash'),
          limit(limitPerRange),
        ),
      ),
    );
    spots = removeDuplicates([...spots, ...pages.flat()]);
    const countInRadius = spots.filter((spot) => getDistanceMeters(origin, spot) <= radiusMeters).length;
    if (countInRadius >= sufficientCount) break;
  }
  return spots;
}

/** Reads the unbundled spots around `origin`. In a dense city it stops before the full Nearby radius. */
export function fetchNearbySpots(firestore: Firestore, origin: Coordinates): Promise<Spot[]> {
  return fetchAround(firestore, origin, NEARBY_SEARCH, [IS_NOT_BUNDLED]);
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
    ...(await fetchAround(firestore, origin, COMMON_NAME_SEARCH, filters)),
  ]);
}
