import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { restorePremium, resumePurchase } from '../../../services/billing/purchases';

/** Both tasks run again at the next launch, and the Premium screen offers Restore. */
function ignoreStoreError() {}

/** Completes an interrupted purchase at launch, and picks up a renewal when the paid period ends. */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const { billing, functions, keyValueStore } = useServices();
  const { uid, profile, hasPremium } = useSession();
  const hasLapsed = profile.isPremium && !hasPremium;

  useEffect(() => {
    if (!billing) return;
    resumePurchase({ billing, functions, keyValueStore, uid }).then((outcome) => {
      if (outcome === 'activated') showToast('success', t('premium.outcome.activated'));
    }, ignoreStoreError);
  }, [billing, functions, keyValueStore, uid, t]);

  useEffect(() => {
    if (billing && hasLapsed)
      restorePremium({ billing, functions, keyValueStore, uid }).catch(ignoreStoreError);
  }, [billing, functions, keyValueStore, uid, hasLapsed]);
}
