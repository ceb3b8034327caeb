import { collection, doc, query, where, type Firestore } from 'firebase/firestore';

import { setDocumentPresence } from '../firestore/setDocumentPresence';
import { fetchRelatedUserIds } from './relatedUserIds';

export function setBlock(firestore: Firestore, uid: string, blockedUserId: string, isBlocked: boolean) {
  return setDocumentPresence(doc(firestore, 'blocks', `${uid}_${blockedUserId}`), isBlocked, {
    userId: uid,
    blockedUserId,
  });
}

export function fetchBlockedUserIds(
  firestore: Firestore,
  uid: string,
  storedUserIds: readonly string[] = [],
) {
  const blocks = query(collection(firestore, 'blocks'), where('userId', '==', uid));
  return fetchRelatedUserIds(blocks, 'blockedUserId', storedUserIds);
}
