import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** The writes that must be committed together. */
export type WriteGroup = (batch: WriteBatch) => void;

/** Commits `groupsPerBatch` groups at a time, in order. */
export async function writeInBatches(
  firestore: Firestore,
  groups: readonly WriteGroup[],
  groupsPerBatch: number,
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  for (let offset = 0; offset < groups.length; offset += groupsPerBatch) {
    const batch = firestore.batch();
    const batchGroups = groups.slice(offset, offset + groupsPerBatch);
    for (const addWrites of batchGroups) addWrites(batch);
    await batch.commit();
    onProgress?.(offset + batchGroups.length);
  }
}
