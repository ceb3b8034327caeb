import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { visitSchema } from '@meguricho/domain/visits/visit';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore } from '../firebase';
import { deleteMatchingDocuments } from '../firestore/deleteMatchingDocuments';
import { deleteOlderDocuments } from '../firestore/deleteOlderDocuments';
import { TRIGGER_OPTIONS } from '../options';
import { spotLocationSchema } from '../progress/storedProgress';
import { updateVisitProgress } from '../progress/updateVisitProgress';
import { removeDroppedMedia } from './removeDroppedMedia';
import { tombstoneVisit } from './tombstoneVisit';

const visibilitySchema = visitSchema.pick({ userId: true, isPrivate: true });

export const onVisitWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'visits/{visitId}' },
  async ({ data: change, params: { visitId } }) => {
    if (!change) return;
    const before = parseSnapshot(visibilitySchema, change.before);
    const after = parseSnapshot(visibilitySchema, change.after);
    const userId = (after ?? before)?.userId;
    if (!userId) return;

    const activities = firestore.collection('activities').where('visitId', '==', visitId);
    if (!change.after.exists) {
      await tombstoneVisit(userId, visitId);
      await deleteMatchingDocuments(activities);
      await deleteMatchingDocuments(firestore.collection('likes').where('visitId', '==', visitId));
    } else if (after?.isPrivate && before?.isPrivate === false) {
      await deleteOlderDocuments(activities, change.after, 'createTime');
    }

    await updateVisitProgress(
      userId,
      parseSnapshot(spotLocationSchema, change.before),
      parseSnapshot(spotLocationSchema, change.after),
    );
    await removeDroppedMedia(userId, change.before, change.after);
  },
);
