import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, icon, trailingIcon }: ChipProps) {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={15} color={labelColor} />}
        <Text variant="captionStrong" color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={labelColor} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Place it outside the screen's horizontal padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
