import { setTimeout as sleep } from 'node:timers/promises';

import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';

import { createFirestoreJournalRemote } from '../../../src/services/journal/firestoreJournalRemote';
import { documentRecordSchema, syncedVisitSchema } from '../../../src/services/journal/outboxEntries';
import { readDocument, readUserDocuments } from '../admin';
import { getSpot } from '../catalogSpots';
import { createTestPhone } from '../testPhone';
import { createTestUser, setPlan } from '../testUsers';
import { waitUntil } from '../waitUntil';
import type { SyncServer } from './SyncServer';

const TIME_COMPRESSION = 100;

/** The emulator runs one trigger at a time, for every test file at once. */
const TRIGGER_TIMEOUT_MS = 90_000;

/** A new Premium account on the test emulators, reached through the real remote, media store and rules. */
export async function createEmulatorServer(): Promise<SyncServer> {
  const user = await createTestUser({ plan: 'premium' });
  const { uid } = user;
  const { services, fileStore: uploadFileStore } = await createTestPhone({ user });
  const remote = createFirestoreJournalRemote(services.firestore, uid);
  const { mediaStore } = services;

  return {
    uid,
    spots: [getSpot('kagawa-zentsu-ji'), getSpot('tokushima-ryozen-ji'), getSpot('hyogo-himeji-castle')],
    scaleDuration: (durationMs) => durationMs / TIME_COMPRESSION,
    canDeliverLate: false,
    advanceTime: (durationMs) => sleep(durationMs / TIME_COMPRESSION),
    waitUntil: (assertion) => waitUntil(assertion, TRIGGER_TIMEOUT_MS),
    connect: (sendRequest, fileStore) => ({
      remote: {
        writeVisit: (entry) => sendRequest(() => remote.writeVisit(entry)),
        makeVisitPrivate: (entry) => sendRequest(() => remote.makeVisitPrivate(entry)),
        deleteVisit: (visitId) => sendRequest(() => remote.deleteVisit(visitId)),
        writeDocument: (record) => sendRequest(() => remote.writeDocument(record)),
        fetchVisits: (cursor) => sendRequest(() => remote.fetchVisits(cursor)),
        fetchDeletedVisitIds: (cursor) => sendRequest(() => remote.fetchDeletedVisitIds(cursor)),
        fetchDocuments: (name, cursor) => sendRequest(() => remote.fetchDocuments(name, cursor)),
      },
      mediaStore: {
        ...mediaStore,
        async upload(localUri, path) {
          const uri = uploadFileStore.addCacheFile(path, await fileStore.readBytes(localUri));
          return sendRequest(() => mediaStore.upload(uri, path));
        },
        remove: (mediaId) => sendRequest(() => mediaStore.remove(mediaId)),
      },
    }),
    setPremium: (hasPremium) => setPlan(user, hasPremium ? 'premium' : 'lapsed'),
    async readMedia(url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async readVisits() {
      const snapshots = (await readUserDocuments('visits', uid)).map((visit) => ({
        id: visit.id,
        data: () => visit,
      }));
      return parseSnapshots(syncedVisitSchema, snapshots);
    },
    async readDocuments() {
      const readRecords = async (name: string) =>
        (await readUserDocuments(name, uid)).map((document) =>
          documentRecordSchema.parse({ collection: name, document, isDeleted: document.isDeleted }),
        );
      return (await Promise.all(['bookmarks', 'stampBooks', 'routeCircuits'].map(readRecords))).flat();
    },
    async readProgress() {
      const { visitCount = 0, spotCount = 0 } = (await readDocument(`users/${uid}`)) ?? {};
      return { visitCount, spotCount };
    },
  };
}
