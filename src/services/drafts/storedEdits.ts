import { visitEditSchema, type VisitEdit } from '@meguricho/domain/visits/visitEdit';
import { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

// The form can hold a note that is too long to save.
const unsavedEditSchema = visitEditSchema.extend({
  fields: visitEditSchema.shape.fields.extend({ note: z.string().optional() }),
});

function getEditKey(uid: string, visitId: string): string {
  return getUserKey(uid, `unsavedEdits/${visitId}`);
}

/** Returns the key of each stored edit, with the id of its visit. */
export async function listUnsavedEditKeys(store: KeyValueStore, uid: string) {
  const keyPrefix = getEditKey(uid, '');
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return keys.map((key) => ({ key, visitId: key.slice(keyPrefix.length) }));
}

export function readUnsavedEdit(
  store: KeyValueStore,
  uid: string,
  visitId: string,
): Promise<VisitEdit | null> {
  return readStoredValue(store, getEditKey(uid, visitId), unsavedEditSchema);
}

/** A null `edit` removes the stored one. */
export function writeUnsavedEdit(
  store: KeyValueStore,
  uid: string,
  visitId: string,
  edit: VisitEdit | null,
): Promise<void> {
  const key = getEditKey(uid, visitId);
  return edit ? writeStoredValue(store, key, edit) : store.removeItem(key);
}
