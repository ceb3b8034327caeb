import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useConfirm } from '../../../hooks/useConfirm';
import { signOutAccount } from '../../../services/auth/account';

export function useSignOut(unsyncedCount: number) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  const { mutate, isPending } = useMutation({
    mutationFn: () => signOutAccount(services),
    onError: () => showToast('error', t('settings.signOutFailed')),
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        unsyncedCount > 0
          ? t('settings.signOutPending', { count: unsyncedCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) mutate();
  }

  return { confirmSignOut, isSigningOut: isPending };
}
