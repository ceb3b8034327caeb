import { doc, getDocFromServer, runTransaction, serverTimestamp } from 'firebase/firestore';

import type { AppServices } from '../AppServices';
import { getUserDirectory } from '../files/filePaths';
import { runWithTimeout } from '../runWithTimeout';
import { getDeviceKey, getUserKeyPrefix } from '../storage/storedValues';
import { signOutAccount } from './account';

/** Holds the uid of a deleted account until its data is gone from the device. */
const DELETED_UID_KEY = getDeviceKey('deletedUid');

type DeletionServices = Pick<AppServices, 'auth' | 'firestore' | 'keyValueStore' | 'fileStore'>;

async function signOutDeletedAccount(services: DeletionServices, uid: string): Promise<void> {
  try {
    await services.keyValueStore.setItem(DELETED_UID_KEY, uid);
  } finally {
    await signOutAccount(services);
  }
}

/** Rejects without a connection. A transaction is used because `setDoc` would commit later, unannounced. */
export async function deleteAccount(services: DeletionServices, uid: string): Promise<void> {
  const reference = doc(services.firestore, 'deletionRequests', uid);
  await runWithTimeout(
    runTransaction(services.firestore, async (transaction) => {
      if ((await transaction.get(reference)).exists()) return;
      transaction.set(reference, { userId: uid, requestedAt: serverTimestamp(), status: 'pending' });
    }),
  );
  await signOutDeletedAccount(services, uid);
}

/** Signs out when the account's deletion was requested, for example on another phone. Returns whether it was. */
export async function signOutIfDeleted(services: DeletionServices, uid: string): Promise<boolean> {
  const request = await runWithTimeout(getDocFromServer(doc(services.firestore, 'deletionRequests', uid)));
  if (request.exists()) await signOutDeletedAccount(services, uid);
  return request.exists();
}

/**
 * Removes a deleted account's values and files, and returns whether there was such an account.
 * Call it after sign-out, when nothing writes to them any more.
 */
export async function clearDeletedAccount({ keyValueStore, fileStore }: DeletionServices): Promise<boolean> {
  const uid = await keyValueStore.getItem(DELETED_UID_KEY);
  if (uid === null) return false;

  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(uid))));
  await fileStore.removeDirectory(getUserDirectory(uid));
  await fileStore.removeTemporaryFiles();
  await keyValueStore.removeItem(DELETED_UID_KEY);
  return true;
}
