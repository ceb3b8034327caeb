import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { createActivityOnce } from '../activities/createActivityOnce';
import { firestore } from '../firebase';
import { updateCount } from '../firestore/updateCount';
import { TRIGGER_OPTIONS } from '../options';

const followSchema = z.object({
  id: z.string(),
  followerId: z.string().min(1),
  followeeId: z.string().min(1),
});

export const onFollowWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'follows/{followId}' },
  async ({ data: change }) => {
    if (!change) return;
    const follow = parseSnapshot(followSchema, change.after.exists ? change.after : change.before);
    if (!follow) return;

    const { id, followerId, followeeId } = follow;
    const users = firestore.collection('users');
    const follows = firestore.collection('follows');
    await updateCount(users.doc(followeeId), 'followerCount', follows.where('followeeId', '==', followeeId));
    await updateCount(users.doc(followerId), 'followingCount', follows.where('followerId', '==', followerId));
    if (!change.after.exists) return;

    await runAccountTransaction([followerId, followeeId], async (transaction) => {
      if (!(await transaction.get(follows.doc(id))).exists) return;
      await createActivityOnce(transaction, {
        id: `follow_${id}`,
        userId: followeeId,
        kind: 'follow',
        actorId: followerId,
      });
    });
  },
);
