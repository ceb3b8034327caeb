import { isUploadReusable } from '@meguricho/domain/media/uploadLifetime';
import type { StoredMedia } from '@meguricho/domain/visits/visit';
import pRetry, { AbortError } from 'p-retry';

import { getImagePath } from '../files/filePaths';
import { MediaRefusedError, UPLOAD_TIMEOUT_MS } from '../media/MediaStore';
import { runWithTimeout } from '../runWithTimeout';
import type { JournalEnvironment } from './JournalEnvironment';
import { RefusalError } from './JournalRemote';
import type { JournalTables } from './journalTables';
import type { SaveEntry } from './outboxEntries';
import { applyEntry, listUploads, type ImageUpload } from './pendingVisits';

const UPLOAD_RETRY_COUNT = 3;
const UPLOAD_RETRY_DELAY_MS = 500;

function countImages(uploads: readonly ImageUpload[]): number {
  return new Set(uploads.map(({ imageId }) => imageId)).size;
}

export function getUploadPlan(tables: JournalTables, entry: SaveEntry) {
  const uploads = listUploads(applyEntry(entry, tables.visits.rows.get(entry.visitId)));
  const remainingUploads = uploads.filter(({ mediaPath }) => {
    const finishedUpload = entry.uploads[mediaPath];
    return !finishedUpload || !isUploadReusable(finishedUpload.uploadedAt, Date.now());
  });
  const totalCount = countImages(uploads);
  return {
    nextUpload: remainingUploads[0],
    progress: {
      visitId: entry.visitId,
      uploadedCount: totalCount - countImages(remainingUploads),
      totalCount,
    },
  };
}

async function uploadFile(
  { uid, fileStore, mediaStore, database }: JournalEnvironment,
  { imageId, size, mediaPath }: ImageUpload,
): Promise<StoredMedia> {
  const path = getImagePath(uid, imageId, size);
  const refusalError = new RefusalError({ reason: 'imageRefused', imageId });
  if (!(await fileStore.hasFile(path))) throw refusalError;

  async function attemptUpload() {
    // The media store uploads as whoever is signed in, which is someone else after a sign-out.
    if (!database.isOpen()) throw new AbortError(`Upload of ${mediaPath} was cancelled`);
    try {
      return await runWithTimeout(mediaStore.upload(fileStore.getUri(path), mediaPath), UPLOAD_TIMEOUT_MS);
    } catch (cause) {
      if (cause instanceof MediaRefusedError) throw new AbortError(refusalError);
      // fetch() rejects with a TypeError, which p-retry does not retry unless it knows the message.
      throw new Error(`Upload of ${mediaPath} failed`, { cause });
    }
  }

  return pRetry(attemptUpload, { retries: UPLOAD_RETRY_COUNT, minTimeout: UPLOAD_RETRY_DELAY_MS });
}

/** Uploads one file and records it in the outbox, so that a later attempt resumes after it. */
export async function uploadAndRecordFile(
  environment: JournalEnvironment,
  visitId: string,
  upload: ImageUpload,
) {
  const { tables, update } = environment.database;
  const media = { ...(await uploadFile(environment, upload)), uploadedAt: Date.now() };
  await update(async () => {
    const entry = tables.visitOutbox.rows.get(visitId);
    if (!entry) return;
    await tables.visitOutbox.put([{ ...entry, uploads: { ...entry.uploads, [upload.mediaPath]: media } }]);
  });
}
