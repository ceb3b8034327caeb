import type { ReactNode } from 'react';

import { useJournal, useJournalStatus } from '../hooks/journal/useJournal';
import { ErrorState } from './ui/ErrorState';

/** Stands in for the user's visits until the journal is ready: `skeleton` while it loads, or an error with Retry. */
export function JournalPlaceholder({ skeleton }: { skeleton: ReactNode }) {
  const status = useJournalStatus();
  const { reload } = useJournal();
  return status === 'error' ? <ErrorState onRetry={reload} /> : skeleton;
}
