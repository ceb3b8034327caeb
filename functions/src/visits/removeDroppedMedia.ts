import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { removeMedia } from '../media/removeMedia';

// The rules do not validate the items, and a malformed one must not keep the media of the others.
const imageMediaSchema = z
  .object({ mediaId: z.string().optional(), thumbnailMediaId: z.string().optional() })
  .catch({});
const imageListSchema = z.array(imageMediaSchema).catch([]);

export function getVisitMediaIds(visit: DocumentSnapshot): string[] {
  return [...imageListSchema.parse(visit.get('photos')), ...imageListSchema.parse(visit.get('goshuin'))]
    .flatMap((image) => [image.mediaId, image.thumbnailMediaId])
    .filter((mediaId) => mediaId !== undefined);
}

function excludeMediaOf(visit: DocumentSnapshot, mediaIds: string[]): string[] {
  const usedMediaIds = getVisitMediaIds(visit);
  return mediaIds.filter((mediaId) => !usedMediaIds.includes(mediaId));
}

/** Deletes the media that an edit or a deletion removed from a visit. */
export async function removeDroppedMedia(
  userId: string,
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): Promise<void> {
  const droppedMediaIds = excludeMediaOf(after, getVisitMediaIds(before));
  if (droppedMediaIds.length === 0) return;

  // A later edit, from another phone, can have restored an image.
  const unusedMediaIds = excludeMediaOf(await before.ref.get(), droppedMediaIds);
  for (const mediaId of unusedMediaIds) await removeMedia(userId, mediaId, after.updateTime);
}
