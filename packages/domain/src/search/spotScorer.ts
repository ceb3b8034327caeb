import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import { splitCategorySuffix } from './categoryWords';
import { createContextMatcher, isPrefectureOrRegion } from './contextMatcher';
import { createNameMatcher, MATCH_SCORES } from './nameMatcher';
import { joinSearchWords } from './normalize';
import { getSpotSearchKeys } from './searchKeys';

export type SpotScorer = (spot: Spot) => number;

/** Consecutive words of a query that may be the spot's name. The words before and after must then be context. */
interface NameSpan {
  name: string;
  startIndex: number;
  endIndex: number;
}

export function listNameSpans(words: readonly string[]): NameSpan[] {
  return words.flatMap((_, startIndex) =>
    words.slice(startIndex).map((_word, offset) => {
      const endIndex = startIndex + offset + 1;
      return { name: joinSearchWords(words.slice(startIndex, endIndex)), startIndex, endIndex };
    }),
  );
}

function createSingleWordScorer(catalog: Catalog, word: string): SpotScorer {
  const scoreName = createNameMatcher(word);
  const matchesContext = createContextMatcher(catalog, word, false);
  return (spot) => {
    const keys = getSpotSearchKeys(spot);
    return scoreName(spot, keys) || (matchesContext(spot, keys) ? MATCH_SCORES.context : MATCH_SCORES.none);
  };
}

function createMultiWordScorer(catalog: Catalog, words: readonly string[]): SpotScorer {
  const wholeName = joinSearchWords(words);
  const terms = words.map((word) => ({
    word,
    stem: splitCategorySuffix(word)?.stem || word,
    matchesContext: createContextMatcher(catalog, word, true),
  }));
  // A category word is in hundreds of names, so it is never the name by itself.
  const spans = listNameSpans(words)
    .filter(({ name }) => splitCategorySuffix(name)?.stem !== '')
    .map((span) => ({
      ...span,
      isPlace: isPrefectureOrRegion(span.name),
      scoreName: createNameMatcher(span.name),
    }));

  return (spot) => {
    const keys = getSpotSearchKeys(spot);
    const isCandidate =
      terms.every((term) => keys.names.includes(term.stem) || term.matchesContext(spot, keys)) ||
      keys.names.includes(wholeName);
    if (!isCandidate) return MATCH_SCORES.none;

    const contextMatches = terms.map((term) => term.matchesContext(spot, keys));
    const firstNameIndex = contextMatches.indexOf(false);
    const lastNameIndex = contextMatches.lastIndexOf(false);
    const isContextOnly = firstNameIndex < 0;

    let score: number = isContextOnly ? MATCH_SCORES.context : MATCH_SCORES.none;
    for (const span of spans) {
      if (!isContextOnly && (span.startIndex > firstNameIndex || span.endIndex <= lastNameIndex)) continue;

      const nameScore = span.scoreName(spot, keys);
      if (nameScore === MATCH_SCORES.none) continue;

      if (span.name === wholeName || nameScore > MATCH_SCORES.prefix) {
        score = Math.max(score, nameScore, MATCH_SCORES.partialPhrase);
      } else if (!isContextOnly && !span.isPlace) {
        // Not for a place: "Kyoto temple" asks for Kyoto's temples, not for Kyōtoku-ji.
        score = Math.max(score, Math.min(nameScore, MATCH_SCORES.partialPhrase));
      }
    }
    if (score !== MATCH_SCORES.none || firstNameIndex === lastNameIndex) return score;

    const hasEveryWord = terms.every(
      (term, index) => contextMatches[index] || keys.names.includes(term.word),
    );
    return hasEveryWord ? MATCH_SCORES.scatteredWords : MATCH_SCORES.none;
  };
}

/** Returns a function that gives a spot its `MATCH_SCORES` value for the normalised `words`. */
export function createSpotScorer(catalog: Catalog, words: readonly string[]): SpotScorer {
  return words.length === 1
    ? createSingleWordScorer(catalog, words.join(''))
    : createMultiWordScorer(catalog, words);
}
