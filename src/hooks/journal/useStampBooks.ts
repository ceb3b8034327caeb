import { sortStampBooks } from '@meguricho/domain/goshuin/stampBooks';
import type { StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { useMemo } from 'react';

import { useOwnedDocuments } from './useJournal';

/** Newest first. */
export function useStampBooks(): StampBook[] {
  const stampBooks = useOwnedDocuments('stampBooks');
  return useMemo(() => sortStampBooks(stampBooks), [stampBooks]);
}
