import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';
import { deleteOlderDocuments } from '../firestore/deleteOlderDocuments';
import { TRIGGER_OPTIONS } from '../options';

const blockSchema = z.object({ userId: z.string().min(1), blockedUserId: z.string().min(1) });

/** Ends the follows in both directions and removes the blocked user from the blocker's activity. */
export const onBlockCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'blocks/{blockId}' },
  async ({ data: snapshot }) => {
    if (!snapshot) return;
    const block = parseSnapshot(blockSchema, snapshot);
    if (!block) return;

    const { userId, blockedUserId } = block;
    const follows = firestore.collection('follows');
    const queries = [
      follows.where('followerId', '==', userId).where('followeeId', '==', blockedUserId),
      follows.where('followerId', '==', blockedUserId).where('followeeId', '==', userId),
      firestore.collection('activities').where('userId', '==', userId).where('actorId', '==', blockedUserId),
    ];
    for (const query of queries) await deleteOlderDocuments(query, snapshot, 'createTime');
  },
);
