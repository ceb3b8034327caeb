import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { clearDeletedAccount, clearRemotelyDeletedAccounts } from '../../../services/auth/accountDeletion';

/** Clears the device's data once a deleted account is signed out. An interrupted run is repeated at the next launch. */
export function useDeletedAccountCleanup(): void {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => {
    async function clearLocalData() {
      const hasCleared =
        (await clearDeletedAccount(services)) || (await clearRemotelyDeletedAccounts(services));
      if (!hasCleared) return;
      showToast('success', t('account.deleted'));
      await Image.clearDiskCache();
    }
    clearLocalData().catch(() => showToast('error', t('account.clearFailed')));
  }, [services, t]);
}
