import { isDeepStrictEqual } from 'node:util';

import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema } from '@meguricho/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { firestore } from '../firebase';
import { hasActivePremium } from '../premium/storedEntitlement';
import { deriveAchievements, type ProgressChange } from './deriveAchievements';
import { EMPTY_PROGRESS, storedProgressSchema } from './storedProgress';

const publicProgressSchema = userSchema.pick({
  visitCount: true,
  spotCount: true,
  rankLevel: true,
  badgeCodes: true,
});

/** Derives the user's totals, rank, completed routes and new badges from `progress/{uid}`. */
export async function refreshProgress(userId: string, change: ProgressChange): Promise<void> {
  const userRef = firestore.collection('users').doc(userId);
  const progressRef = firestore.collection('progress').doc(userId);

  await runAccountTransaction([userId], async (transaction) => {
    const [userSnapshot, progressSnapshot] = await Promise.all([
      transaction.get(userRef),
      transaction.get(progressRef),
    ]);
    const publicProgress = parseSnapshot(publicProgressSchema, userSnapshot);
    if (!publicProgress) return;

    const progress = parseSnapshot(storedProgressSchema, progressSnapshot) ?? EMPTY_PROGRESS;
    const { totals, completedRouteIds, qualifyingBadgeCodes } = deriveAchievements(
      progress,
      change,
      hasActivePremium(userSnapshot),
    );
    const newBadgeCodes = qualifyingBadgeCodes.filter((code) => !publicProgress.badgeCodes.includes(code));
    // Sorted, because the order of earning would tell other users the order of private visits.
    const badgeCodes = [...publicProgress.badgeCodes, ...newBadgeCodes].sort();

    if (!isDeepStrictEqual({ ...totals, badgeCodes }, publicProgress)) {
      transaction.update(userRef, { ...totals, badgeCodes });
    }
    if (!isDeepStrictEqual(completedRouteIds, progress.completedRouteIds)) {
      transaction.update(progressRef, { completedRouteIds });
    }
    for (const badgeCode of newBadgeCodes) {
      transaction.set(firestore.collection('userBadges').doc(`${userId}_${badgeCode}`), {
        userId,
        badgeCode,
        earnedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
