import { isPremiumActive, type Entitlement } from '@meguricho/domain/users/entitlement';
import type { User } from '@meguricho/domain/users/user';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useOnForeground } from '../hooks/device/useOnForeground';
import type { Account } from '../services/auth/account';
import { SessionContext } from './SessionContext';

/** `setTimeout` overflows after 24 days, so a distant expiry is checked in steps. */
const MAX_EXPIRY_CHECK_DELAY_MS = 60 * 60 * 1000;

/** Turns false when `premiumUntil` passes, although the profile does not change then. */
function useHasPremium(entitlement: Entitlement): boolean {
  const [now, setNow] = useState(() => new Date());
  const hasPremium = isPremiumActive(entitlement, now);
  const { premiumUntil } = entitlement;

  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    if (!hasPremium || premiumUntil === null) return;
    const timer = setTimeout(
      () => setNow(new Date()),
      Math.min(premiumUntil - Date.now(), MAX_EXPIRY_CHECK_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [hasPremium, premiumUntil, now]);

  return hasPremium;
}

export function SessionProvider({
  account,
  profile,
  children,
}: {
  account: Account;
  profile: User;
  children: ReactNode;
}) {
  const { uid, email } = account;
  const hasPremium = useHasPremium(profile);
  const session = useMemo(() => ({ uid, email, profile, hasPremium }), [uid, email, profile, hasPremium]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
