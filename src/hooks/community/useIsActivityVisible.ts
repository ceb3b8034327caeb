import type { Activity } from '@meguricho/domain/community/activity';
import { useMemo } from 'react';

import { useVisits } from '../journal/useJournal';
import { useBlocks } from './useBlocks';

/** Returns a predicate that hides blocked users' activities, and likes of visits now private or deleted. */
export function useIsActivityVisible(): (activity: Activity) => boolean {
  const { blockedUserIds } = useBlocks();
  const visits = useVisits();

  return useMemo(() => {
    const publicVisitIds = new Set(visits.filter((visit) => !visit.isPrivate).map((visit) => visit.id));
    return ({ actorId, visitId }) =>
      (actorId === null || !blockedUserIds.has(actorId)) && (visitId === null || publicVisitIds.has(visitId));
  }, [blockedUserIds, visits]);
}
