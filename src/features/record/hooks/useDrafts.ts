import { hasEnteredContent, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from '../../../constants/queryKeys';
import { useJournalContext } from '../../../contexts/JournalContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { readDrafts, writeDrafts } from '../../../services/drafts/storedDrafts';

/** Reads the stored drafts once, newest first. From then on the query cache is the truth. */
export function useDraftsQuery() {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const journal = useJournalContext();
  const isJournalRead = useStore(journal.store, ({ storageStatus }) => storageStatus !== 'loading');

  return useQuery({
    queryKey: queryKeys.drafts(),
    queryFn: async () => {
      const drafts = await readDrafts(keyValueStore, uid);
      // The app can be killed after it stored a visit and before it removed that visit's draft.
      const visitIds = new Set(journal.getVisits().map(({ id }) => id));
      return drafts
        .filter(({ id }) => !visitIds.has(id) && !journal.isVisitDeleted(id))
        .filter(({ values }) => values.spotId !== null || hasEnteredContent(values));
    },
    enabled: isJournalRead,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** For use once `useDraftsQuery` has data. A change applies at once, and its promise rejects when storage fails. */
export function useDraftCommands() {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const getDrafts = () => queryClient.getQueryData<VisitDraft[]>(queryKeys.drafts()) ?? [];
    const getOtherDrafts = (draftId: string) => getDrafts().filter(({ id }) => id !== draftId);

    function setDrafts(drafts: VisitDraft[]) {
      queryClient.setQueryData(queryKeys.drafts(), drafts);
      return writeDrafts(keyValueStore, uid, drafts);
    }

    return {
      getDrafts,
      putDraft: (draft: VisitDraft) => setDrafts([draft, ...getOtherDrafts(draft.id)]),
      removeDraft: (draftId: string) => setDrafts(getOtherDrafts(draftId)),
    };
  }, [keyValueStore, queryClient, uid]);
}
