import { mergeServerSpots } from '@meguricho/domain/catalog/mergeSpots';
import { findNearbySpots, type NearbySpots } from '@meguricho/domain/catalog/nearbySpots';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { roundQueryOrigin } from '@meguricho/domain/geography/geohash';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../contexts/ServicesContext';
import { fetchNearbySpots } from '../../services/catalog/serverSpotSearch';
import { useCatalog } from './useCatalog';

const NEARBY_STALE_TIME_MS = 30 * 60 * 1000;
const NO_NEARBY_SPOTS: NearbySpots = { spots: [], nearestSpots: [] };

/** Answers from the device at once, and adds the server's spots when they arrive. */
export function useNearbySpots(origin: Coordinates | null): NearbySpots {
  const { firestore } = useServices();
  const catalog = useCatalog();
  const queryOrigin = origin && roundQueryOrigin(origin);

  const { data: serverSpots } = useQuery({
    queryKey: queryKeys.nearbySpots(queryOrigin),
    queryFn: queryOrigin ? () => fetchNearbySpots(firestore, queryOrigin) : skipToken,
    staleTime: NEARBY_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });

  return useMemo(
    () => (origin ? findNearbySpots(mergeServerSpots(catalog, serverSpots ?? []), origin) : NO_NEARBY_SPOTS),
    [catalog, origin, serverSpots],
  );
}
