import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { useEffect, useState } from 'react';

import { useVisitViewer } from '../../../hooks/community/useVisitViewer';
import type { Page } from '../../../services/community/paging';
import { subscribeToFirstPage } from '../../../services/community/subscribeToFirstPage';

type VisitPage = Page<PublicVisit>;

/** Returns the current visits of `firstPage`. A null scope leaves the page as it was read. */
export function useLiveFirstPage(scope: VisitScope | null, firstPage: VisitPage | undefined) {
  const viewer = useVisitViewer();
  const [update, setUpdate] = useState<{ page: VisitPage; visits: PublicVisit[] }>();
  const [failedPage, setFailedPage] = useState<VisitPage | null>(null);

  useEffect(() => {
    if (!scope || !firstPage) return;
    return subscribeToFirstPage(viewer, scope, firstPage, {
      onVisits: (visits) => {
        setUpdate({ page: firstPage, visits });
        setFailedPage(null);
      },
      onError: () => setFailedPage(firstPage),
    });
  }, [viewer, scope, firstPage]);

  return {
    firstVisits: update && update.page === firstPage ? update.visits : firstPage?.items,
    hasListenerFailed: failedPage === firstPage,
  };
}
