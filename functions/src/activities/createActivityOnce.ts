import { activitySubjectSchema, type ActivitySubject } from '@meguricho/domain/community/activity';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../firebase';

interface NewActivity extends Partial<ActivitySubject> {
  /** Identifies the event, so that a repeated event or a second toggle finds the first activity. */
  id: string;
  userId: string;
  kind: ActivitySubject['kind'];
}

/** Creates the activity unless it exists or the recipient has blocked the actor. */
export async function createActivityOnce(
  transaction: Transaction,
  { id, userId, ...subject }: NewActivity,
): Promise<void> {
  const activityRef = firestore.collection('activities').doc(id);
  const blockRefs = subject.actorId
    ? [firestore.collection('blocks').doc(`${userId}_${subject.actorId}`)]
    : [];
  const snapshots = await transaction.getAll(activityRef, ...blockRefs);
  if (snapshots.some((document) => document.exists)) return;

  transaction.create(activityRef, {
    ...activitySubjectSchema.parse(subject),
    userId,
    isRead: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}
