import { getPagesByStampBook } from '@meguricho/domain/goshuin/stampBooks';
import { useMemo } from 'react';

import { useOwnedDocuments, useVisits } from '../../../hooks/journal/useJournal';

export function usePagesByStampBook() {
  const visits = useVisits();
  const stampBooks = useOwnedDocuments('stampBooks');
  return useMemo(() => getPagesByStampBook(visits, stampBooks), [visits, stampBooks]);
}
