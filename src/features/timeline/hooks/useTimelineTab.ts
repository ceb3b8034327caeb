import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import type { VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useMemo } from 'react';

import type { PagedList } from '../../../hooks/community/usePages';
import { useRelatedUserIds } from '../../../hooks/community/useRelatedUserIds';
import { useTimeline, type TimelineTab } from './useTimeline';

/** Returns the list of `tab`. The followees are read from the server only once Following is selected. */
export function useTimelineTab(
  tab: TimelineTab,
  filter: VisitFilter,
): { list: PagedList<CardVisit>; hasFollowees: boolean } {
  const isFollowing = tab === 'following';
  const { userIds, isError, refetch } = useRelatedUserIds('followees', { isEnabled: isFollowing });
  const allScope = useMemo(() => ({ filter }), [filter]);
  // Sorted, so that the stored ids and the server's give the same query key.
  const followingScope = useMemo(
    () => (userIds ? { filter, userIds: [...userIds].sort() } : null),
    [filter, userIds],
  );
  const scope = isFollowing ? followingScope : allScope;
  const list = useTimeline(tab, scope);

  return {
    hasFollowees: !!userIds?.length,
    list: {
      ...list,
      status: !scope && isError ? 'error' : list.status,
      refresh: async () => {
        await Promise.all([isFollowing && refetch(), list.refresh()]);
      },
    },
  };
}
