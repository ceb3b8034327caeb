import { spotSchema } from '@meguricho/domain/catalog/spot';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { visitSchema } from '@meguricho/domain/visits/visit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { createActivityOnce } from '../activities/createActivityOnce';
import { firestore } from '../firebase';
import { updateCount } from '../firestore/updateCount';
import { TRIGGER_OPTIONS } from '../options';

const likeSchema = z.object({ id: z.string(), userId: z.string().min(1), visitId: z.string().min(1) });
const likedVisitSchema = visitSchema.pick({ userId: true, spotId: true });

async function createLikeActivity({
  id,
  userId: actorId,
  visitId,
}: z.infer<typeof likeSchema>): Promise<void> {
  const visitRef = firestore.collection('visits').doc(visitId);
  const visit = parseSnapshot(likedVisitSchema, await visitRef.get());
  if (!visit || visit.userId === actorId) return;

  const spotSnapshot = await firestore.collection('spots').doc(visit.spotId).get();
  const spot = parseSnapshot(spotSchema.pick({ name: true }), spotSnapshot);

  await runAccountTransaction([visit.userId, actorId], async (transaction) => {
    // Read in the transaction, so that no activity follows the clean-up of a deleted or private visit.
    const isPublic = (await transaction.get(visitRef)).get('isPrivate') === false;
    if (!isPublic) return;

    await createActivityOnce(transaction, {
      id: `like_${id}`,
      userId: visit.userId,
      kind: 'like',
      actorId,
      visitId,
      spotId: visit.spotId,
      spotName: spot?.name,
    });
  });
}

export const onLikeWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'likes/{likeId}' },
  async ({ data: change }) => {
    if (!change) return;
    const like = parseSnapshot(likeSchema, change.after.exists ? change.after : change.before);
    if (!like) return;

    const likes = firestore.collection('likes');
    await updateCount(
      firestore.collection('visits').doc(like.visitId),
      'likeCount',
      likes.where('visitId', '==', like.visitId),
    );
    if (change.after.exists && (await likes.doc(like.id).get()).exists) await createLikeActivity(like);
  },
);
