import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../../components/LegalLinks';
import { ProfileFields } from '../../../components/ProfileFields';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { signOutAccount } from '../../../services/auth/account';

export function ProfileSetupScreen({ route }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useProfileForm(route.params.uid, '');

  return (
    <Screen
      isScrollable
      header={
        <Header kind="tab" title={t('auth.profile.welcome')}>
          <Button
            variant="link"
            isCompact
            label={t('auth.signOut')}
            onPress={() => signOutAccount(services)}
          />
        </Header>
      }
      footer={
        <Button
          label={t('auth.profile.start')}
          isLoading={form.saveStatus === 'pending'}
          onPress={form.submitForm}
        />
      }
    >
      <Text color="textSecondary">{t('auth.profile.intro')}</Text>
      <ProfileFields form={form} savedAvatarUrl={null} />
      <View style={styles.agreement}>
        <LegalLinks message={t('auth.agreement')} documents={['terms', 'guidelines', 'privacy']} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ agreement: { marginTop: 'auto', paddingTop: SPACING.lg } });
