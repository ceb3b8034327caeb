import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { EMPTY_VISIT_FILTER } from '@meguricho/domain/visits/visitFilter';
import {
  collection,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { buildInQueries } from '../firestore/inQueries';

/** Returns queries with disjoint results that together match `scope`. An empty `userIds` gives no query. */
export function buildVisitQueries(
  firestore: Firestore,
  { filter = EMPTY_VISIT_FILTER, spotId, userIds }: VisitScope,
): Query[] {
  const conditions = [where('isPrivate', '==', false)];
  if (spotId !== undefined) conditions.push(where('spotId', '==', spotId));
  if (filter.category !== null) conditions.push(where('category', '==', filter.category));
  if (filter.prefectureCode !== null) conditions.push(where('prefectureCode', '==', filter.prefectureCode));
  else if (filter.region !== null) conditions.push(where('region', '==', filter.region));

  const visits = query(
    collection(firestore, 'visits'),
    ...conditions,
    orderBy('visitDate', 'desc'),
    orderBy('createdAt', 'desc'),
  );
  return userIds === undefined ? [visits] : buildInQueries(visits, 'userId', userIds);
}

/** `Timestamp.valueOf()` is a fixed-width string that keeps the microseconds, which epoch milliseconds lose. */
function getSortKey(snapshot: QueryDocumentSnapshot): string {
  return `${snapshot.get('visitDate')} ${snapshot.get('createdAt')?.valueOf()} ${snapshot.id}`;
}

/** Merges the results of `buildVisitQueries` in the server's order, which breaks ties by document id. */
export function mergeVisitResults(results: readonly QueryDocumentSnapshot[][]): QueryDocumentSnapshot[] {
  return results
    .flat()
    .map((snapshot) => ({ snapshot, sortKey: getSortKey(snapshot) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? 1 : -1))
    .map(({ snapshot }) => snapshot);
}
