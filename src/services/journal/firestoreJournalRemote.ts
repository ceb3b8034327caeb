import { spotSchema } from '@meguricho/domain/catalog/spot';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { isPremiumActive } from '@meguricho/domain/users/entitlement';
import { userSchema } from '@meguricho/domain/users/user';
import type { OwnedCollection } from '@meguricho/domain/visits/ownedDocuments';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import type { ChangeCursor } from '../firestore/changeCursor';
import { getChangeCursor, startAfterCursor } from '../firestore/changeQueries';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { isPermissionDenied } from '../firestore/isPermissionDenied';
import { runWithTimeout } from '../runWithTimeout';
import { CHANGE_PAGE_SIZE, RefusalError, type Change, type JournalRemote } from './JournalRemote';
import {
  documentRecordSchema,
  syncedVisitSchema,
  type DocumentRecord,
  type Refusal,
  type SaveEntry,
  type SyncedVisit,
} from './outboxEntries';
import { getPremiumRefusal, isMadePrivateBy, mergeDocumentRecord, mergeVisitEntry } from './writeRules';

const PAGE_TIMEOUT_MS = 30_000;

/** The outbox does the retrying. A second attempt here covers contention with a like. */
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

const EDITABLE_FIELDS = [
  'spotId',
  'category',
  'prefectureCode',
  'region',
  'visitDate',
  'note',
  'isPrivate',
  'photos',
  'goshuin',
  'editIds',
] as const;

function getChangedFields(current: SyncedVisit | null, next: SyncedVisit) {
  const names = EDITABLE_FIELDS.filter((name) => next[name] !== current?.[name]);
  return Object.fromEntries(names.map((name) => [name, next[name]]));
}

function parseRecord(collectionName: OwnedCollection, snapshot: DocumentSnapshot): DocumentRecord | null {
  const document = { ...snapshot.data(), id: snapshot.id };
  const record = { collection: collectionName, document, isDeleted: snapshot.get('isDeleted') };
  return documentRecordSchema.safeParse(record).data ?? null;
}

