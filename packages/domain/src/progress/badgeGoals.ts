import { groupBy } from 'es-toolkit/array';

import type { Route } from '../catalog/route';
import { PREFECTURE_COUNT, PREFECTURES } from '../geography/prefectures';
import { COUNT_BADGE_THRESHOLDS, getBadgeCode, parseBadgeCode, type Badge } from './badges';
import { countVisitedSites, type Progress } from './progress';

export const BADGE_GROUPS = ['prefectures', 'routes', 'milestones'] as const;
export type BadgeGroup = (typeof BADGE_GROUPS)[number];

export interface BadgeGoal {
  code: string;
  badge: Badge;
  /** `needsPremium` is a completed route whose badge unlocks on upgrade. */
  status: 'earned' | 'locked' | 'needsPremium';
  /** Can be below `targetCount` for an earned badge, because deleting a visit keeps its badges. */
  currentCount: number;
  targetCount: number;
}

export function countRemaining({ currentCount, targetCount }: BadgeGoal): number {
  return targetCount - currentCount;
}

function getCompletion({ status, currentCount, targetCount }: BadgeGoal): number {
  return status === 'earned' ? Number.MAX_SAFE_INTEGER : currentCount / targetCount;
}

function sortByCompletion(goals: readonly BadgeGoal[]): BadgeGoal[] {
  return [...goals].sort((a, b) => getCompletion(b) - getCompletion(a));
}

/** Lists every badge, earned or not. Prefectures and routes come earned first, then nearest to completion. */
export function listBadgeGoals(
  progress: Progress,
  routes: readonly Route[],
  earnedCodes: ReadonlySet<string>,
): Record<BadgeGroup, BadgeGoal[]> {
  function createGoal(badge: Badge, count: number, targetCount: number): BadgeGoal {
    const code = getBadgeCode(badge);
    const unearnedStatus = badge.kind === 'route' && count === targetCount ? 'needsPremium' : 'locked';
    const status = earnedCodes.has(code) ? 'earned' : unearnedStatus;
    return { code, badge, status, currentCount: Math.min(count, targetCount), targetCount };
  }

  const routeGoals = routes
    .filter((route) => route.siteCount > 0)
    .map((route) =>
      createGoal(
        { kind: 'route', routeId: route.id },
        countVisitedSites(route, progress.visitedSpots),
        route.siteCount,
      ),
    );
  const listedCodes = new Set(routeGoals.map(({ code }) => code));
  const archivedRouteGoals = parseBadgeCodes([...earnedCodes].filter((code) => !listedCodes.has(code)))
    .filter((badge) => badge.kind === 'route')
    .map((badge) => createGoal(badge, 1, 1));

  return {
    prefectures: sortByCompletion(
      PREFECTURES.map(({ code }) =>
        createGoal(
          { kind: 'prefecture', prefectureCode: code },
          progress.spotCountByPrefecture.get(code) ?? 0,
          1,
        ),
      ),
    ),
    routes: sortByCompletion([...routeGoals, ...archivedRouteGoals]),
    milestones: [
      ...COUNT_BADGE_THRESHOLDS.map((spotCount) =>
        createGoal({ kind: 'count', spotCount }, progress.spotCount, spotCount),
      ),
      createGoal({ kind: 'allPrefectures' }, progress.prefectureCount, PREFECTURE_COUNT),
    ],
  };
}

/** Returns the unearned milestone or route badge that is nearest to completion. */
export function findNextGoal({ milestones, routes }: Record<BadgeGroup, BadgeGoal[]>): BadgeGoal | null {
  return sortByCompletion([...milestones, ...routes]).find(({ status }) => status !== 'earned') ?? null;
}

function parseBadgeCodes(badgeCodes: readonly string[]): Badge[] {
  return badgeCodes.map(parseBadgeCode).filter((badge) => badge !== null);
}

const KINDS_BY_PRIORITY: readonly Badge['kind'][] = ['allPrefectures', 'prefecture', 'route', 'count'];

/** Orders badges so that the first few show the best of each kind. Omits unknown codes. */
export function orderFeaturedBadges(badgeCodes: readonly string[]): Badge[] {
  const getSpotCount = (badge: Badge) => (badge.kind === 'count' ? badge.spotCount : 0);
  const badges = parseBadgeCodes(badgeCodes).sort((a, b) => getSpotCount(b) - getSpotCount(a));
  const badgesByKind: Partial<Record<Badge['kind'], Badge[]>> = groupBy(badges, ({ kind }) => kind);
  const bestBadges = KINDS_BY_PRIORITY.flatMap((kind) => badgesByKind[kind]?.slice(0, 1) ?? []);
  const otherBadges = KINDS_BY_PRIORITY.flatMap((kind) => badgesByKind[kind]?.slice(1) ?? []);
  return [...bestBadges, ...otherBadges];
}
