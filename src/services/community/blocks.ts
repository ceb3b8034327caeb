import { collection, doc, query, where, type Firestore } from 'firebase/firestore';

import { fetchDocuments } from '../firestore/fetchDocuments';
import { getStringFields } from '../firestore/getStringFields';
import { setDocumentPresence } from '../firestore/setDocumentPresence';

export function setBlock(firestore: Firestore, uid: string, blockedUserId: string, isBlocked: boolean) {
  return setDocumentPresence(doc(firestore, 'blocks', `${uid}_${blockedUserId}`), isBlocked, {
    userId: uid,
    blockedUserId,
  });
}

export async function fetchBlockedUserIds(firestore: Firestore, uid: string): Promise<string[]> {
  const blocks = await fetchDocuments(query(collection(firestore, 'blocks'), where('userId', '==', uid)));
  return getStringFields(blocks, 'blockedUserId');
}
