import {
  runTransaction,
  serverTimestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import { runWithTimeout } from '../runWithTimeout';

/** The default of 5 attempts takes over 7 s to fail while offline, which delays the rollback on screen. */
const MAX_ATTEMPT_COUNT = 2;

/**
 * Creates or deletes a document, and does nothing when it is already in that state.
 * Unlike `setDoc`, a transaction is not queued while offline, so a reported failure does not commit on reconnect.
 */
export function setDocumentPresence(
  reference: DocumentReference,
  isPresent: boolean,
  fields: DocumentData,
): Promise<void> {
  return runWithTimeout(
    runTransaction(
      reference.firestore,
      async (transaction) => {
        const snapshot = await transaction.get(reference);
        if (snapshot.exists() === isPresent) return;
        if (isPresent) transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
        else transaction.delete(reference);
      },
      { maxAttempts: MAX_ATTEMPT_COUNT },
    ),
  );
}
