import { startAfter, Timestamp, type DocumentSnapshot, type QueryConstraint } from 'firebase/firestore';

import type { ChangeCursor } from './changeCursor';

/** Returns null when `timestampField` holds a value of another type. */
export function getChangeCursor(snapshot: DocumentSnapshot, timestampField: string): ChangeCursor | null {
  const timestamp: unknown = snapshot.get(timestampField);
  if (!(timestamp instanceof Timestamp)) return null;
  return { seconds: timestamp.seconds, nanoseconds: timestamp.nanoseconds, id: snapshot.id };
}

/** For a query that is ordered by the timestamp and then by document id. */
export function startAfterCursor({ seconds, nanoseconds, id }: ChangeCursor): QueryConstraint {
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}
