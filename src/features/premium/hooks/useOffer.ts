import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import type { Billing } from '../../../services/billing/Billing';
import { runWithTimeout } from '../../../services/runWithTimeout';

export function useOffer(billing: Billing) {
  return useQuery({
    queryKey: queryKeys.premiumOffer(),
    queryFn: () => runWithTimeout(billing.getOffer()),
  });
}
