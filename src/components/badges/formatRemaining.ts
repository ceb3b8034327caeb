import { countRemaining, type BadgeGoal } from '@meguricho/domain/progress/badgeGoals';
import type { TFunction } from 'i18next';

/** Says what is left to do for a badge that is not earned yet. */
export function formatRemaining(goal: BadgeGoal, t: TFunction): string {
  if (goal.status === 'needsPremium') return t('badges.needsPremium');
  if (goal.badge.kind === 'prefecture') return t('badges.notVisited');
  return t('badges.remaining', { count: countRemaining(goal) });
}
