import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../firebase';

/**
 * Runs `operation` in a transaction, or resolves to null when one of `userIds` has requested deletion.
 * Use it for a write that stores a uid, so that a late event cannot restore a deleted account's data.
 */
export function runAccountTransaction<Result>(
  userIds: readonly string[],
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result | null> {
  const requestRefs = userIds.map((userId) => firestore.collection('deletionRequests').doc(userId));

  return firestore.runTransaction(async (transaction) => {
    const requests = await transaction.getAll(...requestRefs);
    return requests.some((request) => request.exists) ? null : operation(transaction);
  });
}
