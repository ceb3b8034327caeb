import { auth, firestore } from '../firebase';
import { deleteMatchingDocuments } from '../firestore/deleteMatchingDocuments';
import { hasErrorCode } from '../hasErrorCode';

/** Collections whose document id is a uid. They go first: no badge is awarded once they are deleted. */
const COLLECTIONS_KEYED_BY_UID = ['users', 'progress', 'mediaQuotas', 'disabledUsers'];

/** Every other field that holds a uid, by collection. What other users can see comes first. */
const UID_FIELDS = {
  visits: ['userId'],
  media: ['userId'],
  follows: ['followerId', 'followeeId'],
  likes: ['userId'],
  activities: ['userId', 'actorId'],
  blocks: ['userId', 'blockedUserId'],
  pushTokens: ['userId'],
  mediaChunks: ['userId'],
  visitTombstones: ['userId'],
  userBadges: ['userId'],
  bookmarks: ['userId'],
  stampBooks: ['userId'],
  routeCircuits: ['userId'],
  spotRequests: ['userId'],
  moderationReports: ['userId', 'targetUserId'],
  subscriptions: ['userId'],
};

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

/**
 * Deletes an account whose deletion request exists. Safe to repeat after a failure at any step.
 * The triggers of the deleted visits, likes and follows correct other users' documents.
 */
export async function deleteAccount(userId: string): Promise<void> {
  await deleteAuthUser(userId);

  for (const collection of COLLECTIONS_KEYED_BY_UID) {
    await firestore.collection(collection).doc(userId).delete();
  }
  for (const [collection, fields] of Object.entries(UID_FIELDS)) {
    for (const field of fields) {
      await deleteMatchingDocuments(firestore.collection(collection).where(field, '==', userId));
    }
  }

  await firestore.collection('deletionRequests').doc(userId).update({ status: 'done' });
}
