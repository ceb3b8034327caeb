import type { Catalog } from '../catalog/catalog';
import { memoizeWeakly } from '../memoizeWeakly';
import { splitCategorySuffix } from './categoryWords';
import { ALL_PREFECTURE_KEYS } from './contextMatcher';
import { splitKeyList } from './keyList';
import { isSelectiveText } from './normalize';
import { getSpotSearchKeys } from './searchKeys';

/** A temple's mountain name or rank, which signs and stamps put before its name: 金龍山浅草寺, 総本山善通寺. */
const TEMPLE_TITLE = /^(?:.+[山院](?=..+[寺院坊]$)|[a-z]{2,12}?[sz]an(?=.{2,}(?:ji|dera|in)$))/;
/** Also the polite -san of Konpira-san. */
const MOUNTAIN_SUFFIX = /(?:山|[sz]an)$/;

const MAX_SHORTENED_WORD_COUNT = 4;

/** Returns the catalogue's normalised place names, with and without 市, 区 or 町. */
const getPlaceNames = memoizeWeakly((catalog: Catalog): ReadonlySet<string> => {
  const spotPlaceKeys = new Set(catalog.spots.map((spot) => getSpotSearchKeys(spot).places));
  const allKeys = ALL_PREFECTURE_KEYS + [...spotPlaceKeys].join('');
  return new Set(splitKeyList(allKeys + allKeys.replace(/[市区町]\|/g, '|')));
});

/** Splits a word that joins a place and a name without a space: 京都八坂神社 gives 京都 and 八坂神社. */
function splitPlaceFromName(catalog: Catalog, word: string): string[][] {
  return Array.from({ length: word.length }, (_, index) => [word.slice(0, index), word.slice(index)]).filter(
    (parts) =>
      parts.every((part) => isSelectiveText(part) && splitCategorySuffix(part)?.stem !== '') &&
      parts.some((part) => getPlaceNames(catalog).has(part)),
  );
}

/** Returns looser readings of normalised `words`, most plausible first, for a query that matches nothing as typed. */
export function listRelaxedQueries(catalog: Catalog, words: readonly string[]): string[][] {
  const [firstWord = '', ...otherWords] = words;
  const queries = words.length === 1 ? splitPlaceFromName(catalog, firstWord) : [];

  if (TEMPLE_TITLE.test(firstWord)) queries.push([firstWord.replace(TEMPLE_TITLE, ''), ...otherWords]);
  const mountainName = firstWord.replace(MOUNTAIN_SUFFIX, '');
  if (mountainName !== firstWord && isSelectiveText(mountainName)) {
    queries.push(otherWords.length > 0 ? otherWords : [mountainName]);
  }

  const suffixedName = splitCategorySuffix(firstWord);
  if (suffixedName && isSelectiveText(suffixedName.stem)) {
    queries.push([suffixedName.stem, suffixedName.suffix, ...otherWords]);
  }
  return queries;
}

/**
 * Returns `words` without each one in turn, for a word that the catalogue doesn't know, such as the
 * district in "tenryuji arashiyama". A known place is never dropped: that would list namesakes from elsewhere.
 */
export function listShortenedQueries(catalog: Catalog, words: readonly string[]): string[][] {
  const isNamePart = (word: string) =>
    isSelectiveText(word) && !getPlaceNames(catalog).has(word) && splitCategorySuffix(word)?.stem !== '';
  if (words.length > MAX_SHORTENED_WORD_COUNT) return [];
  return [...words]
    .reverse()
    .filter((word) => !getPlaceNames(catalog).has(word) && splitCategorySuffix(word)?.stem !== '')
    .map((droppedWord) => words.filter((word) => word !== droppedWord))
    .filter((keptWords) => keptWords.some(isNamePart));
}
