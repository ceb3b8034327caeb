import { getShortPrefectureName, prefectureCodeSchema, PREFECTURES } from '../geography/prefectures';
import { normalizeSearchText } from '../search/normalize';

const ROMAJI_SUFFIX = /(?:prefecture|pref|ken|fu|to)$/;

/** Reads 香川県, 香川, かがわ, Kagawa-ken, Kagawa Prefecture, the JIS code 37, or an address that starts with the name. */
export function parsePrefectureText(text: string): number | null {
  const key = normalizeSearchText(text);
  const prefecture = PREFECTURES.find(
    (candidate) =>
      [key, key.replace(ROMAJI_SUFFIX, '')].includes(normalizeSearchText(candidate.nameKana)) ||
      key.startsWith(normalizeSearchText(getShortPrefectureName(candidate))),
  );
  return prefecture?.code ?? prefectureCodeSchema.safeParse(Number(text.normalize('NFKC'))).data ?? null;
}
