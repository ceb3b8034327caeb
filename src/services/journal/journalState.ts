import { compareNewestFirst } from '@meguricho/domain/visits/compareNewestFirst';
import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import type { OwnedCollection, OwnedDocument } from '@meguricho/domain/visits/ownedDocuments';

import type { JournalTables } from './journalTables';
import { isSaveEntry, type OutboxEntry, type UnreadableEntry } from './outboxEntries';
import { applyEntry } from './pendingVisits';
import { mergeDocumentRecord } from './writeRules';

export type JournalStatus = 'loading' | 'ready' | 'error';

export type OwnedDocumentLists = { [Collection in OwnedCollection]: OwnedDocument<Collection>[] };

/** Counts images, each of which is two files. */
export interface UploadProgress {
  visitId: string;
  uploadedCount: number;
  totalCount: number;
}

export interface JournalState {
  /** Whether the device's storage has been read. */
  storageStatus: JournalStatus;
  /** The visit cache overlaid with the outbox, newest first. */
  visits: readonly JournalVisit[];
  /** Each list is oldest first. */
  documents: OwnedDocumentLists;
  outbox: readonly OutboxEntry[];
  /** They are never sent, and stay until the user discards them. */
  unreadableEntries: readonly UnreadableEntry[];
  earnedBadgeCodes: readonly string[];
  /** The collections of which at least the first page has been downloaded. */
  downloadedCollections: readonly string[];
  isSyncing: boolean;
  hasSyncFailed: boolean;
  upload: UploadProgress | null;
}

export const INITIAL_JOURNAL_STATE: JournalState = {
  storageStatus: 'loading',
  visits: [],
  documents: { bookmarks: [], stampBooks: [], routeCircuits: [] },
  outbox: [],
  unreadableEntries: [],
  earnedBadgeCodes: [],
  downloadedCollections: [],
  isSyncing: false,
  hasSyncFailed: false,
  upload: null,
};

/** Covers deletes on this phone, sent or not, and those on another that this phone has learnt of. */
export function isVisitDeleted({ visitOutbox, deletedVisitIds }: JournalTables, visitId: string): boolean {
  const entry = visitOutbox.rows.get(visitId);
  return (
    deletedVisitIds.rows.has(visitId) ||
    entry?.kind === 'delete' ||
    entry?.refusal?.reason === 'deletedElsewhere'
  );
}

export function getJournalVisit(tables: JournalTables, visitId: string): JournalVisit | undefined {
  if (isVisitDeleted(tables, visitId)) return undefined;

  const cachedVisit = tables.visits.rows.get(visitId);
  const entry = tables.visitOutbox.rows.get(visitId);
  if (!isSaveEntry(entry)) return cachedVisit && { ...cachedVisit, syncState: 'synced' };
  return { ...applyEntry(entry, cachedVisit), syncState: entry.refusal ? 'refused' : 'pending' };
}

/** Unchanged visits keep their identity, so that memoised rows do not render again. */
export function updateVisitList(
  visits: readonly JournalVisit[],
  tables: JournalTables,
  changedVisitIds: readonly string[],
): JournalVisit[] {
  const changedIdSet = new Set(changedVisitIds);
  return [
    ...changedVisitIds.flatMap((visitId) => getJournalVisit(tables, visitId) ?? []),
    ...visits.filter(({ id }) => !changedIdSet.has(id)),
  ].sort(compareNewestFirst);
}

export function getDocumentRecord({ documents, documentOutbox }: JournalTables, key: string) {
  const entry = documentOutbox.rows.get(key);
  return entry ? mergeDocumentRecord(entry.record, documents.rows.get(key)) : documents.rows.get(key);
}

export function listOwnedDocuments(tables: JournalTables): OwnedDocumentLists {
  const keys = new Set([...tables.documents.rows.keys(), ...tables.documentOutbox.rows.keys()]);
  const records = [...keys]
    .flatMap((key) => getDocumentRecord(tables, key) ?? [])
    .filter((record) => !record.isDeleted)
    .sort((a, b) => a.document.createdAt - b.document.createdAt);

  return {
    bookmarks: records.flatMap((record) => (record.collection === 'bookmarks' ? record.document : [])),
    stampBooks: records.flatMap((record) => (record.collection === 'stampBooks' ? record.document : [])),
    routeCircuits: records.flatMap((record) =>
      record.collection === 'routeCircuits' ? record.document : [],
    ),
  };
}
