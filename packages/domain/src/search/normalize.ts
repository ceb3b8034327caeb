import { toRomaji } from 'wanakana';

import { standardizeKanji } from './kanjiVariants';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
/** Everything except Latin letters, digits, kana and kanji. Includes the long-vowel mark ー. */
const IGNORED_CHARACTERS = /[^a-z0-9ぁ-ゖァ-ヺ々\u3400-\u9fff\u{20000}-\u{3ffff}]/gu;
/** Written in several ways or not at all: 鶴ヶ岡 and 鶴岡; 一之宮, 一の宮 and 一宮; 88ヶ所 and 88箇所. */
const LINKING_PARTICLES =
  /([0-9\u3400-\u9fff])(?:[ヶケヵがガのノ之箇](?=[\u3400-\u9fff]|$)|[かカ](?=[所寺]))/g;
const KANA_RUNS = /[ぁ-ゖァ-ヺ]+/g;

/** Applied in order. Folds Kunrei, wāpuro and traditional Hepburn spellings into Hepburn without long sounds. */
const ROMAJI_FOLDS: readonly (readonly [RegExp, string])[] = [
  [/'/g, ''],
  [/s(?:y|(?=i))/g, 'sh'],
  [/[tc]y|t(?=i)|tch/g, 'ch'],
  [/[zjd]y|[zd](?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/dz?u/g, 'zu'],
  [/oh(?![aiueoy])/g, 'o'],
  [/(^|[^sc])hu/g, '$1fu'],
  [/w(?=[ieo])/g, ''],
  [/m(?=[bpm])/g, 'n'],
  [/o[ou]+/g, 'o'],
  [/([a-z])\1+/g, '$1'],
];

function foldRomaji(text: string): string {
  if (!/[a-z]/.test(text)) return text;
  return ROMAJI_FOLDS.reduce((folded, fold) => folded.replace(fold[0], fold[1]), text);
}

/**
 * Returns the form in which names and queries are compared. Kana becomes romaji, so ぜんつうじ, ｾﾞﾝﾂｳｼﾞ,
 * Zentsū-ji and zentuuzi all give `zentsuji`. Kanji stays kanji, in its standard form.
 */
export function normalizeSearchText(text: string): string {
  const plainText = text.normalize('NFKD').replace(LATIN_DIACRITICS, '').normalize('NFC').toLowerCase();
  const romanizedText = standardizeKanji(plainText)
    .replace(IGNORED_CHARACTERS, '')
    .replace(LINKING_PARTICLES, '$1')
    .replace(KANA_RUNS, (kana) => toRomaji(kana));
  return foldRomaji(romanizedText);
}

/** Removes the consonants that a Japanese keyboard shows after kana until their vowel is typed, as in きよm. */
export function removeUncomposedConsonants(query: string): string {
  return query.replace(/([ぁ-ー\u3400-\u9fff])[b-df-hj-np-tv-z]{1,3}$/i, '$1');
}

const WORD_SEPARATORS = /[\s,、。・/()「」]+/;

const MAX_QUERY_LENGTH = 100;
const MAX_WORD_COUNT = 8;

/** Splits a query into normalised words. The limits bound the work that a pasted paragraph causes. */
export function splitSearchWords(query: string): string[] {
  return removeUncomposedConsonants(query.slice(0, MAX_QUERY_LENGTH).normalize('NFKC'))
    .split(WORD_SEPARATORS)
    .map(normalizeSearchText)
    .filter((word) => word !== '')
    .slice(0, MAX_WORD_COUNT);
}

/** Joins normalised words. Folds apply across the join: `fushimi` and `inari` give `fushiminari`. */
export function joinSearchWords(words: readonly string[]): string {
  const text = words.join('');
  return words.length > 1 ? foldRomaji(text.replace(LINKING_PARTICLES, '$1')) : text;
}

/** Whether normalised `text` is long enough to narrow a search: three letters, or two kanji. */
export function isSelectiveText(text: string): boolean {
  return text.length >= (/^[a-z0-9]/.test(text) ? 3 : 2);
}
