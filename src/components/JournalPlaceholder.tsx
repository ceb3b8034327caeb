import type { ReactNode } from 'react';

import { useJournal, useJournalStatus } from '../hooks/journal/useJournal';
import type { JournalStatus } from '../services/journal/journalState';
import { ErrorState } from './ui/ErrorState';

export interface JournalPlaceholderProps {
  skeleton: ReactNode;
  /** For a screen that waits for another part of the journal. Defaults to the status of the visits. */
  status?: JournalStatus;
}

/** Stands in for the user's data until the journal is ready: `skeleton` while it loads, or an error with Retry. */
export function JournalPlaceholder({ skeleton, status }: JournalPlaceholderProps) {
  const visitsStatus = useJournalStatus();
  const { reload } = useJournal();
  return (status ?? visitsStatus) === 'error' ? <ErrorState onRetry={reload} /> : skeleton;
}
