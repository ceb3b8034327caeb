import { z } from 'zod';

import { changeCursorSchema } from '../firestore/changeCursor';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { getUserKey } from '../storage/storedValues';
import {
  documentEntrySchema,
  documentRecordSchema,
  getEntryKey,
  getRecordKey,
  syncedVisitSchema,
  visitEntrySchema,
  type OutboxEntry,
} from './outboxEntries';
import { createStoredTable } from './storedTable';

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

export async function loadJournalTables(store: KeyValueStore, tables: JournalTables): Promise<void> {
  const allKeys = await store.getAllKeys();
  const { visits, documents, ...otherTables } = tables;
  for (const table of Object.values(otherTables)) await table.load(allKeys);

  // A malformed row of a cache is repaired by downloading the journal again.
  const results = [await visits.load(allKeys), await documents.load(allKeys)];
  if (results.some(({ malformedCount }) => malformedCount > 0)) {
    await tables.cursors.remove([...tables.cursors.rows.keys()]);
  }
}

export function listOutboxEntries({ visitOutbox, documentOutbox }: JournalTables): OutboxEntry[] {
  return [...visitOutbox.rows.values(), ...documentOutbox.rows.values()];
}
