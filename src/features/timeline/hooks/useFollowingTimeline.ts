import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import type { VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useMemo } from 'react';

import type { PagedList } from '../../../hooks/community/usePages';
import { useRelatedUserIds } from '../../../hooks/community/useRelatedUserIds';
import { useTimeline } from './useTimeline';

export function useFollowingTimeline(filter: VisitFilter): {
  list: PagedList<CardVisit>;
  hasFollowees: boolean;
} {
  const { userIds, isError, refetch } = useRelatedUserIds('followees');
  // Sorted, so that the stored ids and the server's give the same query key.
  const scope = useMemo(() => (userIds ? { filter, userIds: [...userIds].sort() } : null), [filter, userIds]);
  const list = useTimeline('following', scope);

  return {
    hasFollowees: !!userIds?.length,
    list: {
      ...list,
      status: !scope && isError ? 'error' : list.status,
      refresh: async () => {
        await Promise.all([refetch(), list.refresh()]);
      },
    },
  };
}
