import { getDocsFromServer, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';

import { runWithTimeout } from '../runWithTimeout';

/** Rejects without a connection, where `getDocs` would answer from the empty cache. */
export async function fetchDocuments(source: Query, timeoutMs?: number): Promise<QueryDocumentSnapshot[]> {
  const snapshot = await runWithTimeout(getDocsFromServer(source), timeoutMs);
  return snapshot.docs;
}
