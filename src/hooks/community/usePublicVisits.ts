import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../constants/queryKeys';
import { fetchPublicVisit } from '../../services/community/publicVisits';
import { getLoadStatus } from '../getLoadStatus';
import { useBlocks } from './useBlocks';
import type { PagedList } from './usePages';
import { useVisitCards, useVisitPages } from './useVisitPages';
import { useVisitViewer } from './useVisitViewer';

/** The public visits to one spot or by one user, newest first. */
export function usePublicVisits({
  spotId,
  userId,
}: {
  spotId?: string;
  userId?: string;
}): PagedList<CardVisit> {
  const scope: VisitScope = useMemo(
    () => ({ spotId, userIds: userId === undefined ? undefined : [userId] }),
    [spotId, userId],
  );
  const { pages, controls } = useVisitPages(scope);
  const visits = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return useVisitCards(scope, visits, controls);
}

/** `visit` is null with status `ready` when it is deleted or private, or its author is blocked. */
export function usePublicVisit(visitId: string) {
  const viewer = useVisitViewer();
  const { blockedUserIds, areBlocksLoading } = useBlocks();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.publicVisit(visitId),
    queryFn: () => fetchPublicVisit(viewer, visitId),
    staleTime: 0,
  });

  const isVisible = !!data && !areBlocksLoading && !blockedUserIds.has(data.userId);
  return {
    visit: isVisible ? data : null,
    status: getLoadStatus(data !== undefined && !areBlocksLoading, isError),
    retry: () => refetch(),
  };
}
