import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { fetchBlockedUserIds } from '../../services/community/blocks';
import { fetchFolloweeIds } from '../../services/community/follows';
import { usePersistValue, useStoredValue } from '../useStoredCopy';

const RELATIONS = {
  followees: { queryKey: queryKeys.followeeIds(), fetchUserIds: fetchFolloweeIds },
  blocked: { queryKey: queryKeys.blockedUserIds(), fetchUserIds: fetchBlockedUserIds },
};
type Relation = keyof typeof RELATIONS;

const userIdsSchema = z.array(z.string()).readonly();

/** The users whom the signed-in user follows or blocks. Checked once a launch, and kept for offline use. */
export function useRelatedUserIds(relation: Relation, { isEnabled = true } = {}) {
  const { firestore } = useServices();
  const { uid } = useSession();
  const { queryKey, fetchUserIds } = RELATIONS[relation];

  const storedUserIds = useStoredValue(relation, userIdsSchema);
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchUserIds(firestore, uid, storedUserIds ?? []),
    enabled: isEnabled && storedUserIds !== undefined,
    staleTime: Infinity,
  });
  usePersistValue(relation, data);

  return { userIds: data ?? storedUserIds ?? undefined, isError, refetch };
}

/** Returns a function that records a change which the server has confirmed, without reading the list again. */
export function useSetRelatedUser(relation: Relation) {
  const queryClient = useQueryClient();

  return useCallback(
    (userId: string, isRelated: boolean) => {
      const { queryKey } = RELATIONS[relation];
      const userIds = queryClient.getQueryData<readonly string[]>(queryKey);
      // With only the stored copy at hand, there is no list in the cache to change.
      if (!userIds) return queryClient.invalidateQueries({ queryKey });

      const otherIds = userIds.filter((id) => id !== userId);
      queryClient.setQueryData(queryKey, isRelated ? [...otherIds, userId] : otherIds);
      return Promise.resolve();
    },
    [queryClient, relation],
  );
}
