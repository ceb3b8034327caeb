import { StyleSheet } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { Text } from './Text';

interface ProgressCounterProps {
  value: number;
  max: number;
  color?: ColorName;
}

/** A large 19 followed by a small /47. */
export function ProgressCounter({ value, max, color = 'text' }: ProgressCounterProps) {
  return (
    <Text variant="counterLarge" color={color}>
      {value}
      <Text variant="counterLarge" color="textSecondary" style={styles.max}>{`/${max}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  max: { fontSize: TYPOGRAPHY.counter.fontSize, fontWeight: '400' },
});
