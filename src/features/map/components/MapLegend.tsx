import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PREFECTURE_SHADES } from '../../../components/map/prefectureShades';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

export function MapLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.legend}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('map.legend')}
      </Text>
      <View style={styles.entries}>
        {PREFECTURE_SHADES.filter(({ minSpotCount }) => minSpotCount > 0).map(({ label, color }) => (
          <View key={color} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  entries: { flexDirection: 'row', gap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
