import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { firestore } from '../firebase';

type WriteTime = 'createTime' | 'updateTime';

/**
 * Deletes the results of `query` whose `writeTime` precedes the write of `cause`, which supersedes them.
 * A late event for `cause` therefore spares the documents that were written after it.
 */
export async function deleteOlderDocuments(
  query: Query,
  { updateTime: causeTime }: DocumentSnapshot,
  writeTime: WriteTime,
): Promise<void> {
  if (!causeTime) return;

  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query.select());
    for (const document of docs) {
      if (document[writeTime] < causeTime) transaction.delete(document.ref);
    }
  });
}
