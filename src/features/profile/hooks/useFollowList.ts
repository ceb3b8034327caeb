import type { User } from '@meguricho/domain/users/user';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useBlocks } from '../../../hooks/community/useBlocks';
import { getPagedListStatus, usePages, type PagedList } from '../../../hooks/community/usePages';
import { fetchFollowPage, type FollowRelation } from '../../../services/community/follows';

export function useFollowList(userId: string, relation: FollowRelation): PagedList<User> {
  const { firestore } = useServices();
  const { blockedUserIds } = useBlocks();
  const isItemVisible = (user: User) => !blockedUserIds.has(user.id);

  const { pages, controls } = usePages({
    queryKey: queryKeys.followList(userId, relation),
    fetchPage: (cursor) => fetchFollowPage(firestore, userId, relation, cursor),
    isItemVisible,
  });

  const items = pages?.flatMap((page) => page.items).filter(isItemVisible) ?? [];
  return { ...controls, items, status: getPagedListStatus(items, controls) };
}
