import { randomUUID } from 'node:crypto';

import type { Spot } from '@meguricho/domain/catalog/spot';
import * as admin from 'firebase-admin/app';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { SourcedSpot } from '../../catalog/lib/readCatalogFiles';
import { EMULATOR_SUITES, LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { buildSpot } from './builders';
import { registerCleanup } from './cleanup';

export function buildSourcedSpot(overrides: Partial<Spot> = {}): SourcedSpot {
  return { ...buildSpot(overrides), osmId: null, wikidataId: null };
}

/** Returns an empty project, in which no trigger fires, as the operator and as a signed-in user see it. */
export function createCatalogProject() {
  const projectId = `demo-catalog-${randomUUID().slice(0, 8)}`;
  const adminFirestore = getAdminFirestore(admin.initializeApp({ projectId }, projectId));
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_SUITES.test.ports.firestore, {
    mockUserToken: { sub: 'user' },
  });
  registerCleanup(() => Promise.all([adminFirestore.terminate(), deleteApp(app)]));
  return { adminFirestore, firestore };
}
