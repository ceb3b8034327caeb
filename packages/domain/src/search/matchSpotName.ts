import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import { memoizeWeakly } from '../memoizeWeakly';
import { splitKeyList } from './keyList';
import { listEquivalentNames, MATCH_SCORES } from './nameMatcher';
import { splitSearchWords } from './normalize';
import { getSpotSearchKeys } from './searchKeys';
import { findSitesByNumber } from './siteSearch';
import { createSpotScorer, listNameSpans } from './spotScorer';

const MIN_POPULARITY_RATIO = 4;

const getSpotsByName = memoizeWeakly((catalog: Catalog) => {
  const spotsByName = new Map<string, Spot[]>();
  for (const spot of catalog.spots) {
    for (const name of splitKeyList(getSpotSearchKeys(spot).names)) {
      spotsByName.set(name, [...(spotsByName.get(name) ?? []), spot]);
    }
  }
  return spotsByName;
});

/** Returns the spots that have consecutive `words` as a whole name. No other spot can match exactly. */
function listCandidates(catalog: Catalog, words: readonly string[]): Spot[] {
  const spotsByName = getSpotsByName(catalog);
  const names = listNameSpans(words).flatMap(({ name }) => listEquivalentNames(name));
  return [...new Set(names.flatMap((name) => spotsByName.get(name) ?? []))];
}

/**
 * Returns the `candidates` that match `words` exactly, best first. A famous spot's own name is not contested by a minor
 * spot's alias: 松江城 is Matsue Castle, although it is also an old name of Yatsushiro Castle.
 */
function selectNamesakes(catalog: Catalog, candidates: readonly Spot[], words: readonly string[]): Spot[] {
  if (candidates.length === 0) return [];

  const scoreSpot = createSpotScorer(catalog, words);
  const [best, ...others] = candidates
    .map((spot) => ({ spot, score: scoreSpot(spot) }))
    .filter(({ score }) => score >= MATCH_SCORES.exactAlias)
    .sort((a, b) => b.score - a.score || b.spot.popularity - a.spot.popularity);
  if (!best) return [];

  const isUncontested = others.every(
    ({ spot, score }) =>
      score < best.score && (spot.popularity + 1) * MIN_POPULARITY_RATIO <= best.spot.popularity,
  );
  return isUncontested ? [best.spot] : [best.spot, ...others.map(({ spot }) => spot)];
}

/** Returns every spot that `name` denotes exactly, by name or by route and number. It never chooses between namesakes. */
export function matchSpotName(catalog: Catalog, name: string, prefectureCode: number | null): Spot[] {
  const isInPrefecture = (spot: Spot) => prefectureCode === null || spot.prefectureCode === prefectureCode;
  const words = splitSearchWords(name);
  const namesakes = selectNamesakes(catalog, listCandidates(catalog, words).filter(isInPrefecture), words);
  return namesakes.length > 0 ? namesakes : findSitesByNumber(catalog, name).filter(isInPrefecture);
}
