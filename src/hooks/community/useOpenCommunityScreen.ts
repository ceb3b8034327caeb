import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { User } from '@meguricho/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';

/** Marks a cache entry as stale, so that the screen reads the server's copy as it opens. */
const AS_STALE = { updatedAt: 0 };

/** Opens a visit or a profile with the data that a list already has, so that it shows at once and offline. */
export function useOpenCommunityScreen() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return {
    openVisit(visit: PublicVisit) {
      queryClient.setQueryData(queryKeys.publicVisit(visit.id), visit, AS_STALE);
      queryClient.setQueryData(queryKeys.user(visit.userId), visit.author, AS_STALE);
      navigation.navigate('VisitDetail', { visitId: visit.id });
    },
    openProfile(user: User) {
      queryClient.setQueryData(queryKeys.user(user.id), user, AS_STALE);
      navigation.navigate('UserProfile', { userId: user.id });
    },
  };
}
