import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONE_COLORS = {
  accent: { background: 'accentSurface', foreground: 'accentText' },
  neutral: { background: 'border', foreground: 'textSecondary' },
  danger: { background: 'sealSurface', foreground: 'seal' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small status label, such as Pending or Private. */
export function Tag({ label, icon, tone = 'accent' }: TagProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
