import { RANKS, type Rank } from '@meguricho/domain/progress/rank';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankSeal } from '../../../components/art/RankSeal';
import { RankProgress } from '../../../components/badges/RankProgress';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Text } from '../../../components/ui/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { joinDetails } from '../../../i18n/createFormatter';

const MIN_ITEM_WIDTH = 114;

/** The user's rank, the progress to the next one, and the list of all ranks. */
export const RankCard = memo(function RankCard() {
  const { t } = useTranslation();
  const { rank, spotCount } = useProgress();

  return (
    <NavySurface style={styles.card}>
      <View style={styles.current}>
        <RankSeal rank={rank} size={76} />
        <View style={styles.summary}>
          <Text variant="overline" color="accentText">
            {t('badges.rank.level', { level: rank.level })}
          </Text>
          <Text variant="heading">{t(`common.rank.${rank.code}`)}</Text>
          <RankProgress spotCount={spotCount} />
        </View>
      </View>
      <View role="list" aria-label={t('badges.rank.listLabel')} style={styles.rankList}>
        {RANKS.map((listedRank) => (
          <RankListItem key={listedRank.level} rank={listedRank} isReached={listedRank.level <= rank.level} />
        ))}
      </View>
    </NavySurface>
  );
});

function RankListItem({ rank, isReached }: { rank: Rank; isReached: boolean }) {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_ITEM_WIDTH);
  const name = t(`common.rank.${rank.code}`);
  const requirement =
    rank.minSpotCount > 0 ? t('common.placeCount', { count: rank.minSpotCount }) : t('badges.rank.start');

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(name, requirement, isReached && t('badges.rank.reached'))}
      style={[styles.item, { width: `${100 / columnCount}%` }]}
    >
      <RankSeal rank={rank} isLocked={!isReached} size={30} />
      <View style={styles.itemText}>
        <Text
          variant="captionStrong"
          color={isReached ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.5}
        >
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {requirement}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
  current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  summary: { flex: 1 },
  rankList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  itemText: { flex: 1 },
});
