import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** Set a flag to make those calls reject, as on a full or damaged disk. Removal always succeeds. */
  faults: { failsReads: boolean; failsWrites: boolean };
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const values = new Map<string, string>();
  const faults = { failsReads: false, failsWrites: false };

  function getReadableValues(): Map<string, string> {
    if (faults.failsReads) throw new Error('failsReads is set');
    return values;
  }

  async function multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    if (faults.failsWrites) throw new Error('failsWrites is set');
    for (const [key, value] of entries) values.set(key, value);
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) values.delete(key);
  }

  return {
    values,
    faults,
    getItem: async (key) => getReadableValues().get(key) ?? null,
    getAllKeys: async () => [...getReadableValues().keys()],
    multiGet: async (keys) => keys.map((key) => [key, getReadableValues().get(key) ?? null]),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    removeItem: (key) => multiRemove([key]),
    multiRemove,
  };
}
