import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { runWithTimeout } from '../runWithTimeout';

const userBadgeSchema = z.object({ badgeCode: z.string(), earnedAt: z.number() });

/** Epoch milliseconds by badge code. */
export const badgeDatesSchema = z.record(z.string(), z.number());
export type BadgeDates = z.infer<typeof badgeDatesSchema>;

export async function fetchBadgeDates(firestore: Firestore, uid: string): Promise<BadgeDates> {
  const { docs } = await runWithTimeout(
    getDocsFromServer(query(collection(firestore, 'userBadges'), where('userId', '==', uid))),
  );
  return Object.fromEntries(
    parseSnapshots(userBadgeSchema, docs).map(({ badgeCode, earnedAt }) => [badgeCode, earnedAt]),
  );
}
