import type { ReactNode } from 'react';

import { useJournalStatus } from '../hooks/journal/useJournal';
import { JournalPlaceholder, type JournalPlaceholderProps } from './JournalPlaceholder';
import { ScrollableBody } from './ui/ScrollableBody';

/**
 * Shows `children` once the user's data is on the device, and the loading or error state until then.
 * Its screen must not be `isScrollable`.
 */
export function JournalGate({
  skeleton,
  status,
  children,
}: JournalPlaceholderProps & { children: ReactNode }) {
  const visitsStatus = useJournalStatus();
  if ((status ?? visitsStatus) === 'ready') return children;

  return (
    <ScrollableBody>
      <JournalPlaceholder skeleton={skeleton} status={status} />
    </ScrollableBody>
  );
}
