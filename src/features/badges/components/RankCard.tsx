import { RANKS, type Rank } from '@meguricho/domain/progress/rank';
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

const MIN_STEP_WIDTH = 114;

/** The user's rank, the way to the next one, and the ladder of all ranks. */
export function RankCard() {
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
      <View role="list" aria-label={t('badges.rank.ladder')} style={styles.ladder}>
        {RANKS.map((step) => (
          <RankStep key={step.level} rank={step} isReached={step.level <= rank.level} />
        ))}
      </View>
    </NavySurface>
  );
}

function RankStep({ rank, isReached }: { rank: Rank; isReached: boolean }) {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_STEP_WIDTH);
  const name = t(`common.rank.${rank.code}`);
  const requirement =
    rank.minSpotCount > 0 ? t('common.placeCount', { count: rank.minSpotCount }) : t('badges.rank.start');

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(name, requirement, isReached && t('badges.rank.reached'))}
      style={[styles.step, { width: `${100 / columnCount}%` }]}
    >
      <RankSeal rank={rank} isLocked={!isReached} size={30} />
      <View style={styles.stepText}>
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
  ladder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepText: { flex: 1 },
});
