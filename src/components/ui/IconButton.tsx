import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Omits the round background. */
  isPlain?: boolean;
  /** Marks unread items or an active filter; `label` must say so too. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain = false,
  hasDot = false,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={22} color={color} />
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.seal, borderColor: colors.surface }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', top: 8, right: 8, width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
