import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { setBlock } from '../../services/community/blocks';
import { useRelatedUserIds, useSetRelatedUser } from './useRelatedUserIds';

/** A list waits for `areBlocksLoading` to end, so that it never shows a blocked user for a moment. */
export function useBlocks() {
  const { userIds, isError } = useRelatedUserIds('blocked');
  const blockedUserIds: ReadonlySet<string> = useMemo(() => new Set(userIds), [userIds]);
  return { blockedUserIds, areBlocksLoading: userIds === undefined && !isError };
}

export function useSetBlock(userId: string) {
  const { firestore } = useServices();
  const { uid } = useSession();
  const setBlockedUser = useSetRelatedUser('blocked');
  const setFollowee = useSetRelatedUser('followees');

  return useMutation({
    // A recycled row drops the previous user's pending state when the key changes.
    mutationKey: ['block', userId],
    mutationFn: (isBlocked: boolean) => setBlock(firestore, uid, userId, isBlocked),
    onSuccess: async (_result, isBlocked) => {
      await setBlockedUser(userId, isBlocked);
      if (!isBlocked) return;
      // The server ends the follows in both directions.
      await setFollowee(userId, false);
    },
  });
}
