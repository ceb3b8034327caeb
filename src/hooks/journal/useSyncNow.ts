import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/Toast';
import { useJournalContext } from '../../contexts/JournalContext';

/** For a "Sync now" button: `isRunning` ignores background syncs, and a failure is reported to the user. */
export function useSyncNow(): { syncNow: () => Promise<void>; isRunning: boolean } {
  const { t } = useTranslation();
  const journal = useJournalContext();
  const [isRunning, setIsRunning] = useState(false);

  async function syncNow() {
    setIsRunning(true);
    await journal.syncNow();
    setIsRunning(false);
    if (journal.store.getState().hasSyncFailed) showToast('info', t('sync.summary.stillUnreachable'));
  }

  return { syncNow, isRunning };
}
