import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { clearDeletedAccount } from '../../../services/auth/accountDeletion';

/** Clears the phone once a deleted account is signed out. An interrupted run is repeated at the next launch. */
export function useDeletedAccountCleanup(): void {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => {
    async function clearPhone() {
      if (!(await clearDeletedAccount(services))) return;
      showToast('success', t('account.deleted'));
      await Image.clearDiskCache();
    }
    clearPhone().catch(() => showToast('error', t('account.clearFailed')));
  }, [services, t]);
}
