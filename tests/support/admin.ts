import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { registerCleanup } from './cleanup';
import { TARGET_SUITE } from './targetSuite';

const OWNER_CREDENTIALS = { mockUserToken: 'owner' };

const { projectId, ports } = TARGET_SUITE;
const app = initializeApp({ projectId }, 'admin');
registerCleanup(() => deleteApp(app), 'file');

/** Bypasses the security rules. It is the client SDK because firebase-admin does not load on the phone presets. */
export const adminFirestore = getFirestore(app);
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, ports.firestore, OWNER_CREDENTIALS);

// Reads use REST: the emulator can corrupt a Listen stream while a trigger rewrites the polled document.
const restFirestore = lite.getFirestore(app);
lite.connectFirestoreEmulator(restFirestore, LOOPBACK_HOST, ports.firestore, OWNER_CREDENTIALS);

export async function readDocument(path: string): Promise<lite.DocumentData | undefined> {
  return (await lite.getDoc(lite.doc(restFirestore, path))).data();
}

/** Returns the documents of a collection whose `userId` is `uid`, each with its `id`. */
export async function readUserDocuments(collectionName: string, uid: string): Promise<lite.DocumentData[]> {
  const snapshot = await lite.getDocs(
    lite.query(lite.collection(restFirestore, collectionName), lite.where('userId', '==', uid)),
  );
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
}
