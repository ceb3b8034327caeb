import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { visitSchema } from '@meguricho/domain/visits/visit';
import { endAt, onSnapshot, query, type QueryDocumentSnapshot } from 'firebase/firestore';

import type { Page } from './paging';
import { fetchCardDetails, type VisitViewer } from './publicVisits';
import { buildVisitQueries, mergeVisitResults } from './visitQueries';

interface FirstPageObserver {
  onVisits: (visits: PublicVisit[]) => void;
  onError: (error: unknown) => void;
}

/**
 * Keeps `firstPage` current. The listeners end at the page's cursor and have no limit, so a new visit
 * lengthens the page instead of pushing its last visit into a gap before the second page.
 */
export function subscribeToFirstPage(
  viewer: VisitViewer,
  scope: VisitScope,
  firstPage: Page<PublicVisit>,
  { onVisits, onError }: FirstPageObserver,
): () => void {
  const queries = buildVisitQueries(viewer.firestore, scope);
  const resultsByQueryIndex = new Map<number, QueryDocumentSnapshot[]>();
  // A like does not change `updatedAt`, so a card keeps its identity and its consistent like fields.
  const cardsById = new Map(firstPage.items.map((card) => [card.id, card]));
  let emissionQueue = Promise.resolve();
  let isSubscribed = true;

  async function emitVisits() {
    const visits = parseSnapshots(visitSchema, mergeVisitResults([...resultsByQueryIndex.values()]));
    const changedVisits = visits.filter((visit) => cardsById.get(visit.id)?.updatedAt !== visit.updatedAt);
    for (const card of await fetchCardDetails(viewer, changedVisits)) cardsById.set(card.id, card);
    if (isSubscribed) onVisits(visits.flatMap((visit) => cardsById.get(visit.id) ?? []));
  }

  const unsubscribers = queries.map((visits, queryIndex) =>
    onSnapshot(
      firstPage.nextCursor ? query(visits, endAt(firstPage.nextCursor)) : visits,
      { includeMetadataChanges: true },
      (snapshot) => {
        // A cached result is empty or partial while offline.
        if (snapshot.metadata.fromCache) return;
        resultsByQueryIndex.set(queryIndex, snapshot.docs);
        if (resultsByQueryIndex.size < queries.length) return;
        emissionQueue = emissionQueue.then(emitVisits).catch(onError);
      },
      onError,
    ),
  );

  return () => {
    isSubscribed = false;
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
