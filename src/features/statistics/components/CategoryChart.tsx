import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { sumVisitCounts, type VisitBucket } from '@meguricho/domain/statistics/visitStatistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';

const PIE_RADIUS = 56;
const HOLE_RADIUS = 36;

/** The legend is the chart's text equivalent. */
export function CategoryChart({ buckets }: { buckets: readonly VisitBucket<SpotCategory>[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const totalCount = sumVisitCounts(buckets);
  const slices = buckets
    .filter(({ visitCount }) => visitCount > 0)
    .map(({ key, visitCount }) => ({ value: visitCount, color: colors[key] }));

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <PieChart
          data={slices}
          donut
          radius={PIE_RADIUS}
          innerRadius={HOLE_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={2}
          centerLabelComponent={() => (
            <Text variant="counter" allowFontScaling={false}>
              {formatNumber(totalCount)}
            </Text>
          )}
        />
      </View>
      <View style={styles.legend}>
        {buckets.map(({ key, visitCount }) => (
          <View key={key} accessible style={styles.legendRow}>
            <CategoryIcon category={key} size={22} />
            <View style={styles.legendText}>
              <Text variant="bodyStrong">{t(`common.category.${key}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails(
                  t('statistics.visitCount', { count: visitCount }),
                  `${Math.round((visitCount / totalCount) * 100)}%`,
                )}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, gap: SPACING.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendText: { flexShrink: 1 },
});
