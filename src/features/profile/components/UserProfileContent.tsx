import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { usePublicVisits } from '../../../hooks/usePublicVisits';
import { BadgeStrip } from './BadgeStrip';
import { FollowButton } from './FollowButton';
import { ProfileSummary } from './ProfileSummary';
import { UnblockButton } from './UnblockButton';

export function PublicProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  const list = usePublicVisits({ userId: user.id });

  return (
    <VisitCardList
      list={list}
      hasNavyHeader
      header={
        <View style={styles.header}>
          <ProfileSummary user={user} />
          <FollowButton userId={user.id} />
          <BadgeStrip badgeCodes={user.badgeCodes} isOwner={false} />
          <SectionHeader title={t('profile.visits')} />
        </View>
      }
      emptyState={
        <EmptyState
          picture="gate"
          title={t('profile.empty.title')}
          message={t('profile.empty.other', { name: user.displayName })}
        />
      }
    />
  );
}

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

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
