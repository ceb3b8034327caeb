import { listImages } from '@meguricho/domain/visits/visitImages';

import { runWithTimeout } from '../runWithTimeout';
import type { JournalEnvironment } from './JournalEnvironment';
import { RefusalError } from './JournalRemote';
import type { JournalTables } from './journalTables';
import {
  createDeleteEntry,
  getEntryKey,
  isSaveEntry,
  type DeleteEntry,
  type DocumentEntry,
  type OutboxEntry,
  type Refusal,
  type SaveEntry,
  type SyncedVisit,
  type VisitEntry,
} from './outboxEntries';
import { getUploadPlan, uploadAndRecordFile } from './uploadImages';

/**
 * Stores the server's answer, inside a database update. It writes the cache before it removes the entry: an app
 * that is killed in between only sends the entry again.
 */
export type RecordOutcome = () => Promise<void>;

const NO_OUTCOME: RecordOutcome = async () => {};

/** The server deletes the media that a visit stops referring to, but knows nothing of uploads that never reached it. */
async function removeUnusedUploads(environment: JournalEnvironment, entry: VisitEntry, visit?: SyncedVisit) {
  const usedMediaIds = (visit ? listImages(visit) : []).flatMap((image) => [
    image.mediaId,
    image.thumbnailMediaId,
  ]);
  for (const { mediaId } of Object.values(entry.uploads)) {
    environment.database.assertOpen();
    if (!usedMediaIds.includes(mediaId)) await runWithTimeout(environment.mediaStore.remove(mediaId));
  }
}

async function sendSave(environment: JournalEnvironment, sentEntry: SaveEntry): Promise<RecordOutcome> {
  const { visits, visitOutbox } = environment.database.tables;
  const visit = await environment.remote.writeVisit(sentEntry);
  await removeUnusedUploads(environment, sentEntry, visit);

  return async () => {
    await visits.put([visit]);
    const entry = visitOutbox.rows.get(visit.id);
    if (!isSaveEntry(entry)) return;

    const edits = entry.edits.filter(({ id }) => !sentEntry.edits.some((sentEdit) => sentEdit.id === id));
    if (edits.length === 0) await visitOutbox.remove([visit.id]);
    else await visitOutbox.put([{ ...entry, kind: 'edit', visit, edits, uploads: {}, refusal: null }]);
  };
}

async function sendDelete(environment: JournalEnvironment, entry: DeleteEntry): Promise<RecordOutcome> {
  const { visits, visitOutbox, deletedVisitIds } = environment.database.tables;
  await environment.remote.deleteVisit(entry.visitId);
  await removeUnusedUploads(environment, entry);

  return async () => {
    await deletedVisitIds.put([entry.visitId]);
    await visits.remove([entry.visitId]);
    await visitOutbox.remove([entry.visitId]);
  };
}

async function sendDocument(environment: JournalEnvironment, entry: DocumentEntry): Promise<RecordOutcome> {
  const { documents, documentOutbox } = environment.database.tables;
  const record = await environment.remote.writeDocument(entry.record);

  return async () => {
    const key = getEntryKey(entry);
    await documents.put([record]);
    if (documentOutbox.rows.get(key) === entry) await documentOutbox.remove([key]);
  };
}

function getCurrentEntry(tables: JournalTables, key: string): OutboxEntry | undefined {
  return tables.visitOutbox.rows.get(key) ?? tables.documentOutbox.rows.get(key);
}

async function recordRefusal(tables: JournalTables, entry: OutboxEntry, refusal: Refusal | null) {
  // The user changed the entry meanwhile, so the refusal may not apply to it.
  if (getCurrentEntry(tables, getEntryKey(entry)) !== entry) return;

  if (entry.kind === 'document') return tables.documentOutbox.put([{ ...entry, refusal }]);

  // The create had succeeded and the user deleted the visit on another phone: there is no change to keep.
  const isObsolete = refusal?.reason === 'deletedElsewhere' && isSaveEntry(entry) && entry.edits.length === 0;
  return tables.visitOutbox.put([
    isObsolete ? createDeleteEntry(entry.visitId, entry.uploads) : { ...entry, refusal },
  ]);
}

/** Makes the entry's next request. Resolves to null after an upload, which is never the last one. */
async function sendNextRequest(
  environment: JournalEnvironment,
  entry: OutboxEntry,
): Promise<RecordOutcome | null> {
  if (entry.kind === 'document') return sendDocument(environment, entry);
  if (entry.kind === 'delete') return sendDelete(environment, entry);

  const { tables, store } = environment.database;
  const { nextUpload, progress } = getUploadPlan(tables, entry);
  if (!nextUpload) return sendSave(environment, entry);

  store.setState({ upload: progress });
  await uploadAndRecordFile(environment, entry.visitId, nextUpload);
  return null;
}

/**
 * Sends the entry at `key`, reading it again after each upload because the user can change it meanwhile.
 * It stops after an upload when `shouldYield` returns true. Rejects on a transient error; a refusal is an outcome.
 */
export async function sendEntry(
  environment: JournalEnvironment,
  key: string,
  shouldYield: () => boolean,
): Promise<RecordOutcome> {
  const { tables, assertOpen } = environment.database;
  do {
    assertOpen();
    const entry = getCurrentEntry(tables, key);
    if (!entry) break;
    try {
      const recordOutcome = await sendNextRequest(environment, entry);
      if (recordOutcome) return recordOutcome;
    } catch (error) {
      if (error instanceof RefusalError) return () => recordRefusal(tables, entry, error.refusal);
      throw error;
    }
  } while (!shouldYield());
  return NO_OUTCOME;
}

/** Makes the visit private and leaves the entry in the outbox, so that no upload or refusal keeps it public. */
export async function sendPrivacyEdit(
  { remote, database }: JournalEnvironment,
  entry: SaveEntry,
): Promise<RecordOutcome> {
  const { tables, assertOpen } = database;
  assertOpen();
  try {
    await remote.makeVisitPrivate(entry);
  } catch (error) {
    if (error instanceof RefusalError) return () => recordRefusal(tables, entry, error.refusal);
    throw error;
  }
  const isRefusalResolved = entry.kind === 'edit' && entry.refusal?.reason === 'privateNeedsPremium';
  return isRefusalResolved ? () => recordRefusal(tables, entry, null) : NO_OUTCOME;
}
