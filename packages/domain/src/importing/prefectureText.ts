import { getShortPrefectureName, prefectureCodeSchema, PREFECTURES } from '../geography/prefectures';
import { normalizeSearchText } from '../search/normalize';

const ENGLISH_SUFFIX = /pref(?:ecture|\.)?$/i;
const ROMAJI_SUFFIX = /(?:ken|fu|to)$/;

const PREFECTURE_KEYS = PREFECTURES.map((prefecture) => ({
  code: prefecture.code,
  reading: normalizeSearchText(prefecture.nameKana),
  name: normalizeSearchText(getShortPrefectureName(prefecture)),
}));

/** Reads 香川県, 香川, かがわ, Kagawa-ken, Kagawa Prefecture, the JIS code 37, or an address that starts with the name. */
export function parsePrefectureText(text: string): number | null {
  const key = normalizeSearchText(text.replace(ENGLISH_SUFFIX, ''));
  const prefecture = PREFECTURE_KEYS.find(
    ({ reading, name }) => [key, key.replace(ROMAJI_SUFFIX, '')].includes(reading) || key.startsWith(name),
  );
  return prefecture?.code ?? prefectureCodeSchema.safeParse(Number(text.normalize('NFKC'))).data ?? null;
}
