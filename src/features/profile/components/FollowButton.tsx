import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useSession } from '../../../contexts/SessionContext';
import { useFollow } from '../hooks/useFollow';

/** Renders nothing for the signed-in user. */
export function FollowButton({ userId, isCompact = false }: { userId: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { isFollowing, isLoading, toggleFollow } = useFollow(userId);
  if (userId === uid) return null;

  const icon = isFollowing ? 'checkmark' : 'add';
  return (
    <Button
      isCompact={isCompact}
      variant={isFollowing ? 'outline' : 'accent'}
      icon={isCompact ? undefined : icon}
      label={t(isFollowing ? 'profile.follow.following' : 'profile.follow.follow')}
      isDisabled={isLoading}
      onPress={toggleFollow}
    />
  );
}
