import { onAuthStateChanged, signOut } from 'firebase/auth';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { getDeviceKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

const ACCOUNT_KEY = getDeviceKey('account');

const accountSchema = z.object({ uid: z.string().min(1), email: z.string().nullable() });
export type Account = z.infer<typeof accountSchema>;

type AccountServices = Pick<AppServices, 'auth' | 'keyValueStore'>;

/**
 * Reports the signed-in account, or null. Returns a function that unsubscribes.
 *
 * At launch Firebase Auth reloads the user before it reports one, which takes up to 60 s on a connection that
 * drops packets. The last account is therefore stored and reported first, so the journal opens at once.
 */
export function watchAccount(
  { auth, keyValueStore }: AccountServices,
  listener: (account: Account | null) => void,
): () => void {
  let isStoredAccountCurrent = true;

  // Firebase Auth reports the account in any case, so a storage failure only delays the launch.
  const ignoreStorageError = () => {};

  readStoredValue(keyValueStore, ACCOUNT_KEY, accountSchema).then((account) => {
    if (account && isStoredAccountCurrent) listener(account);
  }, ignoreStorageError);

  const unsubscribe = onAuthStateChanged(auth, (user) => {
    isStoredAccountCurrent = false;
    const account = user && { uid: user.uid, email: user.email };
    listener(account);
    const write = account
      ? writeStoredValue(keyValueStore, ACCOUNT_KEY, account)
      : keyValueStore.removeItem(ACCOUNT_KEY);
    write.catch(ignoreStorageError);
  });

  return () => {
    isStoredAccountCurrent = false;
    unsubscribe();
  };
}

/** Keeps the account's data on the device, so that its pending visits sync at its next sign-in. */
export function signOutAccount({ auth }: Pick<AppServices, 'auth'>): Promise<void> {
  return signOut(auth);
}
