import { getCountFromServer, type Query } from 'firebase/firestore';

import { runWithTimeout } from '../runWithTimeout';

/** Costs one read for every 1,000 documents. */
export async function countDocuments(source: Query): Promise<number> {
  const snapshot = await runWithTimeout(getCountFromServer(source));
  return snapshot.data().count;
}
