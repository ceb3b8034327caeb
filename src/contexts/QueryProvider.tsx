import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  type Query,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { restartNetwork } from '../services/firestore/restartNetwork';
import { useServices } from './ServicesContext';

function hasFailed(query: Query): boolean {
  return query.state.status === 'error';
}

function createQueryClient(): QueryClient {
  // NetInfo can be wrong, so requests are always attempted. Each has a timeout, and screens offer Retry.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        refetchOnWindowFocus: hasFailed,
        refetchOnReconnect: hasFailed,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Mounted once per account, so that no cached data passes to the next one. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { firestore } = useServices();
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);

  // TanStack Query listens to browser events unless it is told about the phone's.
  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void restartNetwork(firestore);
      }),
    [firestore],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
