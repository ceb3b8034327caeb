import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';

import { queryKeys } from '../constants/queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { getUserKey, readStoredValue, writeStoredValue } from '../services/storage/storedValues';

/** Returns what `usePersistValue` last stored: undefined while reading, and null when nothing is stored. */
export function useStoredValue<Value>(
  storageName: string,
  schema: z.ZodType<Value>,
): Value | null | undefined {
  const { keyValueStore } = useServices();
  const storageKey = getUserKey(useSession().uid, storageName);

  // The copy is only a cache, so a storage failure is treated as having none.
  const { data: storedValue } = useQuery({
    queryKey: queryKeys.storedCopy(storageKey),
    queryFn: () => readStoredValue(keyValueStore, storageKey, schema).catch(() => null),
    staleTime: 'static',
    structuralSharing: false,
  });
  return storedValue;
}

/** Stores each `fetchedValue` on the device. For a caller that needs `useStoredValue` before it fetches. */
export function usePersistValue(storageName: string, fetchedValue: unknown): void {
  const { keyValueStore } = useServices();
  const storageKey = getUserKey(useSession().uid, storageName);
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = queryKeys.storedCopy(storageKey);
    if (fetchedValue === undefined || fetchedValue === queryClient.getQueryData(queryKey)) return;
    queryClient.setQueryData(queryKey, fetchedValue);
    writeStoredValue(keyValueStore, storageKey, fetchedValue).catch(() => undefined);
  }, [fetchedValue, keyValueStore, queryClient, storageKey]);
}

/** Stores each `fetchedValue` on the device and returns the last one stored, for a launch without a connection. */
export function useStoredCopy<Value>(
  storageName: string,
  schema: z.ZodType<Value>,
  fetchedValue: Value | undefined,
): Value | null | undefined {
  const storedValue = useStoredValue(storageName, schema);
  usePersistValue(storageName, fetchedValue);
  return storedValue;
}
