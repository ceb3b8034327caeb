import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { getDistanceMeters } from '@meguricho/domain/geography/coordinates';
import { normalizeSearchText } from '@meguricho/domain/search/normalize';

import type { SourcedSpot } from '../readCatalogFiles';

/** Neighbouring hamlets often have shrines of one name; a castle's grounds can be a kilometre wide. */
const SAME_SITE_METERS: Record<SpotCategory, number> = { shrine: 200, temple: 400, castle: 1000 };
/** A name with a record of its own is distinctive enough to match across large grounds or a rough pin. */
const SAME_KNOWN_SITE_METERS = 1000;

const BUILDING_SUFFIX =
  /(?:(?:模擬|復興|[大小])?天守[閣台]?|本丸|[二三]丸|御殿|[本金]堂|[本拝社]殿|山門|境内|公園|[跡址趾]地?)+$/;
const TITLE_PREFIX =
  /^(?:国?(?:指定)?史跡|.{1,4}宗(?:.{1,4}派)?)?(?:[総大]本山)?(?:.{1,4}山(?=.{2,}[寺院]$))?/;

/** Returns a normalised name without its titles and building: 大阪城天守閣 gives 大阪城, and 金龍山浅草寺 gives 浅草寺. */
export function getBaseName(name: string): string {
  return normalizeSearchText(name).replace(BUILDING_SUFFIX, '').replace(TITLE_PREFIX, '');
}

function listIdentifiers({ id, osmId, wikidataId }: SourcedSpot): string[] {
  return [id, osmId, wikidataId].filter((identifier) => identifier !== null);
}

function listNameKeys({ category, name, nameKana, nameEn, aliases }: SourcedSpot): string[] {
  const baseNames = [name, nameKana ?? '', nameEn ?? '', ...aliases].map(getBaseName);
  return [...new Set(baseNames)].filter(Boolean).map((baseName) => `${category}:${baseName}`);
}

function isSameSite(existing: SourcedSpot, spot: SourcedSpot): boolean {
  const isKnown = existing.popularity > 1 || existing.coordinatePrecision === 'area';
  const limitMeters = isKnown ? SAME_KNOWN_SITE_METERS : SAME_SITE_METERS[spot.category];
  return Math.abs(existing.lat - spot.lat) < 0.01 && getDistanceMeters(existing, spot) <= limitMeters;
}

/** Finds duplicates by identifier, or by name and distance together: distinct spots can share a coordinate. */
export function createDuplicateIndex() {
  const spotsByIdentifier = new Map<string, SourcedSpot>();
  const spotsByName = new Map<string, SourcedSpot[]>();

  return {
    addSpot(spot: SourcedSpot): void {
      for (const identifier of listIdentifiers(spot)) spotsByIdentifier.set(identifier, spot);
      for (const key of listNameKeys(spot)) {
        const namesakes = spotsByName.get(key) ?? [];
        namesakes.push(spot);
        spotsByName.set(key, namesakes);
      }
    },

    findDuplicate(spot: SourcedSpot): SourcedSpot | undefined {
      return (
        listIdentifiers(spot)
          .map((identifier) => spotsByIdentifier.get(identifier))
          .find(Boolean) ??
        listNameKeys(spot)
          .flatMap((key) => spotsByName.get(key) ?? [])
          .find((existing) => isSameSite(existing, spot))
      );
    },
  };
}
