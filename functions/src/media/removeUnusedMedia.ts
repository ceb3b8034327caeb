import { FUNCTIONS_REGION } from '@meguricho/domain/firestore/functionsRegion';
import { FieldValue, GrpcStatus, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { firestore } from '../firebase';
import { hasErrorCode } from '../hasErrorCode';
import { getVisitMediaIds } from '../visits/removeDroppedMedia';
import { removeMedia } from './removeMedia';

async function readUsedMediaIds(userId: string): Promise<Set<unknown>> {
  const [user, visits] = await Promise.all([
    firestore.collection('users').doc(userId).get(),
    firestore.collection('visits').where('userId', '==', userId).select('photos', 'goshuin').get(),
  ]);
  return new Set([user.get('avatarMediaId'), ...visits.docs.flatMap(getVisitMediaIds)]);
}

/** From here on, the trigger of the visit or profile that drops the image deletes it. */
async function endUsageCheck(mediaRef: DocumentReference): Promise<void> {
  try {
    await mediaRef.update({ usageCheckAt: FieldValue.delete() });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}

/** Checks each upload once, at its `usageCheckAt`, and deletes it unless a visit or the profile refers to it. */
export const removeUnusedMedia = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every day 04:00', timeZone: 'Asia/Tokyo', timeoutSeconds: 1800 },
  async () => {
    const dueMedia = await firestore
      .collection('media')
      .where('usageCheckAt', '<=', Timestamp.now())
      .select('userId')
      .get();

    for (const userId of new Set<string>(dueMedia.docs.map((media) => media.get('userId')))) {
      const usedMediaIds = await readUsedMediaIds(userId);
      for (const media of dueMedia.docs.filter((candidate) => candidate.get('userId') === userId)) {
        if (usedMediaIds.has(media.id)) await endUsageCheck(media.ref);
        else await removeMedia(userId, media.id, media.updateTime);
      }
    }
  },
);
