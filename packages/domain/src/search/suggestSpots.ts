import { partition } from 'es-toolkit/array';

import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import { toPrefixPattern } from './keyList';
import { splitSearchWords } from './normalize';
import { listRelaxedQueries } from './relaxedQueries';
import { getSpotSearchKeys } from './searchKeys';
import { createSpotScorer } from './spotScorer';
import { rankSpots } from './spotSearch';

const MAX_SUGGESTION_COUNT = 5;

/** Requires a name that starts as one of `words` does (three letters or one kanji), so a place alone suggests nothing. */
function rankSimilarSpots(catalog: Catalog, words: readonly string[]): Spot[] {
  const starts = [...words, words.join('')].flatMap((word) => /^(?:[a-z].{2}|[^a-z])/.exec(word) ?? []);
  const spots = [...new Set(starts)]
    .map(toPrefixPattern)
    .flatMap((pattern) => catalog.spots.filter((spot) => getSpotSearchKeys(spot).names.includes(pattern)));
  return rankSpots([...new Set(spots)], createSpotScorer(catalog, words), null);
}

/** Returns spots to offer for a `name` that matches none exactly, those in `prefectureCode` first. */
export function suggestSpots(catalog: Catalog, name: string, prefectureCode: number | null): Spot[] {
  const words = splitSearchWords(name);
  const queries = [words, ...listRelaxedQueries(catalog, words)];
  const spots = new Set(queries.flatMap((queryWords) => rankSimilarSpots(catalog, queryWords)));
  return partition([...spots], (spot) => spot.prefectureCode === prefectureCode)
    .flat()
    .slice(0, MAX_SUGGESTION_COUNT);
}
