import { routeSchema } from '@meguricho/domain/catalog/route';
import type { CatalogContent } from '@meguricho/domain/catalog/snapshot';
import { spotSchema } from '@meguricho/domain/catalog/spot';
import type { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey, parseStoredValue, readStoredValue, writeStoredValue } from '../storage/storedValues';
import { changeCursorSchema, type CatalogCollection, type ChangeCursor } from './catalogQueries';

/** Stores what the bundled catalogue lacks, one key a document. It is account data: kept spots reveal visits. */
export function createCatalogStorage(store: KeyValueStore, uid: string) {
  const getDocumentKey = (collectionName: CatalogCollection, id: string) =>
    getUserKey(uid, `catalog/${collectionName}/${id}`);
  const getCursorKey = (collectionName: CatalogCollection) =>
    getUserKey(uid, `catalog/cursors/${collectionName}`);

  async function readDocuments<Output>(
    allKeys: readonly string[],
    collectionName: CatalogCollection,
    schema: z.ZodType<Output>,
  ): Promise<Output[]> {
    const keyPrefix = getDocumentKey(collectionName, '');
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const entries = keys.length > 0 ? await store.multiGet(keys) : [];
    return entries.map(([, json]) => parseStoredValue(schema, json)).filter((document) => document !== null);
  }

  return {
    async readContent(): Promise<CatalogContent> {
      const allKeys = await store.getAllKeys();
      return {
        spots: await readDocuments(allKeys, 'spots', spotSchema),
        routes: await readDocuments(allKeys, 'routes', routeSchema),
      };
    },

    async writeContent({ spots, routes }: CatalogContent): Promise<void> {
      await store.multiSet([
        ...spots.map((spot): [string, string] => [getDocumentKey('spots', spot.id), JSON.stringify(spot)]),
        ...routes.map((route): [string, string] => [
          getDocumentKey('routes', route.id),
          JSON.stringify(route),
        ]),
      ]);
    },

    readCursor(collectionName: CatalogCollection): Promise<ChangeCursor | null> {
      return readStoredValue(store, getCursorKey(collectionName), changeCursorSchema);
    },

    writeCursor(collectionName: CatalogCollection, cursor: ChangeCursor): Promise<void> {
      return writeStoredValue(store, getCursorKey(collectionName), cursor);
    },
  };
}
