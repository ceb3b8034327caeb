import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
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
  return (
    <NavySurface style={styles.card}>
      {seal}
      <View accessible style={styles.text}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
