import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { findPrefectureAt } from '@meguricho/domain/geography/prefectureOutlines';
import { PREFECTURES } from '@meguricho/domain/geography/prefectures';

import { getSpotId } from '../catalogIds';
import type { SourcedSpot } from '../readCatalogFiles';
import { getBaseName } from './duplicateIndex';
import type { OsmElement, OsmTags } from './overpassResponse';

export type RejectionReason =
  | 'not a shrine, temple or castle'
  | 'unnamed'
  | 'generic name'
  | 'part of a castle'
  | 'no coordinates'
  | 'outside Japan'
  | 'outside the prefecture';

/** The outlines are simplified, so a spot within about 10 km of a prefecture may belong to it. */
const BORDER_OFFSETS_DEGREES = [0, -0.1, 0.1];
/** A name such as 本堂, 神社 or 城跡 says what a thing is, not which one. */
const GENERIC_BASE_NAME =
  /^(?:神社|o?[寺宮城]|寺院|小?祠|o?堂|社|鳥居|社務所|手水舎|鐘楼|庫裏|shrine|tenple|castle)?$/;
/** Mappers also tag turrets, gates, baileys and moats as `historic=castle`. */
const CASTLE_PART_NAME = /(?:[櫓門堀]|櫓台|曲輪|の郭|出丸|虎口|入口|登城口)跡?$/;

function getCategory({ historic, religion, amenity, building, landuse }: OsmTags): SpotCategory | null {
  if (historic === 'castle') return 'castle';
  const isPlaceOfWorship =
    amenity === 'place_of_worship' ||
    landuse === 'religious' ||
    building === 'shrine' ||
    building === 'temple';
  if (isPlaceOfWorship && religion === 'shinto') return 'shrine';
  return isPlaceOfWorship && religion === 'buddhist' ? 'temple' : null;
}

function getFirstTag(tags: OsmTags, keys: readonly string[]): string | null {
  return keys.map((key) => tags[key]?.trim()).find(Boolean) ?? null;
}

/** OpenStreetMap separates values with semicolons, and older names have the form `姫路城 (Himeji Castle)`. */
function listNames(tags: OsmTags, keys: readonly string[]): string[] {
  const names = keys.flatMap((key) => tags[key]?.normalize('NFKC').split(/[;()]/) ?? []);
  return [...new Set(names.map((name) => name.trim()).filter((name) => name !== ''))];
}

function isNearPrefecture({ lat, lng }: Coordinates, prefectureCode: number): boolean {
  return BORDER_OFFSETS_DEGREES.some((latOffset) =>
    BORDER_OFFSETS_DEGREES.some(
      (lngOffset) => findPrefectureAt({ lat: lat + latOffset, lng: lng + lngOffset }) === prefectureCode,
    ),
  );
}

function findPrefectureCode(
  tags: OsmTags,
  coordinates: Coordinates,
  expectedCode: number | null,
): number | null {
  const locatedCode =
    PREFECTURES.find(({ name }) => name === tags['addr:province'])?.code ?? findPrefectureAt(coordinates);
  if (expectedCode === null) return locatedCode;
  // Some remote islands are missing from the outlines.
  const isPlausible =
    locatedCode === null || locatedCode === expectedCode || isNearPrefecture(coordinates, expectedCode);
  return isPlausible ? expectedCode : null;
}

function formatAddress(tags: OsmTags): string | null {
  const parts = ['province', 'county', 'city', 'suburb', 'quarter', 'neighbourhood'].map(
    (part) => tags[`addr:${part}`],
  );
  return getFirstTag(tags, ['addr:full']) ?? (tags['addr:city'] ? parts.join('') : null);
}

/** Returns the spot for an element, or the reason why there is none. */
export function convertElement(
  { osmId, tags, coordinates }: OsmElement,
  expectedPrefectureCode: number | null,
): SourcedSpot | RejectionReason {
  const category = getCategory(tags);
  if (!category) return 'not a shrine, temple or castle';

  const [name, ...aliases] = listNames(tags, [
    'name:ja',
    'name',
    'official_name',
    'alt_name',
    'alt_name:ja',
    'short_name',
  ]);
  if (!name) return 'unnamed';
  if (GENERIC_BASE_NAME.test(getBaseName(name))) return 'generic name';
  if (category === 'castle' && CASTLE_PART_NAME.test(name)) return 'part of a castle';
  if (!coordinates) return 'no coordinates';

  const prefectureCode = findPrefectureCode(tags, coordinates, expectedPrefectureCode);
  if (prefectureCode === null)
    return expectedPrefectureCode === null ? 'outside Japan' : 'outside the prefecture';

  return {
    id: getSpotId(`osm/${osmId}`),
    name,
    nameKana: getFirstTag(tags, ['name:ja-Hira', 'name:ja_kana']),
    nameEn: getFirstTag(tags, ['name:en', 'name:ja-Latn', 'name:ja_rm']),
    aliases,
    category,
    ...coordinates,
    coordinatePrecision: 'site',
    prefectureCode,
    municipality: getFirstTag(tags, ['addr:city']),
    municipalityEn: null,
    address: formatAddress(tags),
    popularity: tags.wikipedia ? 1 : 0,
    wikiTitle: tags.wikipedia?.match(/^ja:([^#]+)$/)?.[1] ?? null,
    isArchived: false,
    osmId,
    wikidataId: getFirstTag(tags, ['wikidata']),
  };
}
