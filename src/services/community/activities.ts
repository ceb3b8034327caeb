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

/** Enough to find a visible activity behind a few hidden ones, at a small cost on every launch. */
const LATEST_ACTIVITY_COUNT = 3;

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

export function subscribeToLatestActivities(
  firestore: Firestore,
  uid: string,
  onActivities: (activities: Activity[]) => void,
): () => void {
  return onSnapshot(
    query(buildActivityQuery(firestore, uid), limit(LATEST_ACTIVITY_COUNT)),
    (snapshot) => onActivities(parseSnapshots(activitySchema, snapshot.docs)),
    () => onActivities([]),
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
