import { uniqBy } from 'es-toolkit/array';

import type { JournalEnvironment } from './JournalEnvironment';
import { isVisitDeleted } from './journalState';
import { listOutboxEntries, type JournalTables } from './journalTables';
import { getEntryKey, isSaveEntry, type OutboxEntry, type Refusal } from './outboxEntries';
import { findPrivacyEdit } from './pendingVisits';
import { pullChanges } from './pullChanges';
import { sendEntry, sendPrivacyEdit, type RecordOutcome } from './sendEntry';
import { getUploadPlan } from './uploadImages';

export const MAX_CONCURRENT_WRITES = 10;

/** Only the user can resolve these. The others can end through a renewal or a change on the server. */
const FINAL_REFUSAL_REASONS: readonly Refusal['reason'][] = ['deletedElsewhere', 'imageRefused'];

/** Deletes and edits come before creates, because they may withdraw something that is public. */
const SEND_RANKS: Record<OutboxEntry['kind'], number> = { delete: 0, edit: 1, document: 1, create: 2 };

function compareSendOrder(a: OutboxEntry, b: OutboxEntry): number {
  return SEND_RANKS[a.kind] - SEND_RANKS[b.kind] || a.queuedAt - b.queuedAt;
}

/**
 * Entries with the same key are sent one at a time. Visits of one date are ordered by the server's `createdAt`,
 * so concurrent creates could swap them.
 */
function getSequenceKey(entry: OutboxEntry): string {
  return entry.kind === 'create' ? entry.visit.visitDate : getEntryKey(entry);
}

/** An entry with files to upload is sent alone, so that on a weak signal one visit finishes at a time. */
function selectBatch(tables: JournalTables, entries: OutboxEntry[]): OutboxEntry[] {
  const batch = uniqBy(entries.sort(compareSendOrder), getSequenceKey).slice(0, MAX_CONCURRENT_WRITES);
  const uploadIndex = batch.findIndex(
    (entry) => isSaveEntry(entry) && getUploadPlan(tables, entry).nextUpload,
  );
  return uploadIndex === -1 ? batch : batch.slice(0, Math.max(uploadIndex, 1));
}

function listRetryableRefusals(tables: JournalTables): Refusal[] {
  return listOutboxEntries(tables)
    .flatMap(({ refusal }) => refusal ?? [])
    .filter(({ reason }) => !FINAL_REFUSAL_REASONS.includes(reason));
}

interface EntryRequest {
  key: string;
  send: () => Promise<RecordOutcome>;
}

/** Resolves to whether the server answered every request. */
async function sendBatch({ database }: JournalEnvironment, batch: readonly EntryRequest[]): Promise<boolean> {
  const results = await Promise.allSettled(batch.map(({ send }) => send()));
  database.store.setState({ upload: null });
  await database.update(async () => {
    for (const result of results) {
      if (result.status === 'fulfilled') await result.value();
    }
  });
  return results.every(({ status }) => status === 'fulfilled');
}

/**
 * Sends the outbox, then pulls changes. Resolves to whether the server answered for every entry, and rejects when
 * the server or the storage is unavailable.
 */
export async function runSync(
  environment: JournalEnvironment,
  shouldRetryRefused: boolean,
): Promise<boolean> {
  const { tables } = environment.database;
  /** Compared by identity: an entry that is refused again gets a new object, and waits for the next run. */
  const refusalsToRetry = new Set(shouldRetryRefused ? listRetryableRefusals(tables) : []);
  const attemptedPrivacyEditIds = new Set<string>();
  const failedKeys = new Set<string>();
  let hasPulled = false;

  function listDueEntries(): OutboxEntry[] {
    return listOutboxEntries(tables).filter(
      (entry) =>
        !failedKeys.has(getEntryKey(entry)) && (!entry.refusal || refusalsToRetry.has(entry.refusal)),
    );
  }

  /** Includes the edits of refused entries. */
  function listDuePrivacyEdits() {
    return [...tables.visitOutbox.rows.values()].filter(isSaveEntry).flatMap((entry) => {
      const edit = findPrivacyEdit(entry);
      const isDue = edit && !attemptedPrivacyEditIds.has(edit.id) && !isVisitDeleted(tables, entry.visitId);
      return isDue ? { entry, editId: edit.id } : [];
    });
  }

  /** Hiding a public visit must not wait for the remaining uploads of any entry. */
  function hasUrgentWrite(): boolean {
    return listDuePrivacyEdits().length > 0 || listDueEntries().some(({ kind }) => kind === 'delete');
  }

  function takeNextBatch(): EntryRequest[] {
    const privacyEdits = listDuePrivacyEdits().slice(0, MAX_CONCURRENT_WRITES);
    for (const { editId } of privacyEdits) attemptedPrivacyEditIds.add(editId);
    if (privacyEdits.length > 0) {
      return privacyEdits.map(({ entry }) => ({
        key: entry.visitId,
        send: () => sendPrivacyEdit(environment, entry),
      }));
    }
    return selectBatch(tables, listDueEntries())
      .map(getEntryKey)
      .map((key) => ({ key, send: () => sendEntry(environment, key, hasUrgentWrite) }));
  }

  for (;;) {
    const batch = takeNextBatch();
    if (batch.length === 0 && hasPulled) return failedKeys.size === 0;

    const isBatchSent = batch.length > 0 && (await sendBatch(environment, batch));
    // After a failure the pull is also a probe: it ends the run when the server is unreachable.
    hasPulled = !isBatchSent;
    if (hasPulled) {
      for (const { key } of batch) failedKeys.add(key);
      await pullChanges(environment);
    }
  }
}
