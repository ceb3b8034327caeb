import dayjs from 'dayjs';

import { deriveAchievements } from '../../functions/src/progress/deriveAchievements';
import type { StoredProgress } from '../../functions/src/progress/storedProgress';
import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import type { DemoFollow } from './buildCommunity';
import type { DemoVisit } from './buildVisits';
import type { DemoDocument } from './demoDocument';
import type { DemoUser } from './demoUsers';

/** Passes the visits to the server's own derivation one at a time, which dates each badge. */
function replayVisits(visits: readonly DemoVisit[], hasPremium: boolean) {
  const catalog = loadBundledCatalog();
  const progress: StoredProgress = { spots: {}, completedRouteIds: [] };
  const earnedAtByBadgeCode = new Map<string, Date>();
  let achievements = deriveAchievements(progress, { routes: [], savedSpot: null }, hasPremium);

  for (const { content, createdAt } of visits) {
    const { spotId, prefectureCode } = content;
    progress.spots[spotId] = { prefectureCode, visitCount: (progress.spots[spotId]?.visitCount ?? 0) + 1 };
    const change = { routes: catalog.getRoutesForSpot(spotId), savedSpot: content };
    achievements = deriveAchievements(progress, change, hasPremium);
    progress.completedRouteIds = achievements.completedRouteIds;
    for (const badgeCode of achievements.qualifyingBadgeCodes) {
      if (!earnedAtByBadgeCode.has(badgeCode)) earnedAtByBadgeCode.set(badgeCode, createdAt);
    }
  }
  return { progress, totals: achievements.totals, earnedAtByBadgeCode };
}

/** Returns the user's profile, progress and badges. */
export function buildAccountDocuments(
  { uid, displayName, hasPremium }: DemoUser,
  allVisits: readonly DemoVisit[],
  follows: readonly DemoFollow[],
  now: Date,
): DemoDocument[] {
  const visits = allVisits.filter(({ userId }) => userId === uid);
  const { progress, totals, earnedAtByBadgeCode } = replayVisits(visits, hasPremium);

  const profile = {
    authSubject: uid,
    displayName,
    avatarUrl: null,
    avatarMediaId: null,
    createdAt: dayjs(now).subtract(3, 'year').toDate(),
    ...totals,
    badgeCodes: [...earnedAtByBadgeCode.keys()].sort(),
    followerCount: follows.filter(({ followeeId }) => followeeId === uid).length,
    followingCount: follows.filter(({ followerId }) => followerId === uid).length,
    ...(hasPremium && { isPremium: true, premiumUntil: dayjs(now).add(1, 'year').toDate() }),
  };

  return [
    { path: `users/${uid}`, data: profile },
    { path: `progress/${uid}`, data: progress },
    ...[...earnedAtByBadgeCode].map(([badgeCode, earnedAt]) => ({
      path: `userBadges/${uid}_${badgeCode}`,
      data: { userId: uid, badgeCode, earnedAt },
    })),
  ];
}
