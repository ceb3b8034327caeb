import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { isMediaId } from '@meguricho/domain/media/mediaId';
import type { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../firebase';
import { getChunkRefs, getMediaRef, mediaMetadataSchema } from './storedMedia';

/**
 * Deletes an image if `userId` uploaded it: the ids in a visit or profile are client input and can be anyone's.
 * An image that was uploaded again after `droppedAt` is kept, because a pending edit refers to it.
 */
export async function removeMedia(userId: string, mediaId: string, droppedAt?: Timestamp): Promise<void> {
  if (!isMediaId(mediaId)) return;

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getMediaRef(mediaId));
    const metadata = parseSnapshot(mediaMetadataSchema, snapshot);
    if (metadata?.userId !== userId) return;
    if (droppedAt && snapshot.updateTime && snapshot.updateTime > droppedAt) return;

    transaction.delete(snapshot.ref);
    for (const chunkRef of getChunkRefs(mediaId, metadata.chunkCount)) transaction.delete(chunkRef);
  });
}
