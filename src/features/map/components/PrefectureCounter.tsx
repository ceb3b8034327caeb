import { PREFECTURE_COUNT } from '@meguricho/domain/geography/prefectures';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressCounter } from '../../../components/ui/ProgressCounter';
import { Text } from '../../../components/ui/Text';
import type { ColorName } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';

/** Lies over the Pacific, at the bottom right of the map in its parent. */
export function PrefectureCounter({ color }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { prefectureCount } = useProgress();

  return (
    <View accessible style={styles.counter}>
      <ProgressCounter value={prefectureCount} max={PREFECTURE_COUNT} color={color} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.unit}>
        {t('map.prefectureUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end', pointerEvents: 'none' },
  unit: { marginTop: -4 },
});
