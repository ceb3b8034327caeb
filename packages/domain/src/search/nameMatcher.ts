import type { Spot } from '../catalog/spot';
import {
  CATEGORY_SUFFIXES,
  ENGLISH_CATEGORY_WORDS,
  splitCategorySuffix,
  type SuffixedName,
} from './categoryWords';
import { toExactPattern, toPrefixPattern } from './keyList';
import type { SpotSearchKeys } from './searchKeys';

/** How well a spot matches a query. Nearness and popularity order only spots with the same score. */
export const MATCH_SCORES = {
  exactName: 8,
  exactAlias: 7,
  prefix: 6,
  /** Some of several words start a name and the others are context, or all of them are part of a name. */
  partialPhrase: 5,
  /** 住吉神社 for 住吉大社, or Hase-ji for Hase-dera. */
  otherSuffix: 4,
  substring: 3,
  /** Each word is found, in the names or the context, but not as one name. */
  scatteredWords: 2,
  context: 1,
  none: 0,
} as const;

export type NameMatcher = (spot: Spot, keys: SpotSearchKeys) => number;

/**
 * Returns a test for `text` anywhere in `names`. Short text must not start inside a syllable: `ise` is not part of
 * `shisendo`. Longer text may, because doubled vowels merge: `inari` is part of `fushiminari`.
 */
function createSubstringTest(text: string): (names: string) => boolean {
  if (/^[a-z]$/.test(text)) return () => false;
  if (!/^(?:[aiueo].{0,2}|[yhs].*)$/.test(text)) return (names) => names.includes(text);

  const pattern = new RegExp(`[^b-df-hj-mp-tv-z]${text}`);
  return (names) => names.includes(text) && pattern.test(names);
}

/** Returns Infinity when `names` contains none of `patterns`. */
function findFirstIndex(names: string, patterns: readonly string[]): number {
  return patterns.reduce((firstIndex, pattern) => {
    const index = names.indexOf(pattern);
    return index >= 0 && index < firstIndex ? index : firstIndex;
  }, Infinity);
}

/**
 * "Shrine" translates jinja, jingū and taisha alike, so "Sumiyoshi Shrine" is an exact name of Sumiyoshi Taisha.
 * A castle's suffixes all mean the same.
 */
function hasGenericSuffix({ suffix, category }: SuffixedName): boolean {
  return category === 'castle' || suffix === ENGLISH_CATEGORY_WORDS[category];
}

function listSuffixVariants({ stem, category }: SuffixedName): string[] {
  return CATEGORY_SUFFIXES[category].map((suffix) => stem + suffix);
}

/** Returns the keys of which a spot needs one to match the normalised `name` exactly. */
export function listEquivalentNames(name: string): string[] {
  const suffixedName = splitCategorySuffix(name);
  return suffixedName && hasGenericSuffix(suffixedName) ? listSuffixVariants(suffixedName) : [name];
}

/** Returns a function that scores a spot's names against the normalised `name`. */
export function createNameMatcher(name: string): NameMatcher {
  const exactPattern = toExactPattern(name);
  const prefixPattern = toPrefixPattern(name);
  const hasSubstring = createSubstringTest(name);

  const suffixedName = splitCategorySuffix(name);
  const stemPattern = toPrefixPattern(suffixedName?.stem ?? name);
  const otherSuffixPatterns = suffixedName ? listSuffixVariants(suffixedName).map(toExactPattern) : [];
  const areSuffixesEquivalent = suffixedName !== null && hasGenericSuffix(suffixedName);

  return (spot, { names, aliasOffset }) => {
    if (!names.includes(stemPattern)) return hasSubstring(names) ? MATCH_SCORES.substring : MATCH_SCORES.none;

    const otherSuffixIndex =
      spot.category === suffixedName?.category ? findFirstIndex(names, otherSuffixPatterns) : Infinity;
    const exactIndex = Math.min(
      findFirstIndex(names, [exactPattern]),
      areSuffixesEquivalent ? otherSuffixIndex : Infinity,
    );

    if (exactIndex < aliasOffset) return MATCH_SCORES.exactName;
    if (exactIndex < Infinity) return MATCH_SCORES.exactAlias;
    if (names.includes(prefixPattern)) return MATCH_SCORES.prefix;
    if (otherSuffixIndex < Infinity) return MATCH_SCORES.otherSuffix;
    return hasSubstring(names) ? MATCH_SCORES.substring : MATCH_SCORES.none;
  };
}
