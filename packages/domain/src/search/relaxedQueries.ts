import type { Spot } from '../catalog/spot';
import { splitCategorySuffix } from './categoryWords';
import { PREFECTURE_KEYS } from './contextMatcher';
import { toExactPattern, type KeyList } from './keyList';
import { isSelectiveText } from './normalize';
import { getSpotSearchKeys } from './searchKeys';

/** A temple's mountain name or rank, which signs and stamps put before its name: 金龍山浅草寺, 総本山善通寺. */
const TEMPLE_TITLE =
  /^(?:[\u3400-\u9fff]{1,4}?山|.{2,12}?[sz]an)(?=.{2,}(?:[寺院坊]|ji|dera|in)$)|^.+?[山院](?=..+寺$)/;

export function collectPlaceKeys(spots: readonly Spot[]): KeyList {
  return [...PREFECTURE_KEYS, ...new Set(spots.map((spot) => getSpotSearchKeys(spot).places))].join('');
}

function isPlaceName(placeKeys: KeyList, text: string): boolean {
  return ['', '市', '区', '町'].some((suffix) => placeKeys.includes(toExactPattern(text + suffix)));
}

/** Splits a word that joins a place and a name without a space: 京都八坂神社 gives 京都 and 八坂神社. */
function splitPlaceFromName(placeKeys: KeyList, word: string): string[][] {
  return Array.from({ length: word.length }, (_, index) => [word.slice(0, index), word.slice(index)]).filter(
    (parts) =>
      parts.every((part) => isSelectiveText(part) && splitCategorySuffix(part)?.stem !== '') &&
      parts.some((part) => isPlaceName(placeKeys, part)),
  );
}

/** Returns looser readings of normalised `words`, most plausible first, for a query that matches nothing as typed. */
export function listRelaxedQueries(placeKeys: KeyList, words: readonly string[]): string[][] {
  const [firstWord = '', ...otherWords] = words;
  const queries = words.length === 1 ? splitPlaceFromName(placeKeys, firstWord) : [];

  if (TEMPLE_TITLE.test(firstWord)) queries.push([firstWord.replace(TEMPLE_TITLE, ''), ...otherWords]);
  if (otherWords.length > 0 && /(?:山|[sz]an)$/.test(firstWord)) queries.push(otherWords);

  const suffixedName = splitCategorySuffix(firstWord);
  if (suffixedName && isSelectiveText(suffixedName.stem)) {
    queries.push([suffixedName.stem, suffixedName.suffix, ...otherWords]);
  }
  return queries;
}

const MIN_TYPO_LENGTH = 6;
const MAX_TYPO_LENGTH = 32;

/**
 * Returns a test for a name that starts with the romaji `text` after one insertion, deletion, substitution or swap.
 * This also covers a voicing mark that is wrong or not typed yet, as in きよみす. Null when `text` is too short.
 */
export function createTypoTest(text: string): ((spot: Spot) => boolean) | null {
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
