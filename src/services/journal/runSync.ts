import { uniqBy } from 'es-toolkit/array';

import type { JournalEnvironment } from './JournalEnvironment';
import { listOutboxEntries, type JournalTables } from './journalTables';
import { getEntryKey, isSaveEntry, type OutboxEntry, type Refusal } from './outboxEntries';
import { pullChanges } from './pullChanges';
import { sendEntry } from './sendEntry';
import { getUploadPlan } from './uploadImages';

export const MAX_CONCURRENT_WRITES = 10;

/** Only the user can resolve these. The others can end through a renewal or a change on the server. */
const FINAL_REFUSAL_REASONS: readonly Refusal['reason'][] = ['deletedElsewhere', 'imageRefused'];

/** Edits and deletes go first, because they may withdraw something that is public. */
function compareSendOrder(a: OutboxEntry, b: OutboxEntry): number {
  return Number(a.kind === 'create') - Number(b.kind === 'create') || a.queuedAt - b.queuedAt;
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

/** Resolves to whether the server answered for every key. */
async function sendBatch(environment: JournalEnvironment, keys: readonly string[]): Promise<boolean> {
  const results = await Promise.allSettled(keys.map((key) => sendEntry(environment, key)));
  environment.database.store.setState({ upload: null });
  await environment.database.update(async () => {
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
  const attemptedKeys = new Set<string>();
  const failedKeys = new Set<string>();
  let hasPulled = false;

  function isDue(entry: OutboxEntry): boolean {
    const key = getEntryKey(entry);
    if (!entry.refusal) return !failedKeys.has(key);
    return (
      shouldRetryRefused && !attemptedKeys.has(key) && !FINAL_REFUSAL_REASONS.includes(entry.refusal.reason)
    );
  }

  for (;;) {
    const keys = selectBatch(tables, listOutboxEntries(tables).filter(isDue)).map(getEntryKey);
    if (keys.length === 0 && hasPulled) return failedKeys.size === 0;

    keys.forEach((key) => attemptedKeys.add(key));
    const isBatchSent = keys.length > 0 && (await sendBatch(environment, keys));
    // After a failure the pull is also a probe: it ends the run when the server is unreachable.
    hasPulled = !isBatchSent;
    if (hasPulled) {
      keys.forEach((key) => failedKeys.add(key));
      await pullChanges(environment);
    }
  }
}
