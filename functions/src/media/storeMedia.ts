import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { UNUSED_UPLOAD_RETENTION_MS } from '@meguricho/domain/media/uploadLifetime';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { computeSha256 } from '../computeSha256';
import { chargeUploadQuota } from './chargeUploadQuota';
import { HttpError } from './HttpError';
import { CHUNK_BYTE_COUNT, getChunkRefs, getMediaRef, mediaMetadataSchema } from './storedMedia';

export const MAX_MEDIA_BYTE_COUNT = 5_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function validateImage(bytes: Buffer): void {
  if (bytes.length > MAX_MEDIA_BYTE_COUNT) {
    throw new HttpError(413, `body must be at most ${MAX_MEDIA_BYTE_COUNT} bytes, received ${bytes.length}`);
  }
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(415, 'body must start with the JPEG signature');
  }
}

async function runUploadTransaction<Result>(
  userId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await runAccountTransaction([userId], operation);
  if (result === null) throw new HttpError(403, `User ${userId} has requested deletion`);
  return result;
}

/** Stores a JPEG image and returns its id. The same `userId` and `path` give the same id and store nothing new. */
export async function storeMedia(userId: string, path: string, bytes: Buffer): Promise<string> {
  validateImage(bytes);
  const mediaId = computeSha256(`${userId}/${path}`);
  const mediaRef = getMediaRef(mediaId);
  const uploadTimes = {
    uploadedAt: FieldValue.serverTimestamp(),
    usageCheckAt: Timestamp.fromMillis(Date.now() + UNUSED_UPLOAD_RETENTION_MS),
  };

  const isStored = await runUploadTransaction(userId, async (transaction) => {
    const isComplete =
      parseSnapshot(mediaMetadataSchema, await transaction.get(mediaRef))?.isComplete ?? false;
    // The update tells a delayed clean-up that the image is needed again.
    if (isComplete) transaction.update(mediaRef, uploadTimes);
    else await chargeUploadQuota(transaction, userId, bytes.length);
    return isComplete;
  });
  if (isStored) return mediaId;

  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  for (const [index, chunkRef] of getChunkRefs(mediaId, chunkCount).entries()) {
    await runUploadTransaction(userId, async (transaction) => {
      const offset = index * CHUNK_BYTE_COUNT;
      transaction.set(chunkRef, { userId, bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) });
      const isComplete = index === chunkCount - 1;
      transaction.set(mediaRef, { userId, chunkCount, byteCount: bytes.length, isComplete, ...uploadTimes });
    });
  }
  return mediaId;
}
