import type { Spot } from '@meguricho/domain/catalog/spot';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from '../../constants/queryKeys';
import { useCatalogStore } from '../../contexts/CatalogContext';
import { loadBundledCatalog } from '../../services/catalog/bundledCatalog';
import { useCatalog } from './useCatalog';

const SPOT_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export interface SpotState {
  spot: Spot | undefined;
  status: 'loading' | 'ready' | 'missing' | 'error';
  retry: () => void;
}

/** Returns the device's copy of a spot at once. A spot that the app does not bundle is also read from the server. */
export function useSpot(spotId: string): SpotState {
  const store = useCatalogStore();
  const deviceSpot = useStore(store.state, (state) => state.catalog.getSpot(spotId));
  const isRestored = useStore(store.state, (state) => state.isRestored);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: queryKeys.spot(spotId),
    queryFn: () => store.refreshSpot(spotId),
    enabled: isRestored && !loadBundledCatalog().getSpot(spotId),
    staleTime: (query) => (query.state.data ? SPOT_STALE_TIME_MS : 0),
  });

  const spot = deviceSpot ?? data ?? undefined;
  const retry = () => void refetch();
  if (spot) return { spot, status: 'ready', retry };
  if (isError && !isFetching) return { spot, status: 'error', retry };
  return { spot, status: data === null ? 'missing' : 'loading', retry };
}

/** Returns a stable function that stores a spot on the device. It rejects when storage fails. */
export function usePersistSpot(): (spot: Spot) => Promise<void> {
  return useCatalogStore().persistSpot;
}

/** Downloads and keeps those of `spotIds` that are not on the device. They then appear in `useCatalog()`. */
export function useLoadSpots(spotIds: readonly string[]): void {
  const store = useCatalogStore();
  const catalog = useCatalog();
  const missingIds = useMemo(
    () => [...new Set(spotIds)].filter((spotId) => !catalog.getSpot(spotId)).sort(),
    [catalog, spotIds],
  );

  useQuery({
    queryKey: queryKeys.missingSpots(missingIds),
    queryFn: () => store.loadSpots(missingIds).then(() => null),
    enabled: missingIds.length > 0,
  });
}
