import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../hooks/useTheme';
import { signInWithProvider } from '../../../services/auth/authentication';
import type { SocialProvider } from '../../../services/auth/SocialSignIn';
import { AuthError } from './AuthError';

const PROVIDER_ICONS = { apple: 'logo-apple', google: 'logo-google' } as const;

export function SocialButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { auth, socialSignIn } = useServices();
  const {
    mutate,
    isPending,
    error,
    variables: chosenProvider,
  } = useMutation({
    mutationFn: (provider: SocialProvider) => signInWithProvider(auth, socialSignIn, provider),
  });
  const ruleStyle = [styles.rule, { backgroundColor: colors.border }];

  return (
    <>
      <View style={styles.separator}>
        <View style={ruleStyle} />
        <Text variant="caption" color="textSecondary">
          {t('auth.or')}
        </Text>
        <View style={ruleStyle} />
      </View>
      {chosenProvider && <AuthError error={error} onRetry={() => mutate(chosenProvider)} />}
      {socialSignIn.providers.map((provider) => (
        <Button
          key={provider}
          variant="outline"
          icon={PROVIDER_ICONS[provider]}
          label={t(`auth.continueWith.${provider}`)}
          isLoading={isPending && provider === chosenProvider}
          isDisabled={isPending}
          onPress={() => mutate(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1 },
});
