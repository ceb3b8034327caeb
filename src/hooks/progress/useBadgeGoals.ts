import { listBadgeGoals } from '@meguricho/domain/progress/badgeGoals';
import { useMemo } from 'react';

import { useCatalog } from '../catalog/useCatalog';
import { useEarnedBadgeCodes, useProgress } from './useProgress';

/** Returns every badge with the signed-in user's progress towards it, by group. */
export function useBadgeGoals() {
  const progress = useProgress();
  const { routes } = useCatalog();
  const earnedCodes = useEarnedBadgeCodes();
  return useMemo(() => listBadgeGoals(progress, routes, earnedCodes), [progress, routes, earnedCodes]);
}
