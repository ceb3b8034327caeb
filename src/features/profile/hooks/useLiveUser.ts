import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { subscribeToUser } from '../../../services/community/users';
import { useUser } from './useUser';

/** Like `useUser`, and follows the counts that the server recomputes after a follow or a block. */
export function useLiveUser(userId: string) {
  const { firestore } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToUser(firestore, userId, (user) => queryClient.setQueryData(queryKeys.user(userId), user)),
    [firestore, queryClient, userId],
  );

  return useUser(userId);
}
