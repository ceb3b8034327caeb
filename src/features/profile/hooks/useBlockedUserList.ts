import type { User } from '@meguricho/domain/users/user';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useBlocks } from '../../../hooks/community/useBlocks';
import { getPagedListStatus, usePages, type PagedList } from '../../../hooks/community/usePages';
import { fetchBlockedUserIds } from '../../../services/community/blocks';
import { fetchUserList } from '../../../services/community/users';

/** Reads the blocks again, so that the list includes those made on another phone. */
export function useBlockedUserList(): PagedList<User> {
  const { firestore } = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  const { blockedUserIds } = useBlocks();
  const isItemVisible = (user: User) => blockedUserIds.has(user.id);

  const { pages, controls } = usePages({
    queryKey: queryKeys.blockedUsers(),
    fetchPage: async () => {
      const userIds = await fetchBlockedUserIds(firestore, uid);
      queryClient.setQueryData(queryKeys.blockedUserIds(), userIds);
      return { items: await fetchUserList(firestore, userIds), nextCursor: null };
    },
    isItemVisible,
  });

  const items = pages?.[0]?.items.filter(isItemVisible) ?? [];
  return { ...controls, items, status: getPagedListStatus(items, controls) };
}
