import { useCallback, useEffect } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useOnForeground } from '../../../hooks/device/useOnForeground';
import { removePushTokens } from '../../../services/push/pushTokens';

/** A phone can sign out offline, so the removal is repeated whenever it may newly succeed. */
export function usePushTokenRemoval(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const removeTokens = useCallback(() => void Promise.allSettled([removePushTokens(services)]), [services]);

  useEffect(() => removeTokens(), [removeTokens, isOnline]);
  useOnForeground(removeTokens);
}
