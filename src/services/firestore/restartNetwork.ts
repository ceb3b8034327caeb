import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * On a phone the SDK does not learn that the connection is back, and fails every read until its backoff of up to
 * 60 s ends. Both calls are queued at once, so that no read runs between them.
 */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
