import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../contexts/ServicesContext';
import { signInWithProvider } from '../../../services/auth/authentication';
import type { SocialProvider } from '../../../services/auth/SocialSignIn';
import { AuthError } from './AuthError';

const PROVIDER_ICONS = { apple: 'logo-apple', google: 'logo-google' } as const;

export function SocialButtons() {
  const { t } = useTranslation();
  const { auth, socialSignIn } = useServices();
  const {
    mutate,
    isPending,
    error,
    variables: chosenProvider,
  } = useMutation({
    mutationFn: (provider: SocialProvider) => signInWithProvider(auth, socialSignIn, provider),
  });

  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('auth.or')}
      </Text>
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
