import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  onPress?: () => void;
}

/** A row of figures with their labels. It wraps when the text is large. */
export function StatCard({ stats, style }: { stats: readonly Stat[]; style?: StyleProp<ViewStyle> }) {
  return (
    <Card isFlush style={[styles.card, style]}>
      {stats.map(({ label, value, onPress }) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell key={label} accessible aria-label={`${label} ${value}`} onPress={onPress} style={styles.cell}>
            <Text variant="counter">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Cell>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  cell: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
});
