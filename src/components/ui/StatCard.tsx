import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  onPress?: () => void;
}

/** A row of figures with their labels. With large text, it has two columns. */
export function StatCard({ stats, style }: { stats: readonly Stat[]; style?: StyleProp<ViewStyle> }) {
  const hasLargeText = useHasLargeText();
  return (
    <Card isFlush style={[styles.card, style]}>
      {stats.map(({ label, value, onPress }) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label} ${value}`}
            onPress={onPress}
            style={[styles.cell, hasLargeText && styles.halfWidthCell]}
          >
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
    minWidth: '18%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  halfWidthCell: { flexBasis: '45%' },
});
