import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../firebase';

const BATCH_SIZE = 300;

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    const batch = firestore.batch();
    for (const document of docs) batch.delete(document.ref);
    if (docs.length > 0) await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === BATCH_SIZE);
}
