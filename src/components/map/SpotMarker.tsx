import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { SpotPin } from '@meguricho/domain/map/clusters';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { CategoryIcon } from '../art/CategoryIcon';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SpotMarkerProps {
  category: SpotCategory;
  variant: SpotPin['variant'];
  isSelected?: boolean;
}

/** Solid once visited, outlined before, and with a tab when bookmarked. */
export function SpotMarker({ category, variant, isSelected = false }: SpotMarkerProps) {
  const { colors } = useTheme();
  const [fill, foreground] =
    variant === 'visited' ? [colors[category], colors.surface] : [colors.surface, colors[category]];

  return (
    <View collapsable={false} style={[styles.target, isSelected && { backgroundColor: colors.accent }]}>
      <View style={[styles.pin, { backgroundColor: fill, borderColor: foreground }]}>
        <CategoryIcon category={category} size={19} fill={foreground} />
      </View>
      {variant === 'bookmarked' && (
        <View style={[styles.bookmark, { backgroundColor: colors.accent }]}>
          <Icon name="bookmark" size={10} color="onAccent" />
        </View>
      )}
    </View>
  );
}

export function ClusterMarker({ pinCount }: { pinCount: number }) {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.cluster, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
        <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
          {pinCount}
        </Text>
      </View>
    </View>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full } as const;

const styles = StyleSheet.create({
  target: { ...circle, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  pin: { ...circle, width: 34, height: 34, borderWidth: 2 },
  bookmark: { ...circle, position: 'absolute', top: 1, right: 1, width: 17, height: 17 },
  cluster: { ...circle, minWidth: 38, height: 38, borderWidth: 2 },
});
