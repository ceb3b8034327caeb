import { getDefaultStampBookId } from '@meguricho/domain/goshuin/stampBooks';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useOwnedDocuments, useVisits } from '../../../hooks/journal/useJournal';
import { readLastStampBookId, writeLastStampBookId } from '../../../services/goshuin/lastStampBook';

/** Returns the book that a new goshuin goes into: the one used last. */
export function useDefaultStampBookId(): string | null {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const visits = useVisits();
  const stampBooks = useOwnedDocuments('stampBooks');
  const { data: lastUsedId = null } = useQuery({
    queryKey: queryKeys.lastStampBookId(),
    queryFn: () => readLastStampBookId(keyValueStore, uid),
    staleTime: Infinity,
  });
  return useMemo(
    () => getDefaultStampBookId(lastUsedId, visits, stampBooks),
    [lastUsedId, visits, stampBooks],
  );
}

export function useSetDefaultStampBookId(): (stampBookId: string) => void {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (stampBookId: string) => writeLastStampBookId(keyValueStore, uid, stampBookId),
    onMutate: (stampBookId) => queryClient.setQueryData(queryKeys.lastStampBookId(), stampBookId),
  }).mutate;
}
