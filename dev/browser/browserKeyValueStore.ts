import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

const database = createStore('meguricho-values', 'values');

/** AsyncStorage uses localStorage in a browser, and its 5 MB cannot hold a large journal. */
export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], database);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      database,
    ),
  multiRemove: (removedKeys) => delMany([...removedKeys], database),
};
