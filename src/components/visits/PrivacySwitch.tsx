import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { FIXED_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

interface PrivacySwitchProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

export function PrivacySwitch({ isPrivate, onChange }: PrivacySwitchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.control}>
      <Text aria-hidden variant="bodyStrong">
        {t('record.visibility.switch')}
      </Text>
      <Switch
        // Switch does not translate `aria-label` for the phone.
        accessibilityLabel={t('record.visibility.switch')}
        value={isPrivate}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
        thumbColor={FIXED_COLORS.onNavy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
});
