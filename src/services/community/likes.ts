import { partition } from 'es-toolkit/array';
import { collection, doc, query, where, type Firestore } from 'firebase/firestore';

import { getStringFields } from '../firestore/getStringFields';
import { countDocumentsIn, fetchDocumentsIn } from '../firestore/inQueries';
import { setDocumentPresence } from '../firestore/setDocumentPresence';

export function setLike(firestore: Firestore, uid: string, visitId: string, isLiked: boolean) {
  return setDocumentPresence(doc(firestore, 'likes', `${uid}_${visitId}`), isLiked, { userId: uid, visitId });
}

/**
 * Resolves to those of `visitIds` that the user likes. One count confirms the likes of `storedLikedIds`, and a second
 * round trip reads them only when one of them is gone.
 */
export async function fetchLikedVisitIds(
  firestore: Firestore,
  uid: string,
  visitIds: readonly string[],
  storedLikedIds: readonly string[],
): Promise<Set<string>> {
  const ownLikes = query(collection(firestore, 'likes'), where('userId', '==', uid));
  const readLikedIds = async (ids: readonly string[]) =>
    getStringFields(await fetchDocumentsIn(ownLikes, 'visitId', ids), 'visitId');

  const [expectedIds, otherIds] = partition(visitIds, (visitId) => storedLikedIds.includes(visitId));
  const [confirmedCount, otherLikedIds] = await Promise.all([
    countDocumentsIn(ownLikes, 'visitId', expectedIds),
    readLikedIds(otherIds),
  ]);
  const confirmedIds = confirmedCount === expectedIds.length ? expectedIds : await readLikedIds(expectedIds);
  return new Set([...confirmedIds, ...otherLikedIds]);
}
