import type { Catalog } from '../catalog/catalog';
import { mergeServerSpots } from '../catalog/mergeSpots';
import type { SpotWithDistance } from '../catalog/nearbySpots';
import type { Spot } from '../catalog/spot';
import { getDistanceMeters, type Coordinates } from '../geography/coordinates';
import { createApproximateScorer } from './approximateScorer';
import { splitSearchWords } from './normalize';
import { listRelaxedQueries, listShortenedQueries } from './relaxedQueries';
import { findSitesByLabel, findSitesByNumber, findSitesByRouteName } from './siteSearch';
import { createSpotScorer, type SpotScorer } from './spotScorer';

export const MAX_RESULT_COUNT = 50;

export interface SpotSearchOptions {
  /** The user's location. */
  origin?: Coordinates | null;
  /** Results of the server's search, to rank together with the catalogue's. */
  serverSpots?: readonly Spot[];
}

/** Returns a value that grows with the distance from `origin`. Far cheaper than the haversine formula. */
function getSquaredDegrees(origin: Coordinates, spot: Spot): number {
  const latDelta = spot.lat - origin.lat;
  const lngDelta = (spot.lng - origin.lng) * Math.cos(((spot.lat + origin.lat) * Math.PI) / 360);
  return latDelta * latDelta + lngDelta * lngDelta;
}

/** Returns the spots with a score above 0, by score, then nearness, then popularity. */
export function rankSpots(spots: readonly Spot[], scoreSpot: SpotScorer, origin: Coordinates | null): Spot[] {
  const spotsByScore: Spot[][] = [];
  spots.forEach((spot) => {
    const score = scoreSpot(spot);
    if (score > 0) (spotsByScore[score] ??= []).push(spot);
  });

  // A short query matches most spots weakly, so only the groups that reach the results are sorted.
  const rankedSpots: Spot[] = [];
  for (const group of spotsByScore.filter(Boolean).reverse()) {
    if (rankedSpots.length >= MAX_RESULT_COUNT) break;
    const rows = group.map((spot) => ({ spot, distance: origin ? getSquaredDegrees(origin, spot) : 0 }));
    rows.sort((a, b) => a.distance - b.distance || b.spot.popularity - a.spot.popularity);
    rankedSpots.push(...rows.slice(0, MAX_RESULT_COUNT).map((row) => row.spot));
  }
  return rankedSpots;
}

/** Tries looser readings of a query that matches no spot as typed, and returns the matches of the first that has any. */
function findLooseMatches(
  catalog: Catalog,
  spots: readonly Spot[],
  words: string[],
  origin: Coordinates | null,
): Spot[] {
  const routeSites = [...findSitesByRouteName(catalog, words), ...findSitesByLabel(catalog, words)];
  if (routeSites.length > 0) return [...new Set(routeSites)];

  function rankFirstMatching(queries: readonly string[][]): Spot[] {
    for (const queryWords of queries) {
      const matches = rankSpots(spots, createSpotScorer(catalog, queryWords), origin);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  const relaxedMatches = rankFirstMatching(listRelaxedQueries(catalog, words));
  if (relaxedMatches.length > 0) return relaxedMatches;

  const shortenedMatches = rankFirstMatching(listShortenedQueries(catalog, words));
  const approximateMatches = rankSpots(spots, createApproximateScorer(words), origin);
  return [...new Set([...approximateMatches, ...shortenedMatches])];
}

/** Finds spots by name in any script, by name and place, or by route and number. Best match first. */
export function searchSpots(
  catalog: Catalog,
  query: string,
  { origin = null, serverSpots = [] }: SpotSearchOptions = {},
): SpotWithDistance[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];

  const spots = mergeServerSpots(catalog, serverSpots);
  const matches = [
    ...findSitesByNumber(catalog, query),
    ...rankSpots(spots, createSpotScorer(catalog, words), origin),
  ];
  const results =
    matches.length > 0 ? [...new Set(matches)] : findLooseMatches(catalog, spots, words, origin);
  return results
    .slice(0, MAX_RESULT_COUNT)
    .map((spot) => ({ spot, distanceMeters: origin && getDistanceMeters(origin, spot) }));
}
