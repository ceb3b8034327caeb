import type { Route } from '@meguricho/domain/catalog/route';
import { computeCircuits, type Circuit } from '@meguricho/domain/routes/circuits';
import { useMemo } from 'react';

import { useOwnedDocuments, useVisits } from '../journal/useJournal';

/** Oldest first. Empty until the user starts a circuit on `route`. */
export function useRouteCircuits(route: Route): readonly Circuit[] {
  const documents = useOwnedDocuments('routeCircuits');
  const visits = useVisits();
  return useMemo(() => computeCircuits(route, documents, visits), [route, documents, visits]);
}
