import { doc, getDocFromServer, runTransaction, serverTimestamp } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { getUserDirectory } from '../files/filePaths';
import { NETWORK_TIMEOUT_MS, runWithTimeout } from '../runWithTimeout';
import { getDeviceKey, getUserKeyPrefix, listStoredUids } from '../storage/storedValues';
import { signOutAccount } from './account';
import { APPLE_PROVIDER_ID } from './SocialSignIn';

/** Holds the uid of a deleted account until its data is gone from the device. */
const DELETED_UID_KEY = getDeviceKey('deletedUid');

const deletionCheckSchema = z.object({ isDeleted: z.boolean() });

type DeletionServices = Pick<
  AppServices,
  'auth' | 'firestore' | 'functions' | 'keyValueStore' | 'fileStore' | 'socialSignIn'
>;

async function signOutDeletedAccount(services: DeletionServices, uid: string): Promise<void> {
  try {
    await services.keyValueStore.setItem(DELETED_UID_KEY, uid);
  } finally {
    await signOutAccount(services);
  }
}

/** Only an iPhone can ask Apple for the authorization that a revocation needs. */
async function hasRevocableAppleToken({ auth, socialSignIn }: DeletionServices): Promise<boolean> {
  await runWithTimeout(auth.authStateReady());
  const providerIds = auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
  return providerIds.includes(APPLE_PROVIDER_ID) && socialSignIn.providers.includes('apple');
}

/** Rejects without a connection. Resolves without deleting when the user closes Apple's screen. */
export async function deleteAccount(services: DeletionServices, uid: string): Promise<void> {
  // The revocation needs the session, which the deletion ends.
  if (await hasRevocableAppleToken(services)) {
    const isConfirmed = await services.socialSignIn.revokeAppleToken(services.auth);
    if (!isConfirmed) return;
  }

  // A transaction is used because `setDoc` would commit later, unannounced.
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

/** Resolves to false when the server is unreachable, because the data may be the only copy. */
async function isDeletedOnServer({ functions }: DeletionServices, uid: string): Promise<boolean> {
  const checkDeletion = httpsCallable(functions, 'checkAccountDeletion', { timeout: NETWORK_TIMEOUT_MS });
  try {
    const { data } = await runWithTimeout(checkDeletion({ uid }));
    return deletionCheckSchema.parse(data).isDeleted;
  } catch {
    return false;
  }
}

/** The values go last: they are how the next run finds an account whose clearing was interrupted. */
async function clearAccountData({ keyValueStore, fileStore }: DeletionServices, uid: string): Promise<void> {
  await fileStore.removeDirectory(getUserDirectory(uid));
  await fileStore.clearCache();
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(uid))));
}

/**
 * Removes the values and files of the account that was signed out as deleted, and returns whether there was one.
 * Call it after sign-out, when nothing writes to them any more.
 */
export async function clearDeletedAccount(services: DeletionServices): Promise<boolean> {
  const uid = await services.keyValueStore.getItem(DELETED_UID_KEY);
  if (uid === null) return false;

  await clearAccountData(services, uid);
  await services.keyValueStore.removeItem(DELETED_UID_KEY);
  return true;
}

/**
 * Clears the accounts that were deleted while this phone was offline or signed out, and returns whether there were
 * any. Firebase Auth ends such a session exactly as it does after a password change, so the server is asked.
 */
export async function clearRemotelyDeletedAccounts(services: DeletionServices): Promise<boolean> {
  let hasCleared = false;
  for (const uid of await listStoredUids(services.keyValueStore)) {
    if (!(await isDeletedOnServer(services, uid))) continue;
    await clearAccountData(services, uid);
    hasCleared = true;
  }
  return hasCleared;
}
