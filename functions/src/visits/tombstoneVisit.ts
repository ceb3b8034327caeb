import { FieldValue } from 'firebase-admin/firestore';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { firestore } from '../firebase';

/** Records a deletion for the owner's other phones. From then on the rules refuse to create `visitId`. */
export async function tombstoneVisit(userId: string, visitId: string): Promise<void> {
  const tombstoneRef = firestore.collection('visitTombstones').doc(visitId);

  await runAccountTransaction([userId], async (transaction) => {
    if ((await transaction.get(tombstoneRef)).exists) return;

    transaction.create(tombstoneRef, { userId, deletedAt: FieldValue.serverTimestamp() });
    // A delayed create can commit between the deletion and this transaction.
    transaction.delete(firestore.collection('visits').doc(visitId));
  });
}
