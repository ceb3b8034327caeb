import { getRank } from '@meguricho/domain/progress/rank';
import type { User } from '@meguricho/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankProgress } from '../../../components/badges/RankProgress';
import { Avatar } from '../../../components/ui/Avatar';
import { NavySurface } from '../../../components/ui/NavySurface';
import { StatCard } from '../../../components/ui/StatCard';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const STAT_CARD_OVERLAP = 40;
/** Six full-width characters fill the line at 320 pt, so a longer name takes the smaller heading size. */
const MAX_LARGE_NAME_LENGTH = 6;

interface ProfileSummaryProps {
  user: User;
  hasRankProgress?: boolean;
  /** Buttons above the name, at the trailing edge. */
  actions?: ReactNode;
}

/** The navy top of a profile and its counts. It reaches into the padding of the list that it heads. */
export function ProfileSummary({ user, hasRankProgress = false, actions }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const rank = getRank(user.spotCount);

  return (
    <View>
      <View style={styles.overscrollBackground} />
      <NavySurface isVertical style={styles.navy}>
        <View style={styles.actions}>{actions}</View>
        <View style={hasLargeText ? styles.stackedIdentity : styles.identity}>
          <View style={styles.avatarRing}>
            <Avatar displayName={user.displayName} avatarUrl={user.avatarUrl} size={76} />
          </View>
          <View style={[styles.text, hasLargeText ? styles.fullWidth : styles.fill]}>
            <Text
              role="heading"
              variant={user.displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            >
              {user.displayName}
            </Text>
            <Text variant="captionStrong" color="accentText">
              {t('profile.rank', { rank: t(`common.rank.${rank.code}`), level: rank.level })}
            </Text>
            {hasRankProgress && <RankProgress spotCount={user.spotCount} />}
          </View>
        </View>
      </NavySurface>
      <StatCard
        style={styles.counts}
        stats={[
          { label: t('profile.count.visits'), value: formatNumber(user.visitCount) },
          { label: t('profile.count.places'), value: formatNumber(user.spotCount) },
          {
            label: t('profile.relation.followers'),
            value: formatNumber(user.followerCount),
            onPress: () => navigation.navigate('FollowList', { userId: user.id, relation: 'followers' }),
          },
          {
            label: t('profile.relation.following'),
            value: formatNumber(user.followingCount),
            onPress: () => navigation.navigate('FollowList', { userId: user.id, relation: 'following' }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overscrollBackground: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    left: -SPACING.lg,
    right: -SPACING.lg,
    backgroundColor: FIXED_COLORS.navyGradient[0],
  },
  navy: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: STAT_CARD_OVERLAP + SPACING.xl,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minHeight: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stackedIdentity: { alignItems: 'flex-start', gap: SPACING.sm },
  avatarRing: { padding: 3, borderRadius: RADIUS.full, borderWidth: 2, borderColor: FIXED_COLORS.gold },
  text: { gap: 2 },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  counts: { marginTop: -STAT_CARD_OVERLAP },
});
