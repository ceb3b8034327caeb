import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import type { OwnedCollection, OwnedDocument } from '@meguricho/domain/visits/ownedDocuments';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useJournalContext, useVisitsContext } from '../../contexts/JournalContext';
import { useSession } from '../../contexts/SessionContext';
import type { Journal } from '../../services/journal/createJournal';
import type { JournalState, JournalStatus, UploadProgress } from '../../services/journal/journalState';
import type { OutboxEntry, UnreadableEntry } from '../../services/journal/outboxEntries';

export interface SyncStatus {
  pendingCount: number;
  refusedCount: number;
  unreadableCount: number;
  /** The refused and the unreadable entries, which wait for the user. */
  attentionCount: number;
  isSyncing: boolean;
  hasSyncFailed: boolean;
  upload: UploadProgress | null;
}

/** Returns the journal's commands. The object and its functions are stable. */
export function useJournal(): Omit<Journal, 'store'> {
  return useJournalContext();
}

function useJournalState<Selection>(select: (state: JournalState) => Selection): Selection {
  return useStore(useJournalContext().store, select);
}

/** Returns the user's own visits, unsent changes included, newest first. */
export function useVisits(): readonly JournalVisit[] {
  return useVisitsContext();
}

export function useVisit(visitId: string): JournalVisit | undefined {
  const visits = useVisits();
  return useMemo(() => visits.find(({ id }) => id === visitId), [visits, visitId]);
}

function getDownloadStatus(state: JournalState, collection: string, canShowList: boolean): JournalStatus {
  if (state.storageStatus !== 'ready') return state.storageStatus;
  if (canShowList || state.downloadedCollections.includes(collection)) return 'ready';
  return state.hasSyncFailed && !state.isSyncing ? 'error' : 'loading';
}

/** A new phone is `loading` until the first visits arrive, and `error` when they cannot be downloaded. */
export function useJournalStatus(): JournalStatus {
  const hasVisitsOnServer = useSession().profile.visitCount > 0;
  return useJournalState((state) =>
    getDownloadStatus(state, 'visits', state.visits.length > 0 || !hasVisitsOnServer),
  );
}

/** As `useJournalStatus`, for a collection that is downloaded after the visits. */
export function useOwnedDocumentsStatus(collection: OwnedCollection): JournalStatus {
  return useJournalState((state) =>
    getDownloadStatus(state, collection, state.documents[collection].length > 0),
  );
}

/** Returns the user's documents in `collection`, oldest first. */
export function useOwnedDocuments<Collection extends OwnedCollection>(
  collection: Collection,
): readonly OwnedDocument<Collection>[] {
  return useJournalState((state) => state.documents[collection]);
}

export function useOutbox(): readonly OutboxEntry[] {
  return useJournalState((state) => state.outbox);
}

export function useUnreadableEntries(): readonly UnreadableEntry[] {
  return useJournalState((state) => state.unreadableEntries);
}

/** Each entry is pending, refused or unreadable. */
export function useSyncStatus(): SyncStatus {
  return useJournalState(
    useShallow(({ outbox, unreadableEntries, isSyncing, hasSyncFailed, upload }) => {
      const refusedCount = outbox.filter((entry) => entry.refusal).length;
      return {
        pendingCount: outbox.length - refusedCount,
        refusedCount,
        unreadableCount: unreadableEntries.length,
        attentionCount: refusedCount + unreadableEntries.length,
        isSyncing,
        hasSyncFailed,
        upload,
      };
    }),
  );
}
