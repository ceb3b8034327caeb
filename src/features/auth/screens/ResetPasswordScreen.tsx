import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordSchema } from '@meguricho/domain/users/credentials';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import { useLanguage } from '../../../hooks/useLanguage';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { requestPasswordReset } from '../../../services/auth/authentication';
import { AuthError } from '../components/AuthError';
import { EmailField } from '../components/EmailField';
import { WelcomeHero } from '../components/WelcomeHero';

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: route.params.email },
  });
  const reset = useMutation({ mutationFn: (email: string) => requestPasswordReset(auth, email, language) });
  const submitForm = handleSubmit(({ email }) => reset.mutate(email));

  return (
    <Screen isScrollable hasNavyTop={!reset.isSuccess} header={<Header title={t('auth.reset.title')} />}>
      {reset.isSuccess ? (
        <EmptyState
          picture="bell"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: reset.variables })}
          action={{ label: t('auth.reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <WelcomeHero message={t('auth.reset.intro')} />
          <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
          <AuthError error={reset.error} onRetry={submitForm} />
          <Button label={t('auth.reset.send')} isLoading={reset.isPending} onPress={submitForm} />
        </>
      )}
    </Screen>
  );
}
