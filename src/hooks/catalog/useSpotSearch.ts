import type { SpotWithDistance } from '@meguricho/domain/catalog/nearbySpots';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { roundQueryOrigin } from '@meguricho/domain/geography/geohash';
import { getQuerySearchTokens } from '@meguricho/domain/search/searchTokens';
import { searchSpots } from '@meguricho/domain/search/spotSearch';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../contexts/ServicesContext';
import { fetchSpotsByTokens } from '../../services/catalog/serverSpotSearch';
import { useCatalog } from './useCatalog';

const SERVER_SEARCH_DELAY_MS = 350;
const SERVER_RESULT_STALE_TIME_MS = 5 * 60 * 1000;

export interface SpotSearch {
  results: SpotWithDistance[];
  isSearchingServer: boolean;
  /** The results then hold only the spots on the device. */
  hasServerFailed: boolean;
  retry: () => void;
}

/** Answers from the device at once, and adds the server's matches when typing pauses. */
export function useSpotSearch(query: string, origin: Coordinates | null): SpotSearch {
  const { firestore } = useServices();
  const catalog = useCatalog();
  const [settledQuery] = useDebounce(query, SERVER_SEARCH_DELAY_MS);
  const tokens = useMemo(() => getQuerySearchTokens(settledQuery), [settledQuery]);
  const queryOrigin = origin && roundQueryOrigin(origin);

  const {
    data: serverSpots,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: queryKeys.spotSearch(tokens, queryOrigin),
    queryFn: () => fetchSpotsByTokens(firestore, tokens, queryOrigin),
    enabled: tokens.length > 0,
    staleTime: SERVER_RESULT_STALE_TIME_MS,
    // An earlier query's spots are matched against the current text below, so none of them is shown stale.
    placeholderData: keepPreviousData,
  });

  const results = useMemo(
    () => searchSpots(catalog, query, { origin, serverSpots }),
    [catalog, query, origin, serverSpots],
  );
  const isSearchingServer = query !== settledQuery || isFetching;
  return {
    results,
    isSearchingServer,
    hasServerFailed: isError && !isSearchingServer,
    retry: () => void refetch(),
  };
}
