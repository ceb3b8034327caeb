import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { NavySurface } from '../ui/NavySurface';
import { Text } from '../ui/Text';

interface MilestoneCardProps {
  seal: ReactNode;
  label: string;
  title: string;
  detail?: string;
}

/** Announces a new rank or a completed route. */
export function MilestoneCard({ seal, label, title, detail }: MilestoneCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <NavySurface style={[styles.card, !hasLargeText && styles.row]}>
      {seal}
      <View accessible style={!hasLargeText && styles.text}>
        <Text variant="overline" color="accentText">
          {label}
        </Text>
        <Text variant="subheading">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
