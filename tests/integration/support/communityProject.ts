import { randomUUID } from 'node:crypto';

import type { Spot } from '@meguricho/domain/catalog/spot';
import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { chunk } from 'es-toolkit/array';
import { deleteApp, initializeApp, setLogLevel } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  getFirestore,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';

import { EMULATOR_SUITES, LOOPBACK_HOST } from '../../../dev/emulators/emulatorSuites';
import type { PageCursor } from '../../../src/services/community/paging';
import { fetchVisitPage, type VisitViewer } from '../../../src/services/community/publicVisits';
import { buildSpot, buildVisitContent } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';

const SEED_BATCH_SIZE = 400;

export const TEMPLE = buildSpot({ category: 'temple', prefectureCode: 37 });

export interface SeededDocument {
  id: string;
  fields: DocumentData;
}

export function buildSeededVisit(
  userId: string,
  overrides: DocumentData = {},
  spot: Spot = TEMPLE,
): SeededDocument {
  const savedAt = Timestamp.now();
  return {
    id: randomUUID(),
    fields: { ...buildVisitContent(spot), userId, createdAt: savedAt, updatedAt: savedAt, ...overrides },
  };
}

/** Returns a date that is one day earlier for each step of `index`. */
export function getDescendingDate(index: number): string {
  return new Date(Date.UTC(2024, 11, 31 - index)).toISOString().slice(0, 10);
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** An empty project under the real rules. It fires no trigger, and its timeline holds only what the test seeds. */
export function createCommunityProject() {
  const projectId = `demo-community-${randomUUID().slice(0, 8)}`;
  // The SDK logs each denied write.
  setLogLevel('silent');

  function connect(mockUserToken: 'owner' | { sub: string }) {
    const app = initializeApp({ projectId }, randomUUID());
    registerCleanup(() => deleteApp(app));
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_SUITES.test.ports.firestore, {
      mockUserToken,
    });
    return firestore;
  }
  const adminFirestore = connect('owner');

  async function seedDocuments(collectionName: string, documents: readonly SeededDocument[]): Promise<void> {
    for (const documentChunk of chunk(documents, SEED_BATCH_SIZE)) {
      const batch = writeBatch(adminFirestore);
      for (const { id, fields } of documentChunk) {
        batch.set(doc(adminFirestore, collectionName, id), fields, { merge: true });
      }
      await batch.commit();
    }
  }

  async function seedUsers(userCount: number): Promise<string[]> {
    const users = Array.from({ length: userCount }, () => ({
      id: randomUUID(),
      fields: { displayName: 'Aoi' },
    }));
    await seedDocuments('users', users);
    return getIds(users);
  }

  async function createViewer(): Promise<VisitViewer> {
    const uid = randomUUID();
    await seedDocuments('users', [{ id: uid, fields: { displayName: 'Ren' } }]);
    return { firestore: connect({ sub: uid }), uid, isSpotOnDevice: () => true };
  }

  return { adminFirestore, seedDocuments, seedUsers, createViewer };
}

/** Reads every page of `scope` after `firstCursor`. */
export async function fetchAllVisits(
  viewer: VisitViewer,
  scope: VisitScope,
  firstCursor: PageCursor | null = null,
) {
  const visits: PublicVisit[] = [];
  let cursor = firstCursor;
  do {
    const page = await fetchVisitPage(viewer, scope, cursor);
    visits.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return visits;
}
