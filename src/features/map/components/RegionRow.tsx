import type { RegionProgress } from '@meguricho/domain/map/regionProgress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';

interface RegionRowProps extends RegionProgress {
  isExpanded: boolean;
  onToggle: () => void;
  onSelectPrefecture: (prefectureCode: number) => void;
}

/** A region's progress. Expanded, it lists its prefectures, including those too small to tap on the map. */
export function RegionRow({
  region,
  prefectures,
  visitedCount,
  isExpanded,
  onToggle,
  onSelectPrefecture,
}: RegionRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spotCountByPrefecture } = useProgress();
  const name = format.getRegionName(region);
  const totalCount = prefectures.length;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('map.regionProgress', { name, visitedCount, totalCount })}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.row}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </Text>
        <ProgressBar value={visitedCount} max={totalCount} style={styles.bar} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
        >{`${visitedCount}/${totalCount}`}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <ChipGroup>
          {prefectures.map(({ code }) => {
            const spotCount = spotCountByPrefecture.get(code);
            return (
              <Chip
                key={code}
                label={joinDetails(format.getPrefectureName(code), spotCount?.toString())}
                isSelected={spotCount !== undefined}
                onPress={() => onSelectPrefecture(code)}
              />
            );
          })}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  name: { flex: 2 },
  bar: { flex: 3 },
});
