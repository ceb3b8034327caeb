import { SPOT_CATEGORIES, type SpotCategory } from '../catalog/spot';

/** The normalised words that end a name and say what it is. A longer word precedes the words that it ends with. */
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

/** Splits `hasedera` into `hase` and `dera`. Returns null when the normalised `name` has no category suffix. */
export function splitCategorySuffix(name: string): SuffixedName | null {
  for (const category of SPOT_CATEGORIES) {
    const suffix = CATEGORY_SUFFIXES[category].find((candidate) => name.endsWith(candidate));
    if (suffix) return { stem: name.slice(0, -suffix.length), suffix, category };
  }
  return null;
}
