import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../../components/LegalLinks';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { CredentialsForm } from '../components/CredentialsForm';
import { SocialButtons } from '../components/SocialButtons';
import { WelcomeHero } from '../components/WelcomeHero';

export function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable hasNavyTop header={<Header title={t('auth.signUpTitle')} />}>
      <WelcomeHero message={t('auth.signUpIntro')} />
      <CredentialsForm mode="signUp" />
      <SocialButtons />
      <LegalLinks message={t('auth.agreement')} documents={['terms', 'guidelines', 'privacy']} />
    </Screen>
  );
}
