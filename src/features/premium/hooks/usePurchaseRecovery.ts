import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useOnForeground } from '../../../hooks/device/useOnForeground';
import { restorePremium, resumePurchase } from '../../../services/billing/purchases';
import { PURCHASE_MUTATION_KEY } from './usePurchase';

/**
 * Completes an interrupted purchase, and picks up a renewal when the paid period ends. It runs at launch, when the
 * connection changes and on returning to the foreground, because an app can stay open for days after a failure.
 */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { billing, functions, keyValueStore } = useServices();
  const { uid, profile, hasPremium } = useSession();
  const isOnline = useIsOnline();
  const hasLapsed = profile.isPremium && !hasPremium;

  async function recoverPurchase() {
    // The store's own sheet sends the app to the background in the middle of a purchase.
    if (!billing || queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) > 0) return;

    const context = { billing, functions, keyValueStore, uid };
    try {
      const outcome = await resumePurchase(context);
      if (outcome === 'activated') showToast('success', t('premium.outcome.activated'));
      else if (hasLapsed) await restorePremium(context);
    } catch {
      // The next run tries again, and the Premium screen offers Restore.
    }
  }

  const startRecovery = useEffectEvent(() => void recoverPurchase());
  useEffect(() => startRecovery(), [hasLapsed, isOnline]);
  useOnForeground(recoverPurchase);
}
