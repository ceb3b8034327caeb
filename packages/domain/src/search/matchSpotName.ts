import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import { splitKeyList } from './keyList';
import { MATCH_SCORES } from './nameMatcher';
import { splitSearchWords } from './normalize';
import { listRelaxedQueries } from './relaxedQueries';
import { getSpotSearchKeys } from './searchKeys';
import { findSitesByNumber } from './siteSearch';
import { rankSpots } from './spotSearch';
import { createSpotScorer } from './spotScorer';

const MAX_SUGGESTION_COUNT = 5;
const MIN_POPULARITY_RATIO = 4;

export type SpotNameMatch =
  | { status: 'exact'; spot: Spot }
  /** Several spots have that name. */
  | { status: 'ambiguous'; candidates: Spot[] }
  /** No spot has that name. The candidates are only similar, and need the user's confirmation. */
  | { status: 'none'; candidates: Spot[] };

export type SpotNameMatcher = (name: string, prefectureCode: number | null) => SpotNameMatch;

/** The start of a normalised name: three letters or one kanji. */
function getIndexKey(text: string): string {
  return text.slice(0, /^[a-z]/.test(text) ? 3 : 1);
}

function indexSpotsByNameStart(spots: readonly Spot[]): Map<string, Set<Spot>> {
  const index = new Map<string, Set<Spot>>();
  for (const spot of spots) {
    for (const key of splitKeyList(getSpotSearchKeys(spot).names).map(getIndexKey)) {
      index.set(key, (index.get(key) ?? new Set<Spot>()).add(spot));
    }
  }
  return index;
}

/**
 * Returns the spots that have the name, best first. A famous spot's own name is not contested by a minor spot's alias:
 * 松江城 is Matsue Castle, although it is also an old name of Yatsushiro Castle.
 */
function findNamesakes(scoredSpots: readonly (readonly [Spot, number])[]): Spot[] {
  const [best, ...others] = scoredSpots
    .map(([spot, score]) => ({ spot, score }))
    .filter(({ score }) => score >= MATCH_SCORES.exactAlias)
    .sort((a, b) => b.score - a.score || b.spot.popularity - a.spot.popularity);
  if (!best) return [];

  const isUncontested = others.every(
    ({ spot, score }) =>
      score < best.score && (spot.popularity + 1) * MIN_POPULARITY_RATIO <= best.spot.popularity,
  );
  return isUncontested ? [best.spot] : [best.spot, ...others.map(({ spot }) => spot)];
}

/** Indexes `catalog` once and returns a strict matcher for imported rows. It never chooses between namesakes. */
export function createSpotNameMatcher(catalog: Catalog): SpotNameMatcher {
  const index = indexSpotsByNameStart(catalog.spots);
  const matchCache = new Map<string, SpotNameMatch>();

  function scoreCandidates(words: readonly string[]): Map<Spot, number> {
    const keys = [...words, words.join('')].map(getIndexKey);
    const candidates = new Set(keys.flatMap((key) => [...(index.get(key) ?? [])]));
    if (candidates.size === 0) return new Map();

    const scoreSpot = createSpotScorer(catalog, words);
    return new Map([...candidates].map((spot) => [spot, scoreSpot(spot)]));
  }

  function matchName(name: string, prefectureCode: number | null): SpotNameMatch {
    const isInPrefecture = (spot: Spot) => prefectureCode === null || spot.prefectureCode === prefectureCode;
    const words = splitSearchWords(name);
    const scores = scoreCandidates(words);
    const rankedSpots = rankSpots([...scores.keys()], (spot) => scores.get(spot) ?? 0, null);

    const namesakes = findNamesakes([...scores].filter(([spot]) => isInPrefecture(spot)));
    const matches =
      namesakes.length > 0 ? namesakes : findSitesByNumber(catalog, name).filter(isInPrefecture);
    if (matches.length > 1) return { status: 'ambiguous', candidates: matches };
    if (matches[0]) return { status: 'exact', spot: matches[0] };

    const looseMatches = listRelaxedQueries(catalog, words).flatMap((relaxedWords) => {
      const relaxedScores = scoreCandidates(relaxedWords);
      return rankSpots([...relaxedScores.keys()], (spot) => relaxedScores.get(spot) ?? 0, null);
    });
    const suggestions = [...new Set([...rankedSpots, ...looseMatches])];
    const candidates = [
      ...suggestions.filter(isInPrefecture),
      ...suggestions.filter((spot) => !isInPrefecture(spot)),
    ];
    return { status: 'none', candidates: candidates.slice(0, MAX_SUGGESTION_COUNT) };
  }

  return (name, prefectureCode) => {
    const cacheKey = `${prefectureCode}:${name}`;
    const match = matchCache.get(cacheKey) ?? matchName(name, prefectureCode);
    matchCache.set(cacheKey, match);
    return match;
  };
}
