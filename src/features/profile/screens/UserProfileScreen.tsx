import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyMenu } from '../../../components/community/SafetyMenu';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { useSession } from '../../../contexts/SessionContext';
import { useBlocks } from '../../../hooks/community/useBlocks';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { BlockedProfile } from '../components/BlockedProfile';
import { ProfileSkeleton } from '../components/ProfileSkeleton';
import { PublicProfile } from '../components/PublicProfile';
import { useLiveUser } from '../hooks/useLiveUser';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { uid } = useSession();
  const { user, status, retry } = useLiveUser(userId);
  const isBlocked = useBlocks().blockedUserIds.has(userId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!user) {
    return (
      <Screen isScrollable header={<Header />}>
        {status === 'loading' && <ProfileSkeleton />}
        {status === 'error' && <ErrorState onRetry={retry} />}
        {status === 'ready' && <NotAvailableState message={t('profile.notAvailable')} />}
      </Screen>
    );
  }

  const header = (
    <Header>
      {userId !== uid && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('community.safetyMenu')}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
    </Header>
  );

  return (
    <Screen key={userId} hasNavyTop header={header}>
      {isBlocked ? <BlockedProfile user={user} /> : <PublicProfile user={user} />}
      <SafetyMenu userId={userId} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}
