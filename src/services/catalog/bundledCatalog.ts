import { createCatalog, type Catalog } from '@meguricho/domain/catalog/catalog';
import { decodeCatalogSnapshot, type CatalogSnapshot } from '@meguricho/domain/catalog/snapshot';

import snapshotJson from './catalog.generated.json';

let bundledCatalog: Catalog | undefined;

/** Returns the catalogue that ships with the app. `npm run catalog:build` generates and validates its file. */
export function loadBundledCatalog(): Catalog {
  if (!bundledCatalog) {
    // TypeScript infers arrays, not tuples, from a JSON file.
    const { spots, routes } = decodeCatalogSnapshot(snapshotJson as unknown as CatalogSnapshot);
    bundledCatalog = createCatalog(spots, routes);
  }
  return bundledCatalog;
}
