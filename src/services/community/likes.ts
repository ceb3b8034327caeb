import { collection, doc, query, where, type Firestore } from 'firebase/firestore';

import { getStringFields } from '../firestore/getStringFields';
import { fetchDocumentsIn } from '../firestore/inQueries';
import { setDocumentPresence } from '../firestore/setDocumentPresence';

export function setLike(firestore: Firestore, uid: string, visitId: string, isLiked: boolean) {
  return setDocumentPresence(doc(firestore, 'likes', `${uid}_${visitId}`), isLiked, { userId: uid, visitId });
}

/** Resolves to those of `visitIds` that the user likes. */
export async function fetchLikedVisitIds(firestore: Firestore, uid: string, visitIds: readonly string[]) {
  const ownLikes = query(collection(firestore, 'likes'), where('userId', '==', uid));
  return new Set(getStringFields(await fetchDocumentsIn(ownLikes, 'visitId', visitIds), 'visitId'));
}
