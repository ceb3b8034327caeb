import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { once } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';

import { removeImageFiles } from '../images/removeImageFiles';
import { createImageReconciler } from './imageFiles';
import { createJournalCommands, type JournalCommands } from './journalCommands';
import { createJournalDatabase } from './journalDatabase';
import type { JournalDependencies } from './JournalEnvironment';
import { isVisitDeleted, type JournalState } from './journalState';
import { removeAbandonedImages } from './removeAbandonedImages';
import { runSync } from './runSync';

export interface Journal extends JournalCommands {
  store: StoreApi<JournalState>;
  getVisits: () => readonly JournalVisit[];
  /** A deleted id can never be saved again. */
  isVisitDeleted: (visitId: string) => boolean;
  /** Sends the outbox, refused entries included, and downloads changes. Never rejects; see `hasSyncFailed`. */
  syncNow: () => Promise<void>;
  /** Opens the journal, also after an error or `dispose`, and syncs. Never rejects; see `storageStatus`. */
  reload: () => Promise<void>;
  /** Keeps badges that were earned on this device, whatever happens to the visits. Never rejects. */
  persistBadgeCodes: (badgeCodes: readonly string[]) => Promise<void>;
  /** Once this resolves, the journal writes nothing more to the device and starts no request. */
  dispose: () => Promise<void>;
}

/** Returns a function that runs `task` now, or once more after the run in progress. `task` must not reject. */
function createCoalescedRunner(task: () => Promise<unknown>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested() {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    currentRun = null;
  }

  return () => {
    isRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  };
}

export function createJournal(dependencies: JournalDependencies): Journal {
  const database = createJournalDatabase({
    ...dependencies,
    onImagesOrphaned: (imageIds) => removeImageFiles(dependencies.fileStore, dependencies.uid, imageIds),
  });
  const environment = { ...dependencies, database };
  const { store, tables } = database;
  let isRefusedRetryRequested = false;

  // One listing serves both, since the directory can hold thousands of files. Without it, each image is checked.
  const cleanImageDirectory = once(() => removeAbandonedImages(environment).catch(() => []));
  const reconcileImageFiles = createImageReconciler(environment, cleanImageDirectory);
  // Whatever fails here is attempted again after the next sync.
  const requestImageReconciliation = createCoalescedRunner(() => Promise.allSettled([reconcileImageFiles()]));

  const requestSync = createCoalescedRunner(async () => {
    if (!database.isOpen()) return;
    const shouldRetryRefused = isRefusedRetryRequested;
    isRefusedRetryRequested = false;
    store.setState({ isSyncing: true });
    try {
      await database.ensureLoaded();
      void cleanImageDirectory();
      const isComplete = await runSync(environment, shouldRetryRefused);
      store.setState({ isSyncing: false, hasSyncFailed: !isComplete });
      void requestImageReconciliation();
    } catch {
      store.setState({ isSyncing: false, hasSyncFailed: true });
    }
  });

  function syncNow() {
    isRefusedRetryRequested = true;
    return requestSync();
  }

  async function persistBadgeCodes(badgeCodes: readonly string[]) {
    const { rows, put } = tables.earnedBadgeCodes;
    const newCodes = badgeCodes.filter((badgeCode) => !rows.has(badgeCode));
    // A failure loses nothing: the server awards the same badges when the visits sync.
    if (newCodes.length > 0) await Promise.allSettled([database.update(() => put(newCodes))]);
  }

  return {
    // The timer lets the caller show its result before any network work starts.
    ...createJournalCommands(environment, () => setTimeout(requestSync, 0)),
    store,
    getVisits: () => store.getState().visits,
    isVisitDeleted: (visitId) => isVisitDeleted(tables, visitId),
    syncNow,
    reload: () => {
      database.open();
      return syncNow();
    },
    persistBadgeCodes,
    dispose: database.close,
  };
}
