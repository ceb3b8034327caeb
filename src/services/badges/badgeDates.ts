import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { collection, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { fetchDocuments } from '../firestore/fetchDocuments';

const userBadgeSchema = z.object({ badgeCode: z.string(), earnedAt: z.number() });

/** Epoch milliseconds by badge code. */
export const badgeDatesSchema = z.record(z.string(), z.number());
export type BadgeDates = z.infer<typeof badgeDatesSchema>;

export async function fetchBadgeDates(firestore: Firestore, uid: string): Promise<BadgeDates> {
  const snapshots = await fetchDocuments(
    query(collection(firestore, 'userBadges'), where('userId', '==', uid)),
  );
  return Object.fromEntries(
    parseSnapshots(userBadgeSchema, snapshots).map(({ badgeCode, earnedAt }) => [badgeCode, earnedAt]),
  );
}
