import { visitDraftSchema, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

// One malformed draft must not discard the others.
const storedDraftsSchema = z.array(visitDraftSchema.nullable().catch(null));

export function getDraftsKey(uid: string): string {
  return getUserKey(uid, 'drafts');
}

export async function readDrafts(store: KeyValueStore, uid: string): Promise<VisitDraft[]> {
  const drafts = await readStoredValue(store, getDraftsKey(uid), storedDraftsSchema);
  return drafts?.filter((draft) => draft !== null) ?? [];
}

export function writeDrafts(store: KeyValueStore, uid: string, drafts: readonly VisitDraft[]): Promise<void> {
  return writeStoredValue(store, getDraftsKey(uid), drafts);
}
