import type { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

/** Every key that holds an account's data starts with this prefix. `v1` is the storage format version. */
export function getUserKeyPrefix(uid: string): string {
  return `v1/users/${uid}/`;
}

export function getUserKey(uid: string, name: string): string {
  return `${getUserKeyPrefix(uid)}${name}`;
}

/** Returns a key for data that belongs to the device, such as preferences and the catalogue. */
export function getDeviceKey(name: string): string {
  return `v1/device/${name}`;
}

/** Returns null when `json` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Output>(schema: z.ZodType<Output>, json: string | null): Output | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Rejects when the store fails, so that a caller cannot mistake a failed read for an absent value. */
export async function readStoredValue<Output>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Output>,
): Promise<Output | null> {
  return parseStoredValue(schema, await store.getItem(key));
}

export function writeStoredValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}

/** Reads every value whose key starts with `keyPrefix`, omitting malformed ones. */
export async function readStoredValuesByPrefix<Output>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Output>,
): Promise<Output[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await store.multiGet(keys) : [];
  return entries.map(([, json]) => parseStoredValue(schema, json)).filter((value) => value !== null);
}
