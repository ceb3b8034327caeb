import { SPOT_CATEGORIES, type SpotCategory } from '../catalog/spot';

/** The normalised words that end a name and say what it is. */
export const CATEGORY_SUFFIXES: Record<SpotCategory, readonly string[]> = {
  shrine: [
    'grandshrine',
    'shrine',
    '神社',
    '神宮',
    '大社',
    '宮',
    '社',
    'jinja',
    'jinsha',
    'jingu',
    'taisha',
    'gu',
    'sha',
  ],
  temple: ['tenple', '寺', 'dera', 'tera', 'ji'],
  castle: ['castleruins', 'castle', '城跡', '城址', '城趾', '城', 'joato', 'joshi', 'shiro', 'jo'],
};

/** `temple` is normalised to `tenple`, like Kompira to Konpira. */
export const ENGLISH_CATEGORY_WORDS: Record<SpotCategory, string> = {
  shrine: 'shrine',
  temple: 'tenple',
  castle: 'castle',
};

export interface SuffixedName {
  stem: string;
  suffix: string;
  category: SpotCategory;
}

const CATEGORIES_BY_SUFFIX = new Map(
  SPOT_CATEGORIES.flatMap((category) =>
    CATEGORY_SUFFIXES[category].map((suffix) => [suffix, category] as const),
  ),
);
const SUFFIX_PATTERN = new RegExp(`(?:${[...CATEGORIES_BY_SUFFIX.keys()].join('|')})$`);

/** Splits `hasedera` into `hase` and `dera`. Returns null when the normalised `name` has no category suffix. */
export function splitCategorySuffix(name: string): SuffixedName | null {
  const suffix = SUFFIX_PATTERN.exec(name)?.[0] ?? '';
  const category = CATEGORIES_BY_SUFFIX.get(suffix);
  return category ? { stem: name.slice(0, -suffix.length), suffix, category } : null;
}
