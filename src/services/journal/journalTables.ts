import { listImages } from '@meguricho/domain/visits/visitImages';
import { z } from 'zod';

import { changeCursorSchema } from '../firestore/changeCursor';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey } from '../storage/storedValues';
import {
  documentEntrySchema,
  documentRecordSchema,
  getEntryKey,
  getRecordKey,
  isSaveEntry,
  syncedVisitSchema,
  unreadableEntrySchema,
  visitEntrySchema,
  type OutboxEntry,
} from './outboxEntries';
import { createStoredTable, type MalformedValue } from './storedTable';

export interface TableListeners {
  onVisitChange: (visitId: string) => void;
  onDocumentChange: () => void;
}

export function createJournalTables(store: KeyValueStore, uid: string, listeners: TableListeners) {
  const getKeyPrefix = (tableName: string) => getUserKey(uid, `${tableName}/`);

  return {
    /** The visit cache: the user's visits as last seen on the server. */
    visits: createStoredTable(store, {
      keyPrefix: getKeyPrefix('visits'),
      // Compiling roughly halves the time that a launch spends reading thousands of visits.
      schema: z.compile(syncedVisitSchema),
      getId: (visit) => visit.id,
      onChange: listeners.onVisitChange,
    }),
    visitOutbox: createStoredTable(store, {
      keyPrefix: getKeyPrefix('outbox/visits'),
      schema: visitEntrySchema,
      getId: getEntryKey,
      onChange: listeners.onVisitChange,
    }),
    documents: createStoredTable(store, {
      keyPrefix: getKeyPrefix('documents'),
      schema: documentRecordSchema,
      getId: getRecordKey,
      onChange: listeners.onDocumentChange,
    }),
    documentOutbox: createStoredTable(store, {
      keyPrefix: getKeyPrefix('outbox/documents'),
      schema: documentEntrySchema,
      getId: getEntryKey,
      onChange: listeners.onDocumentChange,
    }),
    unreadableEntries: createStoredTable(store, {
      keyPrefix: getKeyPrefix('unreadableEntries'),
      schema: unreadableEntrySchema,
      getId: (entry) => entry.id,
    }),
    /** The server's tombstones, and this phone's sent deletes, whose tombstones come later or never. */
    deletedVisitIds: createStoredTable(store, {
      keyPrefix: getKeyPrefix('deletedVisitIds'),
      schema: z.string(),
      getId: (visitId) => visitId,
      onChange: listeners.onVisitChange,
    }),
    cursors: createStoredTable(store, {
      keyPrefix: getKeyPrefix('cursors'),
      schema: z.object({ collection: z.string(), cursor: changeCursorSchema.nullable() }),
      getId: (row) => row.collection,
    }),
    earnedBadgeCodes: createStoredTable(store, {
      keyPrefix: getKeyPrefix('earnedBadgeCodes'),
      schema: z.string(),
      getId: (badgeCode) => badgeCode,
    }),
  };
}

export type JournalTables = ReturnType<typeof createJournalTables>;

interface LoadDependencies {
  keyValueStore: KeyValueStore;
  createUuid: () => string;
}

/** Left in the outbox, a value would be overwritten by the next change to the same visit or document. */
async function moveToUnreadableEntries(
  { keyValueStore, createUuid }: LoadDependencies,
  { unreadableEntries }: JournalTables,
  values: readonly MalformedValue[],
) {
  if (values.length === 0) return;
  await unreadableEntries.put(values.map((value) => ({ ...value, id: createUuid() })));
  await keyValueStore.multiRemove(values.map(({ key }) => key));
}

export async function loadJournalTables(
  dependencies: LoadDependencies,
  tables: JournalTables,
): Promise<void> {
  const allKeys = await dependencies.keyValueStore.getAllKeys();
  const { visits, documents, visitOutbox, documentOutbox, ...otherTables } = tables;
  for (const table of Object.values(otherTables)) await table.load(allKeys);

  const malformedEntries = [...(await visitOutbox.load(allKeys)), ...(await documentOutbox.load(allKeys))];
  await moveToUnreadableEntries(dependencies, tables, malformedEntries);

  // A malformed row of a cache is repaired by downloading the journal again.
  const malformedRows = [...(await visits.load(allKeys)), ...(await documents.load(allKeys))];
  if (malformedRows.length > 0) await tables.cursors.remove([...tables.cursors.rows.keys()]);
}

export function listOutboxEntries({ visitOutbox, documentOutbox }: JournalTables): OutboxEntry[] {
  return [...visitOutbox.rows.values(), ...documentOutbox.rows.values()];
}

/** Includes images that a pending edit removes, because the edit can still be discarded. */
export function listReferencedImageIds({ visits, visitOutbox }: JournalTables, visitId: string): string[] {
  const cachedVisit = visits.rows.get(visitId);
  const entry = visitOutbox.rows.get(visitId);
  const images = cachedVisit ? listImages(cachedVisit) : [];
  if (isSaveEntry(entry)) {
    images.push(...listImages(entry.visit));
    for (const edit of entry.edits)
      images.push(...(edit.photos?.after ?? []), ...(edit.goshuin?.after ?? []));
  }
  return images.map(({ id }) => id);
}
