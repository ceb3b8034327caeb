import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { getLoadStatus } from '../../../hooks/getLoadStatus';
import { fetchUser } from '../../../services/community/users';

/** `user` is null with status `ready` for a deleted or unknown user. */
export function useUser(userId: string) {
  const { firestore } = useServices();
  const { uid, profile } = useSession();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.user(userId),
    queryFn: () => fetchUser(firestore, userId),
    enabled: userId !== uid,
  });

  const user = userId === uid ? profile : data;
  return { user: user ?? null, status: getLoadStatus(user !== undefined, isError), retry: () => refetch() };
}
