import { type Activity, activitySchema } from '@meguricho/domain/community/activity';
import type { ListedActivity } from '@meguricho/domain/community/listedActivity';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { runWithTimeout } from '../runWithTimeout';
import { fetchPageDocuments, getNextCursor, type Page, type PageCursor } from './paging';
import { fetchUsers } from './users';

function buildActivityQuery(firestore: Firestore, uid: string) {
  return query(collection(firestore, 'activities'), where('userId', '==', uid), orderBy('createdAt', 'desc'));
}

export async function fetchActivityPage(
  firestore: Firestore,
  uid: string,
  cursor: PageCursor | null,
): Promise<Page<ListedActivity>> {
  const snapshots = await fetchPageDocuments(buildActivityQuery(firestore, uid), cursor);
  const activities = parseSnapshots(activitySchema, snapshots);
  const actorsById = await fetchUsers(
    firestore,
    activities.flatMap((activity) => activity.actorId ?? []),
  );
  return {
    items: activities.map((activity) => ({
      ...activity,
      actor: actorsById.get(activity.actorId ?? '') ?? null,
    })),
    nextCursor: getNextCursor(snapshots),
  };
}

/** The server deletes the activities that the app hides, so the newest one stands for the whole list. */
export function subscribeToNewestActivity(
  firestore: Firestore,
  uid: string,
  onActivity: (activity: Activity | null) => void,
): () => void {
  return onSnapshot(
    query(buildActivityQuery(firestore, uid), limit(1)),
    (snapshot) => onActivity(parseSnapshots(activitySchema, snapshot.docs)[0] ?? null),
    () => onActivity(null),
  );
}

/** Never rejects: an activity that could not be marked stays unread, and is marked when it is next shown. */
export async function markActivitiesRead(
  firestore: Firestore,
  activityIds: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    activityIds.map((id) => runWithTimeout(updateDoc(doc(firestore, 'activities', id), { isRead: true }))),
  );
}
