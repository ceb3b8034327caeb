import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../../components/LegalLinks';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { CredentialsForm } from '../components/CredentialsForm';
import { SocialButtons } from '../components/SocialButtons';

export function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<Header title={t('auth.signUpTitle')} />}>
      <Text color="textSecondary">{t('auth.signUpIntro')}</Text>
      <CredentialsForm mode="signUp" />
      <SocialButtons />
      <LegalLinks message={t('auth.agreement')} documents={['terms', 'guidelines', 'privacy']} />
    </Screen>
  );
}
