import type { Spot } from '../catalog/spot';
import { splitKeyList, toPrefixPattern } from './keyList';
import { joinSearchWords } from './normalize';
import { getSpotSearchKeys } from './searchKeys';
import type { SpotScorer } from './spotScorer';

const MIN_TYPO_LENGTH = 6;
const MAX_TYPO_LENGTH = 32;

/**
 * Returns a test for a name that starts with the romaji `text` after one insertion, deletion, substitution or swap.
 * This also covers a voicing mark that is wrong or not typed yet, as in きよみす. Null when `text` is too short.
 */
function createTypoTest(text: string): ((spot: Spot) => boolean) | null {
  if (!/^[a-z]+$/.test(text) || text.length < MIN_TYPO_LENGTH || text.length > MAX_TYPO_LENGTH) return null;

  const variants = Array.from(text).flatMap((character, index) => {
    const [head, tail] = [text.slice(0, index), text.slice(index + 1)];
    return [
      `${head}[a-z]?${tail}`,
      `${head}[a-z]${character}${tail}`,
      head + tail.charAt(0) + character + tail.slice(1),
    ];
  });
  const pattern = new RegExp(`\\|(?:${variants.join('|')})`);

  // One edit leaves the start or the end intact, and a substring search is far cheaper than the pattern.
  const middleIndex = Math.floor(text.length / 2);
  const [start, end] = [`|${text.slice(0, middleIndex - 1)}`, text.slice(middleIndex)];
  return (spot) => {
    const { names } = getSpotSearchKeys(spot);
    return (names.includes(start) || names.includes(end)) && pattern.test(names);
  };
}

/** Returns a test for a whole name with which `text` starts, as 大阪城天守閣 starts with 大阪城. */
function createLeadingNameTest(text: string): (spot: Spot) => boolean {
  const minNameLength = /^[a-z]/.test(text) ? 7 : 3;
  const startPattern = toPrefixPattern(text.slice(0, minNameLength));
  return (spot) => {
    const { names } = getSpotSearchKeys(spot);
    return (
      names.includes(startPattern) &&
      splitKeyList(names).some((name) => name.length >= minNameLength && text.startsWith(name))
    );
  };
}

/** Scores the spots whose name is nearly the normalised `words`: a typo above a name with something appended. */
export function createApproximateScorer(words: readonly string[]): SpotScorer {
  const text = joinSearchWords(words);
  const isTypo = createTypoTest(text);
  // A separate word after a name is usually a place, and must not be ignored.
  const hasLeadingName = words.length === 1 ? createLeadingNameTest(text) : null;
  return (spot) => (isTypo?.(spot) ? 2 : Number(hasLeadingName?.(spot) ?? false));
}
