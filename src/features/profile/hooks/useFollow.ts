import { useTranslation } from 'react-i18next';

import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useRelatedUserIds, useSetRelatedUser } from '../../../hooks/community/useRelatedUserIds';
import { useToggle } from '../../../hooks/community/useToggle';
import { setFollow } from '../../../services/community/follows';

export function useFollow(userId: string) {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const { uid } = useSession();
  const { userIds: followeeIds, isError } = useRelatedUserIds('followees');
  const setFollowee = useSetRelatedUser('followees');
  const { toggleState, flipValue } = useToggle({
    kind: 'follow',
    id: userId,
    writeValue: async (isFollowing) => {
      await setFollow(firestore, uid, userId, isFollowing);
      await setFollowee(userId, isFollowing);
    },
    failureMessage: t('profile.follow.failed'),
  });

  // Once the request has settled, the list is the truth, because a block also changes it.
  const isFollowing = toggleState?.isSending ? toggleState.value : !!followeeIds?.includes(userId);
  return {
    isFollowing,
    isLoading: followeeIds === undefined && !isError,
    toggleFollow: () => flipValue(isFollowing),
  };
}
