import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
  Timestamp,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

import { EMULATOR_SUITES, LOOPBACK_HOST } from '../../../dev/emulators/emulatorSuites';
import type { Plan } from '../../support/testUsers';

const DAY_MS = 86_400_000;

let environment: RulesTestEnvironment;
let serverFirestore: Firestore;

// A project of its own fires no trigger and shares no document with another test file.
beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(`${__dirname}/../../../firestore.rules`, 'utf8') },
  });
  serverFirestore = getFirestore(initializeApp({ projectId: environment.projectId }, 'server'));
  connectFirestoreEmulator(serverFirestore, LOOPBACK_HOST, EMULATOR_SUITES.test.ports.firestore, {
    mockUserToken: 'owner',
  });
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(serverFirestore.app)]));

/** Writes a document as the server does, bypassing the rules. */
export function seedDocument(path: string, data: DocumentData): Promise<void> {
  return setDoc(doc(serverFirestore, path), data, { merge: true });
}

/** Passing null gives a signed-out client. */
export function createClient(uid: string | null) {
  const context = uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext();
  const firestore = context.firestore();
  return {
    get: (path: string) => firestore.doc(path).get({ source: 'server' }),
    set: (path: string, data: DocumentData) => setDoc(doc(firestore, path), data),
    update: (path: string, data: DocumentData) => firestore.doc(path).update(data),
    delete: (path: string) => firestore.doc(path).delete(),
    list: (collection: string, filters: DocumentData = {}) =>
      Object.entries(filters)
        .reduce(
          (query, [field, value]) => query.where(field, '==', value),
          firestore.collection(collection).limit(20),
        )
        .get({ source: 'server' }),
  };
}

export type RulesClient = ReturnType<typeof createClient>;
export type RulesUser = RulesClient & { uid: string };

export function createUserWithoutProfile(): RulesUser {
  const uid = randomUUID();
  return { uid, ...createClient(uid) };
}

export async function createUser(plan: Plan = 'free'): Promise<RulesUser> {
  const user = createUserWithoutProfile();
  const premiumUntil = Timestamp.fromMillis(Date.now() + (plan === 'premium' ? DAY_MS : -DAY_MS));
  await seedDocument(`users/${user.uid}`, {
    authSubject: user.uid,
    displayName: 'Aoi',
    avatarUrl: null,
    avatarMediaId: null,
    ...(plan !== 'free' && { isPremium: true, premiumUntil }),
  });
  return user;
}

export function seedDeletionRequest({ uid }: RulesUser): Promise<void> {
  return seedDocument(`deletionRequests/${uid}`, { userId: uid, status: 'pending' });
}
