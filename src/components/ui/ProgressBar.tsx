import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      {value > 0 && (
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', minWidth: 6, borderRadius: RADIUS.full },
});
