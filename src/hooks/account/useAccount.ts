import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { watchAccount, type Account } from '../../services/auth/account';

/** Returns the signed-in account, null when signed out, and undefined until that is known. */
export function useAccount(): Account | null | undefined {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>();
  useEffect(() => watchAccount(services, setAccount), [services]);
  return account;
}
