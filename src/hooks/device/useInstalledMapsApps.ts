import type { MapsApp } from '@meguricho/domain/navigation/mapsApps';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { listInstalledMapsApps } from '../../services/navigation/installedMapsApps';

/** Checks again on each return to the foreground, because the user may have installed an app meanwhile. */
export function useInstalledMapsApps(): readonly MapsApp[] {
  const { data } = useQuery({
    queryKey: queryKeys.installedMapsApps(),
    queryFn: listInstalledMapsApps,
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  return data ?? [];
}
