import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { signOutAccount } from '../../../services/auth/account';

/** Continues the splash screen until the account is known. With `onRetry`, it says that loading failed. */
export function LaunchScreen({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation();
  const services = useServices();

  return (
    <NavySurface isVertical style={styles.screen}>
      <StatusBar style="light" />
      <Image aria-hidden source={require('../../../../assets/splash.png')} style={styles.emblem} />
      {onRetry ? (
        <>
          <Text role="heading" variant="heading" isCentered>
            {t('auth.profileUnavailable')}
          </Text>
          <Text color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
            {t('common.error.message')}
          </Text>
          <Button label={t('common.retry')} onPress={onRetry} style={styles.retry} />
          <Button variant="link" label={t('auth.signOut')} onPress={() => signOutAccount(services)} />
        </>
      ) : (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={FIXED_COLORS.gold} />
      )}
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  emblem: { width: 160, height: 160, marginBottom: SPACING.md },
  retry: { alignSelf: 'stretch' },
});
