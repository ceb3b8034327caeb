import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row a radio button with a tick. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const hasLargeText = useHasLargeText();
  const valueText = !!value && (
    <Text variant="caption" color="textSecondary" style={!hasLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <IconTile background={isDestructive ? 'sealSurface' : 'accentSurface'}>
          <Icon name={icon} color={isDestructive ? 'seal' : 'accentText'} />
        </IconTile>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'seal' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
      {isRadio && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'borderStrong'}
        />
      )}
      {onPress && !isRadio && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
});