export function createFirestoreJournalRemote(firestore: Firestore, uid: string): JournalRemote {
  /** Every write is a transaction: the SDK queues a plain write and commits it later, out of order. */
  async function runWrite<Result>(
    write: (transaction: Transaction) => Promise<Result>,
    explainDenial = async (): Promise<Refusal> => ({ reason: 'denied' }),
  ): Promise<Result> {
    let isAbandoned = false;
    const writeUnlessAbandoned = async (transaction: Transaction) => {
      const result = await write(transaction);
      if (isAbandoned) throw new Error('Transaction resumed after its timeout');
      return result;
    };
    try {
      return await runWithTimeout(runTransaction(firestore, writeUnlessAbandoned, TRANSACTION_OPTIONS));
    } catch (error) {
      isAbandoned = true;
      throw isPermissionDenied(error) ? new RefusalError(await explainDenial()) : error;
    }
  }

  function fetchSnapshot(collectionName: string, id: string) {
    return runWithTimeout(getDocFromServer(doc(firestore, collectionName, id)));
  }

  async function fetchHasPremium(): Promise<boolean> {
    const user = parseSnapshot(userSchema, await fetchSnapshot('users', uid));
    return user !== null && isPremiumActive(user, new Date());
  }

  /** The security rules give no reason for a denial. */
  async function explainVisitDenial(entry: SaveEntry): Promise<Refusal> {
    const [tombstone, visit, hasPremium] = await Promise.all([
      fetchSnapshot('visitTombstones', entry.visitId),
      fetchSnapshot('visits', entry.visitId),
      fetchHasPremium(),
    ]);
    if (tombstone.exists()) return { reason: 'deletedElsewhere' };
    if (hasPremium) return { reason: 'denied' };

    const current = parseSnapshot(syncedVisitSchema, visit);
    return getPremiumRefusal(current, mergeVisitEntry(entry, current)) ?? { reason: 'denied' };
  }

  /** The device's copy of the spot can be out of date, and the rules check the visit against the server's. */
  async function copySpotFields(transaction: Transaction, visit: SyncedVisit): Promise<SyncedVisit> {
    const spot = parseSnapshot(spotSchema, await transaction.get(doc(firestore, 'spots', visit.spotId)));
    if (!spot) throw new RefusalError({ reason: 'spotMissing' });
    return { ...visit, ...getVisitSpotFields(spot) };
  }

  async function writeVisit(transaction: Transaction, entry: SaveEntry): Promise<SyncedVisit> {
    const reference = doc(firestore, 'visits', entry.visitId);
    const current = parseSnapshot(syncedVisitSchema, await transaction.get(reference));
    const merged = mergeVisitEntry(entry, current);
    if (merged === current) return current;

    const next =
      merged.spotId === current?.spotId
        ? { ...merged, ...getVisitSpotFields({ ...current, id: current.spotId }) }
        : await copySpotFields(transaction, merged);
    const fields = { ...getChangedFields(current, next), updatedAt: serverTimestamp() };
    if (current) transaction.update(reference, fields);
    else transaction.set(reference, { ...fields, userId: uid, createdAt: serverTimestamp() });
    return next;
  }

  async function makeVisitPrivate(transaction: Transaction, entry: SaveEntry): Promise<void> {
    const snapshot = await transaction.get(doc(firestore, 'visits', entry.visitId));
    const current = parseSnapshot(syncedVisitSchema, snapshot);
    if (current && isMadePrivateBy(entry, current)) {
      transaction.update(snapshot.ref, { isPrivate: true, updatedAt: serverTimestamp() });
    }
  }

  async function deleteVisit(transaction: Transaction, visitId: string): Promise<void> {
    const snapshot = await transaction.get(doc(firestore, 'visits', visitId));
    if (snapshot.exists()) transaction.delete(snapshot.ref);
  }

  async function writeDocument(transaction: Transaction, record: DocumentRecord): Promise<DocumentRecord> {
    const { id, ...fields } = record.document;
    const snapshot = await transaction.get(doc(firestore, record.collection, id));
    const merged = mergeDocumentRecord(record, parseRecord(record.collection, snapshot));
    if (merged === record) {
      const { isDeleted } = record;
      transaction.set(snapshot.ref, { ...fields, userId: uid, isDeleted, updatedAt: serverTimestamp() });
    }
    return merged;
  }

  async function fetchChanges<Value>(
    collectionName: string,
    timestampField: string,
    cursor: ChangeCursor | null,
    parse: (snapshot: DocumentSnapshot) => Value | null,
  ): Promise<Change<Value>[]> {
    const changesQuery = query(
      collection(firestore, collectionName),
      where('userId', '==', uid),
      orderBy(timestampField),
      orderBy(documentId()),
      ...(cursor ? [startAfterCursor(cursor)] : []),
      limit(CHANGE_PAGE_SIZE),
    );
    const snapshots = await fetchDocuments(changesQuery, PAGE_TIMEOUT_MS);
    return snapshots.flatMap((snapshot) => {
      const changeCursor = getChangeCursor(snapshot, timestampField);
      return changeCursor ? { cursor: changeCursor, value: parse(snapshot) } : [];
    });
  }

  return {
    writeVisit: (entry) =>
      runWrite(
        (transaction) => writeVisit(transaction, entry),
        () => explainVisitDenial(entry),
      ),
    makeVisitPrivate: (entry) =>
      runWrite(
        (transaction) => makeVisitPrivate(transaction, entry),
        async () => ({ reason: (await fetchHasPremium()) ? 'denied' : 'privateNeedsPremium' }),
      ),
    deleteVisit: (visitId) => runWrite((transaction) => deleteVisit(transaction, visitId)),
    writeDocument: (record) => runWrite((transaction) => writeDocument(transaction, record)),
    fetchVisits: (cursor) =>
      fetchChanges('visits', 'updatedAt', cursor, (snapshot) => parseSnapshot(syncedVisitSchema, snapshot)),
    fetchDeletedVisitIds: (cursor) => fetchChanges('visitTombstones', 'deletedAt', cursor, ({ id }) => id),
    fetchDocuments: (collectionName, cursor) =>
      fetchChanges(collectionName, 'updatedAt', cursor, (snapshot) => parseRecord(collectionName, snapshot)),
  };
}
