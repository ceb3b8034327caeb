import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { writeInBatches, type WriteGroup } from '../../catalog/lib/writeInBatches';
import { buildDemoDocuments } from './buildDemoDocuments';
import { DEMO_PASSWORD } from './demoLogins';
import { DEMO_USERS } from './demoUsers';

const WRITES_PER_BATCH = 400;

interface SeedOptions {
  auth: Auth;
  firestore: Firestore;
  /** The URL at which `DEMO_IMAGE_DIRECTORY` is served. */
  imageBaseUrl: string;
}

/** Expects emulators that have no users yet and whose triggers are disabled. */
export async function seedDemoData({ auth, firestore, imageBaseUrl }: SeedOptions): Promise<void> {
  await Promise.all(
    DEMO_USERS.map(({ uid, email }) => auth.createUser({ uid, email, password: DEMO_PASSWORD })),
  );

  const writes = buildDemoDocuments(new Date(), imageBaseUrl).map(
    ({ path, data }): WriteGroup =>
      (batch) =>
        batch.set(firestore.doc(path), data),
  );
  await writeInBatches(firestore, writes, WRITES_PER_BATCH);
}
