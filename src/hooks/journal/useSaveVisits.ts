import { computeSaveOutcome, type SaveOutcome } from '@meguricho/domain/progress/saveOutcome';
import type { VisitContent } from '@meguricho/domain/visits/visit';

import { useSession } from '../../contexts/SessionContext';
import { useCatalog } from '../catalog/useCatalog';
import { useEarnedBadgeCodes, useProgress } from '../progress/useProgress';
import { useJournal } from './useJournal';

/** Returns a function that stores new visits on the device and resolves to what they changed. It rejects when storage fails. */
export function useSaveVisits(): (visits: { id: string; content: VisitContent }[]) => Promise<SaveOutcome> {
  const journal = useJournal();
  const { hasPremium } = useSession();
  const catalog = useCatalog();
  const progress = useProgress();
  const earnedBadgeCodes = useEarnedBadgeCodes();

  return async (visits) => {
    await journal.saveVisits(visits);
    const contents = visits.map(({ content }) => content);
    return computeSaveOutcome(contents, { progress, earnedBadgeCodes, hasPremium, catalog });
  };
}
