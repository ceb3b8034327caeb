import type { Route, RouteSite } from '../catalog/route';
import type { Spot } from '../catalog/spot';
import { createKeyList, type KeyList } from './keyList';
import { normalizeSearchText } from './normalize';
import { convertKanjiNumbers } from './numerals';

export interface SpotSearchKeys {
  /** The name, its reading and its English form, then the aliases. */
  names: KeyList;
  /** The index in `names` at which the aliases start. */
  aliasOffset: number;
  /** The municipality, its ward and the district of the address. */
  places: KeyList;
}

const spotKeysCache = new WeakMap<Spot, SpotSearchKeys>();
const routeKeysCache = new WeakMap<Route, KeyList>();
const labelKeysCache = new Map<string, KeyList>();

function normalizeAll(texts: readonly (string | null | undefined)[]): string[] {
  return texts.map((text) => normalizeSearchText(text ?? ''));
}

function listPlaceNames({ municipality, municipalityEn, address }: Spot): (string | null | undefined)[] {
  const cityAndWard = municipality?.match(/^(.+市)(.+区)$/)?.slice(1) ?? [];
  const district = municipality ? address?.split(municipality)[1]?.replace(/^大?字|\d.*$/g, '') : address;
  return [municipality, ...cityAndWard, district, ...(municipalityEn?.split(',') ?? [])];
}

function computeSpotSearchKeys(spot: Spot): SpotSearchKeys {
  const mainKeys = normalizeAll([spot.name, spot.nameKana, spot.nameEn]);
  // A name such as 出石城・有子山城 is two names.
  const otherNames = [...spot.aliases, ...spot.name.split('・')];
  return {
    names: createKeyList([...mainKeys, ...normalizeAll(otherNames)]),
    aliasOffset: createKeyList(mainKeys).length - 1,
    places: createKeyList(normalizeAll(listPlaceNames(spot))),
  };
}

/** Memoised per object, so a changed spot gets new keys. */
export function getSpotSearchKeys(spot: Spot): SpotSearchKeys {
  const cachedKeys = spotKeysCache.get(spot);
  if (cachedKeys) return cachedKeys;

  const keys = computeSpotSearchKeys(spot);
  spotKeysCache.set(spot, keys);
  return keys;
}

/** Each name is present as written and with digits for its kanji numbers. Memoised per object. */
export function getRouteSearchKeys(route: Route): KeyList {
  const cachedKeys = routeKeysCache.get(route);
  if (cachedKeys) return cachedKeys;

  const nameKeys = normalizeAll([route.name, route.nameKana, route.nameEn, ...route.aliases]);
  const keys = createKeyList([...nameKeys, ...nameKeys.map(convertKanjiNumbers)]);
  routeKeysCache.set(route, keys);
  return keys;
}

/** Memoised per label, which many routes share. Empty for a numeric label. */
export function getLabelSearchKeys({ label, labelEn }: RouteSite): KeyList {
  if (Number.isInteger(Number(label))) return '';
  const keys = labelKeysCache.get(label) ?? createKeyList(normalizeAll([label, labelEn]));
  labelKeysCache.set(label, keys);
  return keys;
}

/** Supplies keys that were computed at build time. Normalising the whole catalogue takes seconds on a phone. */
export function preloadSpotSearchKeys(spot: Spot, keys: SpotSearchKeys): void {
  spotKeysCache.set(spot, keys);
}

export function preloadRouteSearchKeys(route: Route, keys: KeyList): void {
  routeKeysCache.set(route, keys);
}
