import type { User } from '@meguricho/domain/users/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { FollowButton } from './FollowButton';
import { ProfileSummary } from './ProfileSummary';
import { PublicBadgeStrip } from './PublicBadgeStrip';

/** Memoised, because the list under it renders again at each step of loading its visits. */
export const PublicProfileHeader = memo(function PublicProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <ProfileSummary user={user} />
      <FollowButton userId={user.id} />
      <PublicBadgeStrip badgeCodes={user.badgeCodes} />
      <SectionHeader title={t('profile.visits')} />
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
