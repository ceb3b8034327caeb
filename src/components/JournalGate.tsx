import type { ReactNode } from 'react';

import { useJournalStatus } from '../hooks/journal/useJournal';
import { JournalPlaceholder } from './JournalPlaceholder';
import { ScrollableBody } from './ui/ScrollableBody';

/**
 * Shows `children` once the user's visits are on the device, and the loading or error state until then.
 * Its screen must not be `isScrollable`.
 */
export function JournalGate({ skeleton, children }: { skeleton: ReactNode; children: ReactNode }) {
  if (useJournalStatus() === 'ready') return children;

  return (
    <ScrollableBody>
      <JournalPlaceholder skeleton={skeleton} />
    </ScrollableBody>
  );
}
