import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/ui/Button';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Paragraph } from '../../../components/ui/Paragraph';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { signOutAccount } from '../../../services/auth/account';

/** Continues the splash screen until the account is known. With `onRetry`, it says that loading failed. */
export function LaunchScreen({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const insets = useSafeAreaInsets();

  return (
    <NavySurface isVertical style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <Image
          aria-hidden
          source={require('../../../../assets/splash.png')}
          style={onRetry ? styles.smallEmblem : styles.emblem}
        />
        {onRetry ? (
          <>
            <Paragraph role="heading" variant="heading">
              {t('auth.profileUnavailable')}
            </Paragraph>
            <Paragraph color="textSecondary">{t('common.error.message')}</Paragraph>
            <Button label={t('common.retry')} onPress={onRetry} style={styles.retry} />
            <Button variant="link" label={t('auth.signOut')} onPress={() => signOutAccount(services)} />
          </>
        ) : (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={FIXED_COLORS.gold} />
        )}
      </ScrollView>
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  emblem: { width: 160, height: 160, marginBottom: SPACING.md },
  smallEmblem: { width: 112, height: 112 },
  retry: { alignSelf: 'stretch', marginTop: SPACING.md },
});
