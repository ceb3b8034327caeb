import type { ExportSource } from '@meguricho/domain/transfer/exportPlan';

import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useOwnedDocuments, useVisits } from '../../../hooks/journal/useJournal';

/** Returns the journal on this device, pending changes included. */
export function useExportSource(): ExportSource {
  return {
    profile: useSession().profile,
    visits: useVisits(),
    bookmarks: useOwnedDocuments('bookmarks'),
    stampBooks: useOwnedDocuments('stampBooks'),
    routeCircuits: useOwnedDocuments('routeCircuits'),
    catalog: useCatalog(),
  };
}
