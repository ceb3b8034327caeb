import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useConfirm } from '../../../hooks/useConfirm';
import { signOutAccount } from '../../../services/auth/account';
import { removePushToken } from '../../../services/push/pushTokens';
import { runWithTimeout } from '../../../services/runWithTimeout';

const PUSH_TOKEN_REMOVAL_TIMEOUT_MS = 3000;

export function useSignOut(unsyncedCount: number) {
  const { t } = useTranslation();
  const services = useServices();
  const { uid } = useSession();
  const confirm = useConfirm();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // Sign-out must work offline. The server drops a leftover token when the next account registers it.
      await Promise.allSettled([
        runWithTimeout(removePushToken(services, uid), PUSH_TOKEN_REMOVAL_TIMEOUT_MS),
      ]);
      await signOutAccount(services);
    },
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
