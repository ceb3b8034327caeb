import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { publicVisitSchema } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { isVisitFilterActive } from '@meguricho/domain/visits/visitFilter';
import { useMemo } from 'react';
import { z } from 'zod';

import type { PagedList } from '../../../hooks/community/usePages';
import { useVisitCards, useVisitPages } from '../../../hooks/community/useVisitPages';
import { usePersistValue, useStoredValue } from '../../../hooks/useStoredCopy';
import { PAGE_SIZE } from '../../../services/community/paging';
import { useLiveFirstPage } from './useLiveFirstPage';

export type TimelineTab = 'all' | 'following';

const STORAGE_NAMES = { all: 'timeline/all', following: 'timeline/following' };

const storedVisitsSchema = z.array(publicVisitSchema);

/** Shows the tab's stored cards until the server answers. A null scope delays the first request. */
export function useTimeline(tab: TimelineTab, scope: VisitScope | null): PagedList<CardVisit> {
  // Both pages are read in advance, so that a change of tab shows cards at once.
  const storedPages = {
    all: useStoredValue(STORAGE_NAMES.all, storedVisitsSchema),
    following: useStoredValue(STORAGE_NAMES.following, storedVisitsSchema),
  };
  const storedVisits = storedPages[tab];
  const storedLikedIds = storedVisits?.filter((visit) => visit.isLiked).map((visit) => visit.id);
  const { pages, controls } = useVisitPages(storedVisits === undefined ? null : scope, storedLikedIds);
  const { firstVisits, hasListenerFailed } = useLiveFirstPage(tab === 'following' ? scope : null, pages?.[0]);

  // Only the unfiltered page is stored; a filter is applied to it on the device.
  const isFiltered = !!scope?.filter && isVisitFilterActive(scope.filter);
  const visitsToStore = useMemo(
    () => (isFiltered ? undefined : firstVisits?.slice(0, PAGE_SIZE)),
    [isFiltered, firstVisits],
  );
  usePersistValue(STORAGE_NAMES[tab], visitsToStore);

  const visits = useMemo(() => {
    if (!pages || !firstVisits) return storedVisits ?? [];
    return [...firstVisits, ...pages.slice(1).flatMap((page) => page.items)];
  }, [pages, firstVisits, storedVisits]);

  return useVisitCards(scope, visits, {
    ...controls,
    hasRefreshFailed: controls.hasRefreshFailed || hasListenerFailed,
  });
}
