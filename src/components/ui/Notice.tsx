import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './Tag';
import { Text } from './Text';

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
  const isError = tone === 'danger';

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={22}
        color={foreground}
      />
      <View style={styles.text}>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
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
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.xs, marginBottom: -SPACING.sm },
});
