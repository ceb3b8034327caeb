import type { SpotRequest, SpotRequestForm } from '@meguricho/domain/spotRequests/spotRequest';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import {
  queueSpotRequest,
  readSpotRequests,
  syncSpotRequests,
} from '../../services/spotRequests/spotRequests';
import { getLoadStatus, type LoadStatus } from '../getLoadStatus';

const RESEND_INTERVAL_MS = 60_000;
/** The connection can return during an attempt, which then fails with no reconnect event to follow. */
const RESEND_RETRY_COUNT = 4;
const NO_REQUESTS: readonly SpotRequest[] = [];

export interface SpotRequests {
  /** Newest first. */
  requests: readonly SpotRequest[];
  status: LoadStatus;
  /** Resolves when the attempt has ended, and never rejects. */
  retry: () => Promise<unknown>;
}

function useStoredRequests() {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  return useQuery({
    queryKey: queryKeys.storedSpotRequests(),
    queryFn: () => readSpotRequests(keyValueStore, uid),
  });
}

function useRequestSync(options: { enabled?: boolean; refetchInterval?: number; retry?: number } = {}) {
  const services = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.spotRequestSync(),
    queryFn: async () => {
      await syncSpotRequests(services, uid).finally(() =>
        queryClient.invalidateQueries({ queryKey: queryKeys.storedSpotRequests() }),
      );
      return null;
    },
    staleTime: 0,
    refetchOnWindowFocus: true,
    ...options,
  });
}

/** Returns the user's requests from the device, and refreshes them from the server on mount. */
export function useSpotRequests(): SpotRequests {
  const { data, isError: hasReadFailed } = useStoredRequests();
  const sync = useRequestSync();
  const requests = data?.requests ?? NO_REQUESTS;
  const hasFailed = (hasReadFailed || sync.isError) && !sync.isFetching;
  return {
    requests,
    status: getLoadStatus(requests.length > 0 || !!data?.hasSynced, hasFailed),
    retry: sync.refetch,
  };
}

/** Keeps trying to send for as long as a request is unsent, and reads nothing from the server otherwise. */
export function useSpotRequestSender(): void {
  const { data } = useStoredRequests();
  const hasUnsentRequest = data?.requests.some((request) => request.status === 'unsent') ?? false;
  useRequestSync({
    enabled: hasUnsentRequest,
    refetchInterval: RESEND_INTERVAL_MS,
    retry: RESEND_RETRY_COUNT,
  });
}

/** Succeeds once the request is stored on the device, so it needs no connection. */
export function useSubmitSpotRequest(spotRequestId: string) {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (form: SpotRequestForm) => {
      await queueSpotRequest(keyValueStore, uid, spotRequestId, form);
      await queryClient.invalidateQueries({ queryKey: queryKeys.storedSpotRequests() });
      // Invalidating alone would join a first sync that is still running and has not read this request.
      await queryClient.cancelQueries({ queryKey: queryKeys.spotRequestSync() });
      void queryClient.invalidateQueries({ queryKey: queryKeys.spotRequestSync() });
    },
  });
}
