import type { Catalog } from '../catalog/catalog';
import { SPOT_CATEGORIES, type Spot, type SpotCategory } from '../catalog/spot';
import { getShortPrefectureName, PREFECTURES, type Region } from '../geography/prefectures';
import { memoizeWeakly } from '../memoizeWeakly';
import { CATEGORY_SUFFIXES } from './categoryWords';
import { createKeyList, toExactPattern, toPrefixPattern, type KeyList } from './keyList';
import { isSelectiveText, normalizeSearchText } from './normalize';
import { getRouteSearchKeys, type SpotSearchKeys } from './searchKeys';

const REGION_KEYS: Record<Region, readonly string[]> = {
  hokkaido: [],
  tohoku: ['東北'],
  kanto: ['関東'],
  chubu: ['中部'],
  kinki: ['近畿', '関西', 'kansai'],
  chugoku: ['中国'],
  shikoku: ['四国'],
  kyushu: ['九州'],
};

/** Indexed by prefecture code minus 1. A prefecture's reading normalises to the same key as its English name. */
const PREFECTURE_KEYS: readonly KeyList[] = PREFECTURES.map((prefecture) =>
  createKeyList([
    prefecture.name,
    getShortPrefectureName(prefecture),
    normalizeSearchText(prefecture.nameEn),
    prefecture.region,
    ...REGION_KEYS[prefecture.region],
  ]),
);

export const ALL_PREFECTURE_KEYS: KeyList = PREFECTURE_KEYS.join('');

const CATEGORY_KEYS: Record<SpotCategory, KeyList> = {
  shrine: createKeyList([...CATEGORY_SUFFIXES.shrine, 'shrines', 'grand', 'shinto']),
  temple: createKeyList([...CATEGORY_SUFFIXES.temple, 'tenples', 'o寺', 'otera', '寺院', 'budhist']),
  castle: createKeyList([...CATEGORY_SUFFIXES.castle, 'castles', 'o城', 'ruins', 'site']),
};

/** Words that surround a name or a place without narrowing it: "Hase-dera in Kamakura City, Japan". */
const FILLER_KEYS: KeyList = createKeyList(
  'the of in at near mount mt japan prefecture city town ward shi ken fu ku no'
    .split(' ')
    .map(normalizeSearchText),
);

const ADDRESS_MUNICIPALITY = /^(?:.{2,3}?[都府県]|北海道)?(?:.+?郡)?(.+?[市区町村])/;
const ROMAJI_PLACE_SUFFIX = /(?:shi|ken|fu|to|ku|cho|machi|mura)$/;

export type ContextMatcher = (spot: Spot, keys: SpotSearchKeys) => boolean;

export function isPrefectureOrRegion(text: string): boolean {
  return ALL_PREFECTURE_KEYS.includes(toExactPattern(text));
}

const getAllRouteKeys = memoizeWeakly((catalog: Catalog): KeyList =>
  catalog.routes.map(getRouteSearchKeys).join(''),
);

/** Returns null when no route has a name that contains `pattern`. */
function collectRouteSpotIds(catalog: Catalog, pattern: string): Set<string> | null {
  if (!getAllRouteKeys(catalog).includes(pattern)) return null;
  const routes = catalog.routes.filter((route) => getRouteSearchKeys(route).includes(pattern));
  return new Set(routes.flatMap((route) => route.spotIds));
}

/**
 * Returns a test of whether the normalised `word` describes a spot other than by name: its place, its category or,
 * when `word` accompanies other words, one of its routes.
 */
export function createContextMatcher(catalog: Catalog, word: string, hasOtherWords: boolean): ContextMatcher {
  if (hasOtherWords && FILLER_KEYS.includes(toExactPattern(word))) return () => true;
  if (!hasOtherWords && !isSelectiveText(word)) return () => false;

  const pattern = toPrefixPattern(word);
  const municipality = hasOtherWords ? ADDRESS_MUNICIPALITY.exec(word)?.[1] : undefined;
  const barePattern = toExactPattern(municipality ?? word.replace(ROMAJI_PLACE_SUFFIX, ''));
  const matchesPlace = (keys: KeyList) => keys.includes(pattern) || keys.includes(barePattern);

  const prefectureMatches = matchesPlace(ALL_PREFECTURE_KEYS) ? PREFECTURE_KEYS.map(matchesPlace) : null;
  const categories = SPOT_CATEGORIES.filter((category) => CATEGORY_KEYS[category].includes(pattern));
  const namesRoute = hasOtherWords && isSelectiveText(word) && !prefectureMatches;
  const routeSpotIds = namesRoute ? collectRouteSpotIds(catalog, pattern) : null;

  // Most words name no prefecture, category or route, and this test runs for every spot.
  if (!prefectureMatches && categories.length === 0 && !routeSpotIds) {
    return (_spot, { places }) => places.includes(pattern) || places.includes(barePattern);
  }
  return (spot, keys) =>
    prefectureMatches?.[spot.prefectureCode - 1] === true ||
    categories.includes(spot.category) ||
    matchesPlace(keys.places) ||
    routeSpotIds?.has(spot.id) === true;
}
