import { routeSchema } from '@meguricho/domain/catalog/route';
import type { CatalogContent } from '@meguricho/domain/catalog/snapshot';
import { spotSchema } from '@meguricho/domain/catalog/spot';

import { changeCursorSchema, type ChangeCursor } from '../firestore/changeCursor';
import type { KeyValueStore } from '../storage/KeyValueStore';
import {
  getUserKey,
  readStoredValue,
  readStoredValuesByPrefix,
  writeStoredValue,
} from '../storage/storedValues';
import type { CatalogCollection } from './catalogQueries';

/** Stores what the bundled catalogue lacks, one key a document. It is account data: kept spots reveal visits. */
export function createCatalogStorage(store: KeyValueStore, uid: string) {
  const getDocumentKey = (collectionName: CatalogCollection, id: string) =>
    getUserKey(uid, `catalog/${collectionName}/${id}`);
  const getCursorKey = (collectionName: CatalogCollection) =>
    getUserKey(uid, `catalog/cursors/${collectionName}`);

  return {
    async readContent(): Promise<CatalogContent> {
      return {
        spots: await readStoredValuesByPrefix(store, getDocumentKey('spots', ''), spotSchema),
        routes: await readStoredValuesByPrefix(store, getDocumentKey('routes', ''), routeSchema),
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
