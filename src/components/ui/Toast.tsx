import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { NavySurface } from './NavySurface';
import { Text } from './Text';

type ToastKind = 'success' | 'error' | 'info';

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'error' ? 5000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ icon, message, isError }: { icon: IconName; message?: string; isError?: boolean }) {
  return (
    <View style={styles.container}>
      <NavySurface style={styles.card}>
        <Icon name={icon} size={22} color={isError ? 'seal' : 'accentText'} />
        <Text style={styles.message}>{message}</Text>
      </NavySurface>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" message={text1} isError />,
  info: ({ text1 }) => <ToastCard icon="information-circle" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: SPACING.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: FIXED_COLORS.gold,
  },
  message: { flex: 1 },
});
