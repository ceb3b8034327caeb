import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../../components/ProfileFields';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/Toast';
import { useSession } from '../../../contexts/SessionContext';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../../navigation/routeParams';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { uid, profile } = useSession();
  const form = useProfileForm(uid, profile.displayName);
  const isSaved = form.saveStatus === 'success';

  useDiscardGuard(form.hasChanges && !isSaved);
  // An effect, so that the guard has been lifted when the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast('success', t('settings.profileSaved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      isScrollable
      header={<Header title={t('settings.editProfile')} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.saveStatus === 'pending'}
          onPress={form.submitForm}
        />
      }
    >
      <ProfileFields form={form} savedAvatarUrl={profile.avatarUrl} />
    </Screen>
  );
}
