import type { KeyList } from '../search/keyList';
import {
  getRouteSearchKeys,
  getSpotSearchKeys,
  preloadRouteSearchKeys,
  preloadSpotSearchKeys,
} from '../search/searchKeys';
import type { Route } from './route';
import { deriveRouteSiteFields } from './routeSites';
import type { Spot } from './spot';

/** Hermes stores a tuple as data only while it holds no nested array, which saves 100 kB of bytecode. */
const ALIAS_SEPARATOR = '\n';

type SpotTuple = ReturnType<typeof encodeSpot>;
type SiteTuple = readonly [spotIndex: number, orderNo: number, label: string, labelEn: string];

interface EncodedRoute extends Omit<Route, 'sites' | 'spotIds' | 'siteCount'> {
  siteTuples: SiteTuple[];
  searchKeys: KeyList;
}

/** The catalogue as the app bundles it: tuples instead of objects, with the search keys precomputed. */
export interface CatalogSnapshot {
  spots: SpotTuple[];
  routes: EncodedRoute[];
}

export interface CatalogContent {
  spots: Spot[];
  routes: Route[];
}

function encodeSpot(spot: Spot) {
  const keys = getSpotSearchKeys(spot);
  return [
    spot.id,
    spot.name,
    spot.nameKana,
    spot.nameEn,
    spot.aliases.join(ALIAS_SEPARATOR),
    spot.category,
    spot.lat,
    spot.lng,
    spot.coordinatePrecision,
    spot.prefectureCode,
    spot.municipality,
    spot.municipalityEn,
    spot.address,
    spot.popularity,
    spot.wikiTitle,
    keys.names,
    keys.aliasOffset,
    keys.places,
  ] as const;
}

// Indexed access, because destructuring runs the iterator protocol and is several times slower without a JIT.
function decodeSpot(tuple: SpotTuple): Spot {
  const spot: Spot = {
    id: tuple[0],
    name: tuple[1],
    nameKana: tuple[2],
    nameEn: tuple[3],
    aliases: tuple[4] === '' ? [] : tuple[4].split(ALIAS_SEPARATOR),
    category: tuple[5],
    lat: tuple[6],
    lng: tuple[7],
    coordinatePrecision: tuple[8],
    prefectureCode: tuple[9],
    municipality: tuple[10],
    municipalityEn: tuple[11],
    address: tuple[12],
    popularity: tuple[13],
    wikiTitle: tuple[14],
    isArchived: false,
  };
  preloadSpotSearchKeys(spot, { names: tuple[15], aliasOffset: tuple[16], places: tuple[17] });
  return spot;
}

function encodeRoute(route: Route, spots: readonly Spot[]): EncodedRoute {
  const { sites, spotIds, siteCount, ...fields } = route;
  const siteTuples = sites.map((site): SiteTuple => [
    spots.findIndex((spot) => spot.id === site.spotId),
    site.orderNo,
    site.label,
    site.labelEn,
  ]);
  return { ...fields, searchKeys: getRouteSearchKeys(route), siteTuples };
}

function decodeRoute({ siteTuples, searchKeys, ...fields }: EncodedRoute, spots: readonly Spot[]): Route {
  const sites = siteTuples.map(([spotIndex, orderNo, label, labelEn]) => {
    const spot = spots[spotIndex];
    if (!spot) throw new RangeError(`spotIndex must be below ${spots.length}, received ${spotIndex}`);
    return { spotId: spot.id, orderNo, label, labelEn };
  });
  const route = { ...fields, ...deriveRouteSiteFields(sites) };
  preloadRouteSearchKeys(route, searchKeys);
  return route;
}

export function encodeCatalogSnapshot({ spots, routes }: CatalogContent): CatalogSnapshot {
  return { spots: spots.map(encodeSpot), routes: routes.map((route) => encodeRoute(route, spots)) };
}

export function decodeCatalogSnapshot(snapshot: CatalogSnapshot): CatalogContent {
  const spots = snapshot.spots.map(decodeSpot);
  return { spots, routes: snapshot.routes.map((route) => decodeRoute(route, spots)) };
}
