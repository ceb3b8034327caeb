import { createCatalog } from '@meguricho/domain/catalog/catalog';
import { findNearbySpots } from '@meguricho/domain/catalog/nearbySpots';
import { getQuerySearchTokens } from '@meguricho/domain/search/searchTokens';
import { searchSpots } from '@meguricho/domain/search/spotSearch';
import { FieldValue } from 'firebase-admin/firestore';

import { writeImportedSpots } from '../../catalog/lib/osm/importedSpots';
import { publishCatalog } from '../../catalog/lib/publishCatalog';
import { fetchChangePage } from '../../src/services/catalog/catalogQueries';
import { createCatalogStore } from '../../src/services/catalog/catalogStore';
import { fetchNearbySpots, fetchSpotsByTokens } from '../../src/services/catalog/serverSpotSearch';
import { buildRoute } from '../support/builders';
import { buildSourcedSpot, createCatalogProject } from '../support/catalogProject';
import { getSpot } from '../support/catalogSpots';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const zentsuji = buildSourcedSpot(getSpot('kagawa-zentsu-ji'));
const route = buildRoute([zentsuji.id]);

async function createDevice() {
  const { adminFirestore, firestore } = createCatalogProject();
  await publishCatalog(adminFirestore, { spots: [zentsuji], routes: [route] });
  const keyValueStore = createMemoryKeyValueStore();
  const createStore = (uid = 'user') => createCatalogStore({ firestore, keyValueStore }, uid);

  return {
    adminFirestore,
    firestore,
    keyValueStore,
    store: createStore(),
    /** Stands for a console edit and its trigger. */
    editDocument: (path: string, fields: object) =>
      adminFirestore.doc(path).update({ ...fields, updatedAt: FieldValue.serverTimestamp() }),
    /** Returns the catalogue of a launch that reads nothing from the server. */
    async relaunchOffline(uid?: string) {
      const store = createStore(uid);
      await store.restore();
      return store.state.getState().catalog;
    },
  };
}

describe('catalogue changes', () => {
  it('are empty at a first launch, because the app bundles the first publication', async () => {
    const { firestore } = await createDevice();

    expect((await fetchChangePage(firestore, 'spots', null)).documents).toEqual([]);
    expect((await fetchChangePage(firestore, 'routes', null)).documents).toEqual([]);
  });

  it('reach the device and are searchable after an offline launch', async () => {
    const { store, editDocument, relaunchOffline } = await createDevice();
    await editDocument(`spots/${zentsuji.id}`, { aliases: ['屏風浦'] });

    await store.syncChanges();

    expect(searchSpots(await relaunchOffline(), '屏風浦')[0]?.spot.id).toBe(zentsuji.id);
  });

  it('include routes', async () => {
    const { store, editDocument } = await createDevice();
    await editDocument(`routes/${route.id}`, { name: '讃岐七福神' });

    await store.syncChanges();

    expect(store.state.getState().catalog.getRoute(route.id)?.name).toBe('讃岐七福神');
  });

  it('are not downloaded twice', async () => {
    const { store, editDocument } = await createDevice();
    await editDocument(`spots/${zentsuji.id}`, { name: '誕生院' });
    await store.syncChanges();
    const { catalog } = store.state.getState();

    await store.syncChanges();

    expect(store.state.getState().catalog).toBe(catalog);
  });

  it('arrive whole when more than a page of them share one updatedAt', async () => {
    const { adminFirestore, store } = await createDevice();
    const spots = Array.from({ length: 250 }, () => buildSourcedSpot());
    await publishCatalog(adminFirestore, { spots, routes: [] });

    await store.syncChanges();

    expect(spots.filter(({ id }) => !store.state.getState().catalog.getSpot(id))).toEqual([]);
  });

  it('leave the bundled copy in place of a malformed spot', async () => {
    const { store, editDocument } = await createDevice();
    await editDocument(`spots/${zentsuji.id}`, { lat: '34.2' });

    await store.syncChanges();

    expect(store.state.getState().catalog.getSpot(zentsuji.id)?.lat).toBe(zentsuji.lat);
  });

  it('are downloaded again after storage failed', async () => {
    const { store, keyValueStore, editDocument, relaunchOffline } = await createDevice();
    await editDocument(`spots/${zentsuji.id}`, { name: '誕生院' });
    keyValueStore.faults.failsWrites = true;
    await expect(store.syncChanges()).rejects.toThrow();
    keyValueStore.faults.failsWrites = false;

    await store.syncChanges();

    expect((await relaunchOffline()).getSpot(zentsuji.id)?.name).toBe('誕生院');
  });
});

describe('a kept spot', () => {
  const spot = buildSourcedSpot({ name: '若宮神社' });

  it('is downloaded by id and survives an offline launch', async () => {
    const { adminFirestore, store, relaunchOffline } = await createDevice();
    await writeImportedSpots(adminFirestore, [spot]);

    await store.loadSpots([spot.id]);

    expect((await relaunchOffline()).getSpot(spot.id)?.name).toBe('若宮神社');
  });

  it('known fault 23: is not shown to the next account', async () => {
    const { store, relaunchOffline } = await createDevice();

    await store.persistSpot(spot);

    expect((await relaunchOffline('another-user')).getSpot(spot.id)).toBeUndefined();
  });
});

describe('among 900 imported shrines of one name, 300 m apart', () => {
  const origin = { lat: 35.0402, lng: 135.0501 };
  const spots = Array.from({ length: 900 }, (_, index) =>
    buildSourcedSpot({
      name: '八幡神社',
      lat: 35 + Math.floor(index / 30) * 0.0027,
      lng: 135 + (index % 30) * 0.0033,
    }),
  );
  const nearestIds = findNearbySpots(spots, origin)
    .spots.slice(0, 5)
    .map(({ spot }) => spot.id);

  async function importSpots() {
    const { adminFirestore, firestore } = createCatalogProject();
    await writeImportedSpots(adminFirestore, spots);
    return firestore;
  }

  it('search reads few of them and lists the nearest first', async () => {
    const serverSpots = await fetchSpotsByTokens(
      await importSpots(),
      getQuerySearchTokens('八幡神社'),
      origin,
    );

    const results = searchSpots(createCatalog([], []), '八幡神社', { origin, serverSpots });

    expect(serverSpots.length).toBeLessThan(spots.length / 3);
    expect(results.slice(0, 5).map(({ spot }) => spot.id)).toEqual(nearestIds);
  });

  it('Nearby reads few of them and lists the nearest first', async () => {
    const serverSpots = await fetchNearbySpots(await importSpots(), origin);

    const rows = findNearbySpots(serverSpots, origin).spots;

    expect(serverSpots.length).toBeLessThan(spots.length / 3);
    expect(rows.slice(0, 5).map(({ spot }) => spot.id)).toEqual(nearestIds);
  });
});
