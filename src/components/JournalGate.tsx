import type { ReactNode } from 'react';

import { useJournal, useJournalStatus } from '../hooks/journal/useJournal';
import { ErrorState } from './ui/ErrorState';
import { ScrollableBody } from './ui/ScrollableBody';

/**
 * Shows `children` once the user's visits are on the device, and the loading or error state until then.
 * Its screen must not be `isScrollable`.
 */
export function JournalGate({ skeleton, children }: { skeleton: ReactNode; children: ReactNode }) {
  const status = useJournalStatus();
  const { reload } = useJournal();
  if (status === 'loading') return <ScrollableBody>{skeleton}</ScrollableBody>;
  if (status === 'error')
    return (
      <ScrollableBody>
        <ErrorState onRetry={reload} />
      </ScrollableBody>
    );
  return children;
}
