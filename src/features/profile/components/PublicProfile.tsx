import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { usePublicVisits } from '../../../hooks/community/usePublicVisits';
import { BadgeStrip } from './BadgeStrip';
import { FollowButton } from './FollowButton';
import { ProfileSummary } from './ProfileSummary';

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

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
