import { useQuery } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren } from 'react';

import { queryKeys } from '../constants/queryKeys';
import { useSpotRequestSender } from '../hooks/catalog/useSpotRequests';
import { createCatalogStore } from '../services/catalog/catalogStore';
import { CatalogContext } from './CatalogContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const CHANGES_STALE_TIME_MS = 60 * 60 * 1000;

export function CatalogProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { uid } = useSession();
  const store = useMemo(() => createCatalogStore(services, uid), [services, uid]);

  useQuery({
    queryKey: queryKeys.catalogChanges(),
    queryFn: () => store.syncChanges().then(() => null),
    staleTime: CHANGES_STALE_TIME_MS,
    refetchOnWindowFocus: true,
  });
  useSpotRequestSender();

  return <CatalogContext value={store}>{children}</CatalogContext>;
}
