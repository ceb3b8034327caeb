import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  where,
} from 'firebase/firestore';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { registerCleanup } from './cleanup';
import { TARGET_SUITE } from './targetSuite';

const { projectId, ports } = TARGET_SUITE;
const app = initializeApp({ projectId }, 'admin');

/** Bypasses the security rules. It is the client SDK because firebase-admin does not load on the phone presets. */
export const adminFirestore = getFirestore(app);
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: 'owner' });

registerCleanup(() => deleteApp(app), 'file');

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await getDocFromServer(doc(adminFirestore, path))).data();
}

/** Returns the documents of a collection whose `userId` is `uid`, each with its `id`. */
export async function readUserDocuments(collectionName: string, uid: string): Promise<DocumentData[]> {
  const snapshot = await getDocsFromServer(
    query(collection(adminFirestore, collectionName), where('userId', '==', uid)),
  );
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
}
