import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { getMaxFontScale, Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  isOutlined?: boolean;
}

const VARIANT_COLORS = {
  accent: { label: 'onAccent', background: 'accent' },
  primary: { label: 'onPrimary', background: 'primary' },
  outline: { label: 'text', background: 'surface', isOutlined: true },
  danger: { label: 'onSeal', background: 'seal' },
  link: { label: 'accentText' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A pill for headers and rows. */
  isCompact?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  isCompact = false,
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors, isDark } = useTheme();
  const { label: labelColor, background, isOutlined }: ButtonColors = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        background && { backgroundColor: colors[background] },
        isOutlined && { borderWidth: 1, borderColor: isDark ? colors.borderStrong : colors.border },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 16 : 20} color={labelColor} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'button'}
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={getMaxFontScale('button')}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: RADIUS.full },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
