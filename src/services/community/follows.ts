import type { User } from '@meguricho/domain/users/user';
import { collection, doc, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getStringFields } from '../firestore/getStringFields';
import { setDocumentPresence } from '../firestore/setDocumentPresence';
import { fetchPageDocuments, getNextCursor, type Page, type PageCursor } from './paging';
import { fetchRelatedUserIds } from './relatedUserIds';
import { fetchUserList } from './users';

const RELATION_FIELDS = {
  followers: { subjectField: 'followeeId', listedField: 'followerId' },
  following: { subjectField: 'followerId', listedField: 'followeeId' },
} as const;
export type FollowRelation = keyof typeof RELATION_FIELDS;

export function setFollow(firestore: Firestore, uid: string, followeeId: string, isFollowing: boolean) {
  return setDocumentPresence(doc(firestore, 'follows', `${uid}_${followeeId}`), isFollowing, {
    followerId: uid,
    followeeId,
  });
}

export function fetchFolloweeIds(firestore: Firestore, uid: string, storedUserIds: readonly string[]) {
  const follows = query(collection(firestore, 'follows'), where('followerId', '==', uid));
  return fetchRelatedUserIds(follows, 'followeeId', storedUserIds);
}

/** Lists the users who follow `userId`, or whom `userId` follows, most recent first. */
export async function fetchFollowPage(
  firestore: Firestore,
  userId: string,
  relation: FollowRelation,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const { subjectField, listedField } = RELATION_FIELDS[relation];
  const follows = await fetchPageDocuments(
    query(collection(firestore, 'follows'), where(subjectField, '==', userId), orderBy('createdAt', 'desc')),
    cursor,
  );
  return {
    items: await fetchUserList(firestore, getStringFields(follows, listedField)),
    nextCursor: getNextCursor(follows),
  };
}
