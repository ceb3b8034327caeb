/**
 * Normalised keys in one string, each between two bars: `|善通寺|zentsuji|`.
 * One native substring search then tests all of them, which is what keeps a scan fast without a JIT.
 */
export type KeyList = string;

export function createKeyList(keys: readonly string[]): KeyList {
  return `|${[...new Set(keys)].filter((key) => key !== '').join('|')}|`;
}

export function splitKeyList(keyList: KeyList): string[] {
  return keyList.split('|').filter((key) => key !== '');
}

/** Returns the substring that a key list contains when one of its keys equals `text`. */
export function toExactPattern(text: string): string {
  return `|${text}|`;
}

/** Returns the substring that a key list contains when one of its keys starts with `text`. */
export function toPrefixPattern(text: string): string {
  return `|${text}`;
}
