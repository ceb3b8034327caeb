import { GrpcStatus, type DocumentReference, type Query } from 'firebase-admin/firestore';

import { firestore } from '../firebase';
import { hasErrorCode } from '../hasErrorCode';

/** Stores the number of results of `query` in `field` of `target`. Does nothing when `target` is deleted. */
export async function updateCount(target: DocumentReference, field: string, query: Query): Promise<void> {
  try {
    // Reading `target` would lock it, and concurrent recounts would then abort each other.
    await firestore.runTransaction(async (transaction) => {
      const { count } = (await transaction.get(query.count())).data();
      transaction.update(target, { [field]: count });
    });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}
