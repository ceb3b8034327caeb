import { randomUUID } from 'expo-crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { NETWORK_TIMEOUT_MS, runWithTimeout } from '../runWithTimeout';
import { getDeviceKey, listStoredUids, readStoredValue, writeStoredValue } from '../storage/storedValues';

type PushServices = Pick<AppServices, 'firestore' | 'functions' | 'keyValueStore' | 'pushService'>;

export interface PushDevice {
  platform: 'ios' | 'android';
  language: 'en' | 'ja';
}

const INSTALLATION_ID_KEY = getDeviceKey('installationId');

/** One document per account and installation, so that a renewed token replaces the previous one. */
async function getTokenReference({ firestore, keyValueStore }: PushServices, uid: string) {
  let installationId = await readStoredValue(keyValueStore, INSTALLATION_ID_KEY, z.uuid());
  if (installationId === null) {
    installationId = randomUUID();
    await writeStoredValue(keyValueStore, INSTALLATION_ID_KEY, installationId);
  }
  return doc(firestore, 'pushTokens', `${uid}_${installationId}`);
}

/** Rejects when the push provider or the server is unreachable. */
export async function savePushToken(services: PushServices, uid: string, device: PushDevice): Promise<void> {
  if (!services.pushService) return;
  const token = await runWithTimeout(services.pushService.register());
  const reference = await getTokenReference(services, uid);
  await runWithTimeout(setDoc(reference, { userId: uid, token, ...device, updatedAt: serverTimestamp() }));
}

/**
 * For a phone that is signed out, in whatever way: removes the token of each account that has data on it.
 * Rejects when the server is unreachable.
 */
export async function removePushTokens(services: PushServices): Promise<void> {
  const { functions, keyValueStore, pushService } = services;
  if (!pushService) return;
  const installationId = await readStoredValue(keyValueStore, INSTALLATION_ID_KEY, z.uuid());
  if (installationId === null) return;

  const removeToken = httpsCallable(functions, 'removePushToken', { timeout: NETWORK_TIMEOUT_MS });
  for (const uid of await listStoredUids(keyValueStore)) {
    await runWithTimeout(removeToken({ uid, installationId }));
  }
}
