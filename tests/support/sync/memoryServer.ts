import { computeProgress } from '@meguricho/domain/progress/progress';
import { listImages } from '@meguricho/domain/visits/visitImages';

import type { FileStore } from '../../../src/services/files/FileStore';
import type { ChangeCursor } from '../../../src/services/firestore/changeCursor';
import {
  CHANGE_PAGE_SIZE,
  RefusalError,
  type JournalRemote,
} from '../../../src/services/journal/JournalRemote';
import {
  getRecordKey,
  syncedVisitSchema,
  type DocumentRecord,
  type SyncedVisit,
} from '../../../src/services/journal/outboxEntries';
import {
  getPremiumRefusal,
  isMadePrivateBy,
  mergeDocumentRecord,
  mergeVisitEntry,
} from '../../../src/services/journal/writeRules';
import type { MediaStore } from '../../../src/services/media/MediaStore';
import { buildSpot } from '../builders';
import type { SendRequest, SyncServer } from './SyncServer';

const MEDIA_ORIGIN = 'memory://media/';

/** `version` stands for the server timestamp, and is the precondition of a transaction. */
type Collection<Value> = Map<string, { value: Value; version: number }>;

export type MemoryServer = ReturnType<typeof createMemoryServer>;

function listMediaIds(visit: SyncedVisit | undefined) {
  return (visit ? listImages(visit) : []).flatMap(({ mediaId = '', thumbnailMediaId = '' }) => [
    mediaId,
    thumbnailMediaId,
  ]);
}

