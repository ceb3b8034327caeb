import { isDeepStrictEqual } from 'node:util';

import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema } from '@meguricho/domain/users/user';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { firestore } from '../firebase';
import { hasErrorCode } from '../hasErrorCode';
import { hasActivePremium } from '../premium/storedEntitlement';
import { deriveAchievements, type ProgressChange } from './deriveAchievements';
import { storedProgressSchema } from './storedProgress';

const publicProgressSchema = userSchema.pick({
  visitCount: true,
  spotCount: true,
  rankLevel: true,
  badgeCodes: true,
});

/** Rejects with FAILED_PRECONDITION when the user or the progress document changes between read and write. */
async function writeAchievements(userId: string, change: ProgressChange): Promise<void> {
  const [userSnapshot, progressSnapshot] = await firestore.getAll(
    firestore.collection('users').doc(userId),
    firestore.collection('progress').doc(userId),
  );
  if (!userSnapshot || !progressSnapshot) return;
  const publicProgress = parseSnapshot(publicProgressSchema, userSnapshot);
  const progress = parseSnapshot(storedProgressSchema, progressSnapshot);
  if (!publicProgress || !progress) return;

  const { totals, completedRouteIds, qualifyingBadgeCodes } = deriveAchievements(
    progress,
    change,
    hasActivePremium(userSnapshot),
  );
  const newBadgeCodes = qualifyingBadgeCodes.filter((code) => !publicProgress.badgeCodes.includes(code));
  // Sorted, because the order of earning would tell other users the order of private visits.
  const userFields = { ...totals, badgeCodes: [...publicProgress.badgeCodes, ...newBadgeCodes].sort() };
  if (isDeepStrictEqual([userFields, completedRouteIds], [publicProgress, progress.completedRouteIds]))
    return;

  const batch = firestore.batch();
  batch.update(progressSnapshot.ref, { completedRouteIds }, { lastUpdateTime: progressSnapshot.updateTime });
  batch.update(userSnapshot.ref, userFields, { lastUpdateTime: userSnapshot.updateTime });
  for (const badgeCode of newBadgeCodes) {
    batch.set(firestore.collection('userBadges').doc(`${userId}_${badgeCode}`), {
      userId,
      badgeCode,
      earnedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

/**
 * Derives the user's totals, rank, completed routes and new badges from `progress/{uid}`.
 *
 * It uses preconditions because concurrent transactions that read and write the same documents deadlock.
 * A failed precondition means that another event has committed, so the retries end when the events do.
 */
export async function refreshProgress(userId: string, change: ProgressChange): Promise<void> {
  try {
    await writeAchievements(userId, change);
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
    await refreshProgress(userId, change);
  }
}
