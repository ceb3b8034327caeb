import { useJournalStatus, useOwnedDocumentsStatus } from '../../../hooks/journal/useJournal';
import type { JournalStatus } from '../../../services/journal/journalState';

/** A book needs its own document and the visits that hold its pages, and a new phone downloads the visits first. */
export function useStampBooksStatus(): JournalStatus {
  const visitsStatus = useJournalStatus();
  const stampBooksStatus = useOwnedDocumentsStatus('stampBooks');
  return visitsStatus === 'ready' ? stampBooksStatus : visitsStatus;
}
