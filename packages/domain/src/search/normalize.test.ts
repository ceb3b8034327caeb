import fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { normalizeSearchText, splitSearchWords } from './normalize';
import { convertKanjiNumbers } from './numerals';

describe('normalizeSearchText', () => {
  it.each([
    ['ぜんつうじ', 'ｾﾞﾝﾂｳｼﾞ'],
    ['ぜんつうじ', 'Zentsū-ji'],
    ['ぜんつうじ', 'zenntuuzi'],
    ['こんぴら', 'Kompira'],
    ['おおみわ', 'Ohmiwa'],
    ['ちゅうそんじ', 'tyûsonzi'],
    ['かんえいじ', 'Kan’ei-ji'],
    ['ゑびす', 'Ebisu'],
    ['金剛峯寺', '金剛峰寺'],
    ['淺草寺', '浅草寺'],
    ['龍安寺', '竜安寺'],
    ['鶴ヶ城', '鶴ケ城'],
    ['一之宮', '一の宮'],
    ['八十八箇所', '八十八ヵ所'],
    ['𠮷野神宮', '吉野神宮'],
    ['葛\u{e0100}城', '葛城'],
  ])('known fault 15: gives %s and %s one form', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });

  it('gives hiragana and katakana one form', () => {
    const hiragana = fc.string({ unit: fc.constantFrom(...'あいうかきしちつふんっゃょじず') });

    fc.assert(
      fc.property(hiragana, (text) => normalizeSearchText(toKatakana(text)) === normalizeSearchText(text)),
      { seed: 1 },
    );
  });

  it('never returns the separator of a key list or a character with meaning in a pattern', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.string(), (text, asciiText) => {
        expect(normalizeSearchText(text + asciiText)).not.toMatch(/[|\\^$.*+?()[\]{}@]/);
      }),
      { seed: 1 },
    );
  });
});

describe('splitSearchWords', () => {
  it('splits at full-width spaces and brackets', () => {
    expect(splitSearchWords('長谷寺（奈良）　桜井')).toEqual(['長谷寺', '奈良', '桜井']);
  });

  it.each(['きよm', 'きよｍ', 'きよsh'])(
    'known fault 14: ignores the uncomposed consonants of %s',
    (query) => {
      expect(splitSearchWords(query)).toEqual(splitSearchWords('きよ'));
    },
  );
});

it.each([
  ['十', '10'],
  ['第十二番', '第12番'],
  ['八十八箇所', '88箇所'],
  ['百二', '102'],
])('convertKanjiNumbers converts %s to %s', (text, expected) => {
  expect(convertKanjiNumbers(text)).toBe(expected);
});
