import type { Spot } from '../catalog/spot';
import { getPrefecture, getShortPrefectureName } from '../geography/prefectures';
import { ENGLISH_CATEGORY_WORDS, splitCategorySuffix } from './categoryWords';
import { splitKeyList } from './keyList';
import { isSelectiveText, joinSearchWords, normalizeSearchText, splitSearchWords } from './normalize';
import { getSpotSearchKeys } from './searchKeys';

const MAX_PREFIX_LENGTH = 16;

/** Cuts between code points: Firestore rejects a string that ends in half of a surrogate pair. */
function getPrefix(key: string, length: number): string {
  return Array.from(key).slice(0, length).join('');
}

function listPrefixes(key: string): string[] {
  const prefixCount = Math.min(key.length, MAX_PREFIX_LENGTH);
  return Array.from({ length: prefixCount }, (_, index) => getPrefix(key, index + 1)).filter(isSelectiveText);
}

function formatPlaceToken(name: string, place: string): string {
  return `${name}@${place.replace(/(..)[都府県市区町村]$/u, '$1')}`;
}

/**
 * Returns the values of a spot document's `searchTokens`: each prefix of each name, and each whole name with each
 * place. An array lets one query match any name and still use its range filter for `geohash`.
 */
export function getSpotSearchTokens(spot: Spot): string[] {
  const keys = getSpotSearchKeys(spot);
  const prefecture = getPrefecture(spot.prefectureCode);
  const names = splitKeyList(keys.names);
  const places = [
    ...[getShortPrefectureName(prefecture), prefecture.nameEn].map(normalizeSearchText),
    ...splitKeyList(keys.places),
  ];
  const placeTokens = names.flatMap((name) => places.map((place) => formatPlaceToken(name, place)));
  return [...new Set([...names.flatMap(listPrefixes), ...placeTokens])];
}

/** Returns the tokens of which a spot needs one to match `query`. Empty when the query is too short. */
export function getQuerySearchTokens(query: string): string[] {
  const words = splitSearchWords(query);
  const wholeName = joinSearchWords(words);
  const suffixedName = splitCategorySuffix(wholeName);
  const hasEnglishSuffix =
    suffixedName && suffixedName.suffix === ENGLISH_CATEGORY_WORDS[suffixedName.category];
  const prefixTokens = [wholeName, ...(hasEnglishSuffix ? [suffixedName.stem] : [])]
    .filter(isSelectiveText)
    .map((name) => getPrefix(name, MAX_PREFIX_LENGTH));

  const placeTokens = words.slice(1).flatMap((_, index) => {
    const head = joinSearchWords(words.slice(0, index + 1));
    const tail = joinSearchWords(words.slice(index + 1));
    return [formatPlaceToken(head, tail), formatPlaceToken(tail, head)];
  });
  return [...new Set([...prefixTokens, ...placeTokens])];
}
