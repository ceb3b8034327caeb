import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { CredentialsForm } from '../components/CredentialsForm';
import { SocialButtons } from '../components/SocialButtons';
import { WelcomeHero } from '../components/WelcomeHero';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable hasNavyTop>
      <WelcomeHero title={t('common.appName')} message={t('auth.tagline')} />
      <CredentialsForm mode="signIn" />
      <SocialButtons />
      <Button variant="link" label={t('auth.goToSignUp')} onPress={() => navigation.navigate('SignUp')} />
    </Screen>
  );
}
