import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import type { Billing } from '../../../services/billing/Billing';
import { purchasePremium, restorePremium } from '../../../services/billing/purchases';

export const PURCHASE_MUTATION_KEY = ['purchase'];

const ACTIONS = { purchase: purchasePremium, restore: restorePremium };

export function usePurchase(billing: Billing) {
  const { t } = useTranslation();
  const { functions, keyValueStore } = useServices();
  const { uid } = useSession();

  const mutation = useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: (action: keyof typeof ACTIONS) => ACTIONS[action]({ billing, functions, keyValueStore, uid }),
    onSuccess(outcome) {
      if (outcome === 'activated') showToast('success', t('premium.outcome.activated'));
    },
  });

  return {
    runAction: mutation.mutate,
    pendingAction: mutation.isPending ? mutation.variables : null,
    outcome: mutation.isError ? ('failed' as const) : mutation.data,
  };
}
