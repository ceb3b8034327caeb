import { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

const KEY_NAME = 'lastStampBookId';

export function readLastStampBookId(store: KeyValueStore, uid: string): Promise<string | null> {
  return readStoredValue(store, getUserKey(uid, KEY_NAME), z.string());
}

export function writeLastStampBookId(store: KeyValueStore, uid: string, stampBookId: string): Promise<void> {
  return writeStoredValue(store, getUserKey(uid, KEY_NAME), stampBookId);
}
