import { join } from 'node:path';

import { routeSchema, routeSiteSchema, type Route } from '@meguricho/domain/catalog/route';
import { deriveRouteSiteFields } from '@meguricho/domain/catalog/routeSites';
import type { CatalogContent } from '@meguricho/domain/catalog/snapshot';
import { spotSchema, type Spot } from '@meguricho/domain/catalog/spot';
import { z } from 'zod';

import { getRouteId, getSpotId } from './catalogIds';
import { readCsvRows } from './readCsvRows';

const CATALOG_DIRECTORY = join(__dirname, '..');

/** A spot with the identifiers by which an import recognises it. */
export interface SourcedSpot extends Spot {
  osmId: string | null;
  wikidataId: string | null;
}

export interface CatalogFiles extends CatalogContent {
  spots: SourcedSpot[];
}

const keyCell = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lowercase words joined by hyphens');
const requiredCell = z.string().min(1, 'expected a value');
const optionalCell = z.string().transform((text) => text || null);
const numberCell = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected a number such as 12 or 34.5')
  .transform(Number);
const listCell = z.string().transform((text) => text.split(/\s*\|\s*/).filter((item) => item !== ''));

const spotRowSchema = z.object({
  key: keyCell,
  name: requiredCell,
  name_kana: optionalCell,
  name_en: optionalCell,
  aliases: listCell,
  category: spotSchema.shape.category,
  lat: numberCell.pipe(spotSchema.shape.lat),
  lng: numberCell.pipe(spotSchema.shape.lng),
  coordinate_precision: spotSchema.shape.coordinatePrecision,
  prefecture_code: numberCell.pipe(spotSchema.shape.prefectureCode),
  municipality: optionalCell,
  municipality_en: optionalCell,
  address: optionalCell,
  popularity: numberCell,
  wiki_title: optionalCell,
  wikidata_id: optionalCell,
  osm_id: optionalCell,
});

const routeRowSchema = z.object({
  key: keyCell,
  name: requiredCell,
  name_kana: optionalCell,
  name_en: optionalCell,
  aliases: listCell,
  kind: routeSchema.shape.kind,
  region: routeSchema.shape.region,
  is_numbered: z.stringbool(),
  description_ja: z.string(),
  description_en: z.string(),
});

const siteRowSchema = z.object({
  route_key: keyCell,
  order_no: numberCell.pipe(routeSiteSchema.shape.orderNo),
  label: z.string(),
  label_en: z.string(),
  spot_key: keyCell,
});

function toSpot(row: z.infer<typeof spotRowSchema>): SourcedSpot {
  return {
    id: getSpotId(row.key),
    name: row.name,
    nameKana: row.name_kana,
    nameEn: row.name_en,
    aliases: row.aliases,
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    coordinatePrecision: row.coordinate_precision,
    prefectureCode: row.prefecture_code,
    municipality: row.municipality,
    municipalityEn: row.municipality_en,
    address: row.address,
    popularity: row.popularity,
    wikiTitle: row.wiki_title,
    isArchived: false,
    osmId: row.osm_id,
    wikidataId: row.wikidata_id,
  };
}

function toRoute(row: z.infer<typeof routeRowSchema>, siteRows: z.infer<typeof siteRowSchema>[]): Route {
  const sites = siteRows
    .filter((site) => site.route_key === row.key)
    .map((site) => ({
      spotId: getSpotId(site.spot_key),
      orderNo: site.order_no,
      label: site.label,
      labelEn: site.label_en,
    }));
  return {
    id: getRouteId(row.key),
    name: row.name,
    nameKana: row.name_kana,
    nameEn: row.name_en,
    aliases: row.aliases,
    kind: row.kind,
    region: row.region,
    isNumbered: row.is_numbered,
    descriptionJa: row.description_ja,
    descriptionEn: row.description_en,
    ...deriveRouteSiteFields(sites),
    isArchived: false,
  };
}

function collectUniqueKeys(fileName: string, keys: readonly string[]): Set<string> {
  const uniqueKeys = new Set<string>();
  for (const key of keys) {
    if (uniqueKeys.has(key)) throw new Error(`${fileName} lists "${key}" more than once`);
    uniqueKeys.add(key);
  }
  return uniqueKeys;
}

/** Reads and validates spots.csv, routes.csv and route_sites.csv in `directory`. */
export function readCatalogFiles(directory = CATALOG_DIRECTORY): CatalogFiles {
  const spotRows = readCsvRows(join(directory, 'spots.csv'), spotRowSchema);
  const routeRows = readCsvRows(join(directory, 'routes.csv'), routeRowSchema);
  const siteRows = readCsvRows(join(directory, 'route_sites.csv'), siteRowSchema);

  const spotKeys = collectUniqueKeys(
    'spots.csv',
    spotRows.map((row) => row.key),
  );
  const routeKeys = collectUniqueKeys(
    'routes.csv',
    routeRows.map((row) => row.key),
  );
  collectUniqueKeys(
    'route_sites.csv',
    siteRows.map((row) => `${row.route_key},${row.order_no}`),
  );
  for (const { route_key: routeKey, spot_key: spotKey } of siteRows) {
    if (!routeKeys.has(routeKey))
      throw new Error(`route_sites.csv: route_key "${routeKey}" is not in routes.csv`);
    if (!spotKeys.has(spotKey)) throw new Error(`route_sites.csv: spot_key "${spotKey}" is not in spots.csv`);
  }

  return { spots: spotRows.map(toSpot), routes: routeRows.map((row) => toRoute(row, siteRows)) };
}
