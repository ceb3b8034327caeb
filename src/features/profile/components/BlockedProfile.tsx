import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../components/ui/EmptyState';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { ProfileSummary } from './ProfileSummary';
import { UnblockButton } from './UnblockButton';

export function BlockedProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={useListContentStyle()}>
      <ProfileSummary user={user} />
      <EmptyState
        picture="clouds"
        title={t('profile.blocked.profileTitle', { name: user.displayName })}
        message={t('profile.blocked.profileMessage')}
      />
      <UnblockButton user={user} />
    </ScrollView>
  );
}
