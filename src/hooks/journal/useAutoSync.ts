import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../../contexts/SessionContext';
import type { Journal } from '../../services/journal/createJournal';
import { useIsOnline } from '../device/useIsOnline';
import { useOnForeground } from '../device/useOnForeground';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

function useOnBecomingTrue(condition: boolean, listener: () => void): void {
  const previousCondition = useRef(condition);
  const notify = useEffectEvent(listener);

  useEffect(() => {
    if (condition && !previousCondition.current) notify();
    previousCondition.current = condition;
  }, [condition]);
}

/** A weak signal or a server fault ends without a NetInfo event, so a failed sync is retried with backoff. */
function useRetryAfterFailure({ store, syncNow }: Journal): void {
  const isWaiting = useStore(store, (state) => state.hasSyncFailed && !state.isSyncing);
  const hasSyncFailed = useStore(store, (state) => state.hasSyncFailed);
  const delayMs = useRef(FIRST_RETRY_DELAY_MS);

  useEffect(() => {
    if (!hasSyncFailed) delayMs.current = FIRST_RETRY_DELAY_MS;
    if (!isWaiting) return;
    const timer = setTimeout(() => {
      delayMs.current = Math.min(delayMs.current * 2, MAX_RETRY_DELAY_MS);
      void syncNow();
    }, delayMs.current);
    return () => clearTimeout(timer);
  }, [hasSyncFailed, isWaiting, syncNow]);
}

/** Keeps `journal` open while mounted, and syncs it whenever that may newly succeed. */
export function useAutoSync(journal: Journal): void {
  useEffect(() => {
    void journal.reload();
    return () => void journal.dispose();
  }, [journal]);

  useOnForeground(journal.syncNow);
  useOnBecomingTrue(useIsOnline(), journal.syncNow);
  useOnBecomingTrue(useSession().hasPremium, journal.syncNow);
  useRetryAfterFailure(journal);
}
