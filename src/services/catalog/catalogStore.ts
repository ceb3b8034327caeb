import { createCatalog, type Catalog } from '@meguricho/domain/catalog/catalog';
import { routeSchema } from '@meguricho/domain/catalog/route';
import type { CatalogContent } from '@meguricho/domain/catalog/snapshot';
import { spotSchema, type Spot } from '@meguricho/domain/catalog/spot';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../AppServices';
import { loadBundledCatalog } from './bundledCatalog';
import { fetchChangePage, fetchSpotsByIds, type CatalogCollection } from './catalogQueries';
import { createCatalogStorage } from './catalogStorage';

export interface CatalogState {
  catalog: Catalog;
  /** False until the stored changes and kept spots have been read. */
  isRestored: boolean;
}

export type CatalogStore = ReturnType<typeof createCatalogStore>;

/** The catalogue on this device: the bundled snapshot, overlaid with later changes and the spots that the user keeps. */
export function createCatalogStore(
  { firestore, keyValueStore }: Pick<AppServices, 'firestore' | 'keyValueStore'>,
  uid: string,
) {
  const storage = createCatalogStorage(keyValueStore, uid);
  const bundledCatalog = loadBundledCatalog();
  const spotsById = new Map(bundledCatalog.spots.map((spot) => [spot.id, spot]));
  const routesById = new Map(bundledCatalog.routes.map((route) => [route.id, route]));
  const state = createStore<CatalogState>(() => ({ catalog: bundledCatalog, isRestored: false }));
  let restoration: Promise<void> | undefined;

  function applyContent({ spots, routes }: CatalogContent): void {
    if (spots.length + routes.length === 0) return;
    for (const spot of spots) spotsById.set(spot.id, spot);
    for (const route of routes) routesById.set(route.id, route);
    state.setState({ catalog: createCatalog([...spotsById.values()], [...routesById.values()]) });
  }

  async function saveContent(content: CatalogContent): Promise<void> {
    if (content.spots.length + content.routes.length === 0) return;
    await storage.writeContent(content);
    applyContent(content);
  }

  /** Reads the stored content once. If storage fails, the bundled catalogue stands in and the next call tries again. */
  function restore(): Promise<void> {
    restoration ??= storage
      .readContent()
      .then(applyContent, () => {
        restoration = undefined;
      })
      .finally(() => state.setState({ isRestored: true }));
    return restoration;
  }

  async function syncCollection(collectionName: CatalogCollection): Promise<void> {
    const page = await fetchChangePage(firestore, collectionName, await storage.readCursor(collectionName));
    if (!page.cursor) return;

    await saveContent({
      spots: collectionName === 'spots' ? parseSnapshots(spotSchema, page.documents) : [],
      routes: collectionName === 'routes' ? parseSnapshots(routeSchema, page.documents) : [],
    });
    await storage.writeCursor(collectionName, page.cursor);
    if (page.hasMore) await syncCollection(collectionName);
  }

  /** Downloads the operator's changes. Costs two document reads when there are none. */
  async function syncChanges(): Promise<void> {
    await restore();
    await syncCollection('spots');
    await syncCollection('routes');
  }

  /** Stores `spot` for offline use, unless the device already has a copy. */
  async function persistSpot(spot: Spot): Promise<void> {
    await restore();
    if (!spotsById.has(spot.id)) await saveContent({ spots: [spot], routes: [] });
  }

  /** Downloads and keeps those of `spotIds` that are not on the device. */
  async function loadSpots(spotIds: readonly string[]): Promise<void> {
    await restore();
    const spots = await fetchSpotsByIds(
      firestore,
      spotIds.filter((spotId) => !spotsById.has(spotId)),
    );
    await saveContent({ spots: [...spots.values()], routes: [] });
  }

  /** Reads a spot from the server, and updates the device's copy if it has one. Null when the spot does not exist. */
  async function refreshSpot(spotId: string): Promise<Spot | null> {
    const spot = (await fetchSpotsByIds(firestore, [spotId])).get(spotId);
    if (!spot) return null;

    const storedSpot = spotsById.get(spotId);
    if (storedSpot && !isEqual(storedSpot, spot)) await saveContent({ spots: [spot], routes: [] });
    return spot;
  }

  return { state, restore, syncChanges, persistSpot, loadSpots, refreshSpot };
}
