import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../storage/KeyValueStore';
import {
  INITIAL_JOURNAL_STATE,
  listOwnedDocuments,
  updateVisitList,
  type JournalState,
} from './journalState';
import {
  createJournalTables,
  listOutboxEntries,
  listReferencedImageIds,
  loadJournalTables,
  type JournalTables,
} from './journalTables';

export interface JournalDatabase {
  /** Read at any time; write only inside `update`. */
  tables: JournalTables;
  store: StoreApi<JournalState>;
  /** Runs `write` after every earlier one, then publishes the result. Reads the storage first if necessary. */
  update: (write: () => Promise<void>) => Promise<void>;
  ensureLoaded: () => Promise<void>;
  open: () => void;
  /** Resolves once the write in progress has ended. Later writes reject. */
  close: () => Promise<void>;
  isOpen: () => boolean;
  assertOpen: () => void;
}

interface JournalDatabaseOptions {
  uid: string;
  keyValueStore: KeyValueStore;
  createUuid: () => string;
  /** Receives the images that a visit referred to before an update and no longer does. */
  onImagesOrphaned: (imageIds: string[]) => Promise<void>;
}

export function createJournalDatabase({
  uid,
  keyValueStore,
  createUuid,
  onImagesOrphaned,
}: JournalDatabaseOptions): JournalDatabase {
  const store = createStore(() => INITIAL_JOURNAL_STATE);
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let isOpen = true;
  let haveDocumentsChanged = false;
  /** Has a key for each visit that changed since the last publication. */
  const previousImageIds = new Map<string, string[]>();

  const tables: JournalTables = createJournalTables(keyValueStore, uid, {
    onVisitChange: (visitId) => {
      if (!previousImageIds.has(visitId))
        previousImageIds.set(visitId, listReferencedImageIds(tables, visitId));
    },
    onDocumentChange: () => {
      haveDocumentsChanged = true;
    },
  });

  function listOrphanedImageIds(): string[] {
    return [...previousImageIds].flatMap(([visitId, imageIds]) =>
      imageIds.filter((imageId) => !listReferencedImageIds(tables, visitId).includes(imageId)),
    );
  }

  function publishChanges() {
    const { visits, earnedBadgeCodes, unreadableEntries } = store.getState();
    const haveVisitsChanged = previousImageIds.size > 0;
    const badgeRows = tables.earnedBadgeCodes.rows;
    const unreadableRows = tables.unreadableEntries.rows;
    store.setState({
      storageStatus: 'ready',
      downloadedCollections: [...tables.cursors.rows.keys()],
      ...(haveVisitsChanged && { visits: updateVisitList(visits, tables, [...previousImageIds.keys()]) }),
      ...(haveDocumentsChanged && { documents: listOwnedDocuments(tables) }),
      ...((haveVisitsChanged || haveDocumentsChanged) && { outbox: listOutboxEntries(tables) }),
      ...(badgeRows.size !== earnedBadgeCodes.length && { earnedBadgeCodes: [...badgeRows.keys()] }),
      ...(unreadableRows.size !== unreadableEntries.length && {
        unreadableEntries: [...unreadableRows.values()],
      }),
    });
    previousImageIds.clear();
    haveDocumentsChanged = false;
  }

  async function loadTables() {
    store.setState({ storageStatus: 'loading' });
    try {
      await loadJournalTables({ keyValueStore, createUuid }, tables);
    } catch (error) {
      store.setState({ storageStatus: 'error' });
      throw error;
    }
    publishChanges();
  }

  function assertOpen() {
    if (!isOpen) throw new Error(`Journal of user ${uid} is disposed`);
  }

  async function runUpdate(write: () => Promise<void>) {
    assertOpen();
    if (store.getState().storageStatus !== 'ready') await loadTables();
    try {
      await write();
    } finally {
      const orphanedImageIds = listOrphanedImageIds();
      publishChanges();
      await onImagesOrphaned(orphanedImageIds);
    }
  }

  function update(write: () => Promise<void>): Promise<void> {
    const result = lastUpdate.then(() => runUpdate(write));
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  return {
    tables,
    store,
    update,
    isOpen: () => isOpen,
    assertOpen,
    ensureLoaded: () => update(async () => {}),
    open: () => {
      isOpen = true;
    },
    close: async () => {
      isOpen = false;
      await lastUpdate;
    },
  };
}
