import { randomUUID } from 'expo-crypto';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { runWithTimeout } from '../runWithTimeout';
import { getDeviceKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

type PushServices = Pick<AppServices, 'firestore' | 'keyValueStore' | 'pushService'>;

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

export async function removePushToken(services: PushServices, uid: string): Promise<void> {
  if (!services.pushService) return;
  await runWithTimeout(deleteDoc(await getTokenReference(services, uid)));
}
