import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

/** An explanation, warning or error inside a screen's content. */
export function Notice({ message, title, icon, tone = 'accent', action }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  const isError = tone === 'danger';

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {!hasLargeText && (
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
          size={22}
          color={foreground}
        />
      )}
      <View style={styles.text}>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="button" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
