export const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_NUMBER =
  /(?=[一二三四五六七八九十百])([二三四五六七八九]?百)?([二三四五六七八九]?十)?([一二三四五六七八九])?/g;

function parseMultiple(part: string | undefined, unit: number): number {
  if (part === undefined) return 0;
  return unit * (part.length === 1 ? 1 : KANJI_DIGITS.indexOf(part.charAt(0)));
}

/** Replaces kanji numbers below 1,000 with digits: 西国三十三所 gives 西国33所. */
export function convertKanjiNumbers(text: string): string {
  return text.replace(KANJI_NUMBER, (_match, hundreds?: string, tens?: string, ones?: string) =>
    String(parseMultiple(hundreds, 100) + parseMultiple(tens, 10) + KANJI_DIGITS.indexOf(ones ?? '〇')),
  );
}
