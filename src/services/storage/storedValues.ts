import type { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

/** `v1` is the storage format version. */
const USERS_KEY_PREFIX = 'v1/users/';

/** Every key that holds an account's data starts with this prefix. */
export function getUserKeyPrefix(uid: string): string {
  return `${USERS_KEY_PREFIX}${uid}/`;
}

/** Returns the uid of each account that has data on the device. */
export async function listStoredUids(store: KeyValueStore): Promise<string[]> {
  const userKeys = (await store.getAllKeys()).filter((key) => key.startsWith(USERS_KEY_PREFIX));
  return [...new Set(userKeys.flatMap((key) => key.slice(USERS_KEY_PREFIX.length).split('/', 1)))];
}

export function getUserKey(uid: string, name: string): string {
  return `${getUserKeyPrefix(uid)}${name}`;
}

/** Returns a key for data that belongs to the device, such as preferences. */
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
