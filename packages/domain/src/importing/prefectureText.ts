import { getShortPrefectureName, prefectureCodeSchema, PREFECTURES } from '../geography/prefectures';
import { normalizeSearchText } from '../search/normalize';

const POSTAL_CODE = /^〒?\s*\d{3}\D?\d{4}/;
const ENGLISH_SUFFIX = /(?:pref(?:ecture|\.)?|metropolis)?(?:,\s*japan)?$/i;
const ROMAJI_SUFFIX = /(?:ken|fu|to)$/;

const PREFECTURE_KEYS = PREFECTURES.map((prefecture) => ({
  code: prefecture.code,
  reading: normalizeSearchText(prefecture.nameKana),
  name: normalizeSearchText(getShortPrefectureName(prefecture)),
}));

/** Reads 香川県, 香川, かがわ, Kagawa-ken, Kagawa Prefecture, the JIS code 37, or a Japanese address. */
export function parsePrefectureText(text: string): number | null {
  const plainText = text.normalize('NFKC');
  const key = normalizeSearchText(plainText.replace(POSTAL_CODE, '').replace(ENGLISH_SUFFIX, ''));
  const keyWithoutSuffix = key.replace(ROMAJI_SUFFIX, '');
  const prefecture = PREFECTURE_KEYS.find(
    ({ reading, name }) => key === reading || keyWithoutSuffix === reading || key.startsWith(name),
  );
  return prefecture?.code ?? prefectureCodeSchema.safeParse(Number(plainText)).data ?? null;
}
