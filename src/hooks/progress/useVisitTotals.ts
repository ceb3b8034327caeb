import { useSession } from '../../contexts/SessionContext';
import { useJournalStatus } from '../journal/useJournal';
import { useProgress } from './useProgress';

/** Returns the device's counts, pending visits included, or the server's until a new phone has its journal. */
export function useVisitTotals(): { visitCount: number; spotCount: number } {
  const { profile } = useSession();
  const progress = useProgress();
  const { visitCount, spotCount } = useJournalStatus() === 'ready' ? progress : profile;
  return { visitCount, spotCount };
}
