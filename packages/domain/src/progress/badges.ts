import { PREFECTURE_COUNT, prefectureCodeSchema } from '../geography/prefectures';

/** Numbers of distinct spots that earn a count badge. */
export const COUNT_BADGE_THRESHOLDS = [1, 10, 50, 100, 300, 500, 1000] as const;

export type Badge =
  | { kind: 'prefecture'; prefectureCode: number }
  | { kind: 'count'; spotCount: number }
  | { kind: 'route'; routeId: string }
  | { kind: 'allPrefectures' };

export function getBadgeCode(badge: Badge): string {
  switch (badge.kind) {
    case 'prefecture':
      return `prefecture:${badge.prefectureCode}`;
    case 'count':
      return `count:${badge.spotCount}`;
    case 'route':
      return `route:${badge.routeId}`;
    case 'allPrefectures':
      return 'allPrefectures';
  }
}

/** Returns null for a code that this release does not know. */
export function parseBadgeCode(badgeCode: string): Badge | null {
  const [kind, reference = ''] = badgeCode.split(':');
  if (kind === 'allPrefectures') return { kind };
  if (kind === 'route' && reference) return { kind, routeId: reference };
  if (kind === 'count' && Number(reference) > 0) return { kind, spotCount: Number(reference) };
  if (kind === 'prefecture' && prefectureCodeSchema.safeParse(Number(reference)).success) {
    return { kind, prefectureCode: Number(reference) };
  }
  return null;
}

export interface BadgeCriteria {
  spotCount: number;
  /** Distinct codes. */
  prefectureCodes: readonly number[];
  completedRouteIds: readonly string[];
  hasPremium: boolean;
}

/** Returns the badges that `criteria` qualifies for now. Badges earned earlier are kept by the caller. */
export function getQualifyingBadges({
  spotCount,
  prefectureCodes,
  completedRouteIds,
  hasPremium,
}: BadgeCriteria): Badge[] {
  const badges: Badge[] = prefectureCodes.map((prefectureCode) => ({ kind: 'prefecture', prefectureCode }));
  for (const threshold of COUNT_BADGE_THRESHOLDS) {
    if (spotCount >= threshold) badges.push({ kind: 'count', spotCount: threshold });
  }
  if (hasPremium) {
    for (const routeId of completedRouteIds) badges.push({ kind: 'route', routeId });
  }
  if (prefectureCodes.length === PREFECTURE_COUNT) badges.push({ kind: 'allPrefectures' });
  return badges;
}
