import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema, type User } from '@meguricho/domain/users/user';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';

import type { AppServices } from '../AppServices';
import { signOutIfDeleted } from '../auth/accountDeletion';
import { NETWORK_TIMEOUT_MS } from '../runWithTimeout';
import { getUserKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

export type ProfileState = { status: 'loading' | 'missing' | 'error' } | { status: 'ready'; profile: User };

/** Reports the stored profile, then each version from the server. Returns a function that unsubscribes. */
export function watchProfile(
  services: AppServices,
  uid: string,
  listener: (state: ProfileState) => void,
): () => void {
  const { firestore, keyValueStore } = services;
  const profileKey = getUserKey(uid, 'profile');
  let status: ProfileState['status'] = 'loading';
  let isSubscribed = true;

  function reportState(state: ProfileState) {
    status = state.status;
    if (isSubscribed) listener(state);
  }

  /** A failure matters only while there is nothing else to show. */
  function reportFailure() {
    if (status === 'loading') reportState({ status: 'error' });
  }

  async function loadStoredProfile() {
    const profile = await readStoredValue(keyValueStore, profileKey, userSchema);
    if (profile && (status === 'loading' || status === 'error')) reportState({ status: 'ready', profile });
  }

  async function handleSnapshot(snapshot: DocumentSnapshot) {
    // Without a connection the SDK reports the document as missing, from its empty cache.
    if (snapshot.metadata.fromCache) return;

    const profile = parseSnapshot(userSchema, snapshot);
    if (profile) {
      reportState({ status: 'ready', profile });
      await writeStoredValue(keyValueStore, profileKey, profile);
    } else if (snapshot.exists()) {
      reportFailure();
    } else {
      const isDeleted = await signOutIfDeleted(services, uid);
      if (!isDeleted && status !== 'ready') reportState({ status: 'missing' });
    }
  }

  loadStoredProfile().catch(reportFailure);
  const timer = setTimeout(reportFailure, NETWORK_TIMEOUT_MS);
  const unsubscribe = onSnapshot(
    doc(firestore, 'users', uid),
    { includeMetadataChanges: true },
    (snapshot) => handleSnapshot(snapshot).catch(reportFailure),
    reportFailure,
  );

  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
