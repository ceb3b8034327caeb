import { overlayOwnVisits, type CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import { isVisitInScope, type VisitScope } from '@meguricho/domain/community/visitScope';
import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { queryKeys } from '../../constants/queryKeys';
import { useSession } from '../../contexts/SessionContext';
import { fetchVisitPage } from '../../services/community/publicVisits';
import { useJournal, useJournalStatus, useVisits } from '../journal/useJournal';
import { useBlocks } from './useBlocks';
import { getPagedListStatus, usePages, type PageControls, type PagedList } from './usePages';
import { useVisitViewer } from './useVisitViewer';

/** Loads the server's pages of `scope`. A null scope delays the first request. */
export function useVisitPages(scope: VisitScope | null, storedLikedIds?: readonly string[]) {
  const viewer = useVisitViewer();
  const { blockedUserIds } = useBlocks();
  return usePages<PublicVisit>({
    queryKey: queryKeys.publicVisits(scope),
    fetchPage: scope && ((cursor) => fetchVisitPage(viewer, scope, cursor, storedLikedIds)),
    isItemVisible: (visit) => !blockedUserIds.has(visit.userId),
  });
}

/** Turns loaded visits into a list's cards: no blocked users, and the viewer's own visits from the journal. */
export function useVisitCards(
  scope: VisitScope | null,
  visits: readonly PublicVisit[],
  controls: PageControls,
): PagedList<CardVisit> {
  const { profile } = useSession();
  const { blockedUserIds, areBlocksLoading } = useBlocks();
  const ownVisits = useVisits();
  const isJournalReady = useJournalStatus() === 'ready';
  const { syncNow } = useJournal();
  const { isComplete } = controls;

  const items = useMemo(() => {
    if (!scope || areBlocksLoading) return [];
    // A visit whose date is edited between two reads can be on two pages.
    const scopedVisits = uniqBy(visits, (visit) => visit.id).filter((visit) => isVisitInScope(visit, scope));
    const cards = isJournalReady
      ? overlayOwnVisits({ visits: scopedVisits, isComplete }, ownVisits, profile, scope)
      : scopedVisits;
    return cards.filter((card) => !blockedUserIds.has(card.userId));
  }, [scope, visits, isComplete, areBlocksLoading, blockedUserIds, isJournalReady, ownVisits, profile]);

  return {
    ...controls,
    items,
    status: areBlocksLoading ? 'loading' : getPagedListStatus(items, controls),
    refresh: () => {
      // The viewer's cards come from the journal, which may lack a visit saved on another phone.
      syncNow();
      return controls.refresh();
    },
  };
}
