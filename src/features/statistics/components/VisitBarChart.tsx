import { findBusiestBucket, type VisitBucket } from '@meguricho/domain/statistics/visitStatistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

const CHART_HEIGHT = 140;
const MAX_BAR_WIDTH = 44;
const BAR_RADIUS = 5;
/** In narrower slots, only every second bar has an axis label. */
const MIN_LABELLED_SLOT_WIDTH = 24;
/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;
/** Leaves room for the figure above the tallest bar. */
const HEADROOM_FACTOR = 1.12;

interface VisitBarChartProps {
  testID: string;
  buckets: readonly VisitBucket[];
  /** The chart scrolls, starting from its end, when the bars do not fit at this width each. */
  minSlotWidth: number;
  formatAxisLabel: (key: string) => string;
  formatPeriod: (key: string) => string;
}

export function VisitBarChart({
  testID,
  buckets,
  minSlotWidth,
  formatAxisLabel,
  formatPeriod,
}: VisitBarChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const isScrollable = buckets.length * minSlotWidth > chartWidth;
  const slotWidth = isScrollable ? minSlotWidth : chartWidth / buckets.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const labelInterval = slotWidth < MIN_LABELLED_SLOT_WIDTH ? 2 : 1;
  const maxVisitCount = findBusiestBucket(buckets)?.visitCount ?? 1;

  const textEquivalent = buckets
    .map(({ key, visitCount }) =>
      t('statistics.chartEntry', {
        period: formatPeriod(key),
        visits: t('statistics.visitCount', { count: visitCount }),
      }),
    )
    .join(', ');

  const bars = buckets.map(({ key, visitCount }, index) => ({
    value: visitCount,
    frontColor: visitCount === maxVisitCount ? colors.seal : colors.accent,
    labelComponent: () => (
      <Text color="textSecondary" isCentered allowFontScaling={false} style={styles.label}>
        {(buckets.length - 1 - index) % labelInterval === 0 ? formatAxisLabel(key) : ''}
      </Text>
    ),
    topLabelComponent: () => (
      <Text variant="captionStrong" isCentered allowFontScaling={false} style={styles.label}>
        {visitCount > 0 ? visitCount : ''}
      </Text>
    ),
  }));

  return (
    <View testID={testID} accessible role="img" aria-label={textEquivalent}>
      <BarChart
        data={bars}
        width={chartWidth}
        height={CHART_HEIGHT}
        maxValue={maxVisitCount * HEADROOM_FACTOR}
        noOfSections={1}
        // The library applies `initialSpacing` differently by platform, so each bar is centred in a slot instead.
        barWidth={slotWidth}
        barStyle={{ width: barWidth, left: (slotWidth - barWidth) / 2 }}
        barBorderTopLeftRadius={BAR_RADIUS}
        barBorderTopRightRadius={BAR_RADIUS}
        spacing={0}
        initialSpacing={0}
        endSpacing={0}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.border}
        disablePress
        disableScroll={!isScrollable}
        scrollToEnd={isScrollable}
        scrollAnimation={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'center', width: 36, fontSize: 11, lineHeight: 18 },
});