/** A model of Firestore, the security rules and the visit trigger. It needs Jest's fake timers. */
export function createMemoryServer({ uid = 'model-user', getTriggerDelayMs = (): number => 100 } = {}) {
  const visits: Collection<SyncedVisit> = new Map();
  const tombstones: Collection<string> = new Map();
  const documents: Collection<DocumentRecord> = new Map();
  const media = new Map<string, Uint8Array>();
  /** Every state in which a visit was ever stored. */
  const visitHistory: SyncedVisit[] = [];
  /** Firestore bills a query without results as one read. */
  const counters = { readCount: 0 };
  let lastVersion = 0;
  let hasPremium = true;

  function runVisitTrigger(visitId: string, before: SyncedVisit | undefined, after: SyncedVisit | undefined) {
    if (!after && !tombstones.has(visitId)) {
      tombstones.set(visitId, { value: visitId, version: ++lastVersion });
      if (visits.has(visitId)) storeVisit(visitId, undefined);
    }
    const usedMediaIds = [...listMediaIds(after), ...listMediaIds(visits.get(visitId)?.value)];
    for (const mediaId of listMediaIds(before)) if (!usedMediaIds.includes(mediaId)) media.delete(mediaId);
  }

  function storeVisit(visitId: string, visit: SyncedVisit | undefined) {
    const before = visits.get(visitId)?.value;
    if (visit) {
      const value = syncedVisitSchema.parse({ ...visit, updatedAt: Date.now() });
      visits.set(visitId, { value, version: ++lastVersion });
      visitHistory.push(value);
    } else {
      visits.delete(visitId);
    }
    setTimeout(() => runVisitTrigger(visitId, before, visit), getTriggerDelayMs());
  }

  function enforceVisitRules(current: SyncedVisit | null, next: SyncedVisit) {
    if (!current && tombstones.has(next.id)) throw new RefusalError({ reason: 'deletedElsewhere' });
    const refusal = hasPremium ? null : getPremiumRefusal(current, next);
    if (refusal) throw new RefusalError(refusal);
  }

  function listChanges<Value>(
    collection: Collection<Value>,
    cursor: ChangeCursor | null,
    isIncluded = (_value: Value) => true,
  ) {
    const changes = [...collection]
      .filter(([, { value, version }]) => version > (cursor?.seconds ?? 0) && isIncluded(value))
      .sort(([, a], [, b]) => a.version - b.version)
      .slice(0, CHANGE_PAGE_SIZE)
      .map(([id, { value, version }]) => ({ value, cursor: { seconds: version, nanoseconds: 0, id } }));
    counters.readCount += Math.max(changes.length, 1);
    return changes;
  }

  function createRemote(sendRequest: SendRequest): JournalRemote {
    /** Two requests, as in Firestore: a read, then a commit that fails if the document changed in between. */
    async function runTransaction<Value, Result>(
      collection: Collection<Value>,
      id: string,
      prepareCommit: (current: Value | null) => () => Result,
    ): Promise<Result> {
      const snapshot = await sendRequest(() => collection.get(id));
      const commit = prepareCommit(snapshot?.value ?? null);
      return sendRequest(() => {
        if (collection.get(id) !== snapshot) throw new Error(`Document ${id} changed during the transaction`);
        return commit();
      });
    }

    return {
      writeVisit: (entry) =>
        runTransaction(visits, entry.visitId, (current) => {
          const next = mergeVisitEntry(entry, current);
          return () => {
            if (next === current) return current;
            enforceVisitRules(current, next);
            storeVisit(next.id, next);
            return next;
          };
        }),
      makeVisitPrivate: (entry) =>
        runTransaction(visits, entry.visitId, (current) => () => {
          if (!current || !isMadePrivateBy(entry, current)) return;
          const next = { ...current, isPrivate: true };
          enforceVisitRules(current, next);
          storeVisit(next.id, next);
        }),
      deleteVisit: (visitId) =>
        runTransaction(visits, visitId, (current) => () => {
          if (current) storeVisit(visitId, undefined);
        }),
      writeDocument: (record) =>
        runTransaction(documents, getRecordKey(record), (current) => () => {
          const value = mergeDocumentRecord(record, current);
          if (value === record) documents.set(getRecordKey(record), { value, version: ++lastVersion });
          return value;
        }),
      fetchVisits: (cursor) => sendRequest(() => listChanges(visits, cursor)),
      fetchDeletedVisitIds: (cursor) => sendRequest(() => listChanges(tombstones, cursor)),
      fetchDocuments: (name, cursor) =>
        sendRequest(() => listChanges(documents, cursor, (record) => record.collection === name)),
    };
  }

  function createMediaStore(sendRequest: SendRequest, fileStore: FileStore): MediaStore {
    return {
      async upload(localUri, path) {
        const bytes = await fileStore.readBytes(localUri);
        await sendRequest(() => media.set(path, bytes));
        return { mediaId: path, url: MEDIA_ORIGIN + path };
      },
      remove: (mediaId) => sendRequest(() => void media.delete(mediaId)),
      isTrustedUrl: (url) => url.startsWith(MEDIA_ORIGIN),
    };
  }

  const listVisits = () => [...visits.values()].map(({ value }) => value);

  const server: SyncServer = {
    uid,
    spots: [buildSpot(), buildSpot(), buildSpot({ prefectureCode: 26, category: 'shrine' })],
    scaleDuration: (durationMs) => durationMs,
    canDeliverLate: true,
    advanceTime: (durationMs) => jest.advanceTimersByTimeAsync(durationMs),
    async waitUntil(assertion) {
      await jest.runAllTimersAsync();
      await assertion();
    },
    connect: (sendRequest, fileStore) => ({
      remote: createRemote(sendRequest),
      mediaStore: createMediaStore(sendRequest, fileStore),
    }),
    async setPremium(isActive) {
      hasPremium = isActive;
    },
    async readMedia(url) {
      const bytes = media.get(url.slice(MEDIA_ORIGIN.length));
      if (!bytes) throw new Error(`No media at ${url}`);
      return bytes;
    },
    readVisits: async () => listVisits(),
    readDocuments: async () => [...documents.values()].map(({ value }) => value),
    async readProgress() {
      const { visitCount, spotCount } = computeProgress(listVisits());
      return { visitCount, spotCount };
    },
  };
  return { ...server, media, visitHistory, counters, listVisits };
}
