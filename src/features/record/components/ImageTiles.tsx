import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

interface AddImageTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddImageTile({ icon, label, accessibilityLabel, onPress, style }: AddImageTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, styles.dashed, { borderColor: colors.borderStrong }, style]}
    >
      <Icon name={icon} size={22} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One tile for each image that is being re-encoded. */
export function PendingImageTiles({ count, style }: { count: number; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return Array.from({ length: count }, (_, index) => (
    <View key={index} aria-busy style={[styles.tile, { backgroundColor: colors.border }, style]}>
      <ActivityIndicator accessibilityLabel={t('record.images.preparing')} color={colors.textSecondary} />
    </View>
  ));
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, borderRadius: RADIUS.tile },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
