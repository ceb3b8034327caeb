import type { Progress } from '@meguricho/domain/progress/progress';
import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';

import type { Journal } from '../services/journal/createJournal';
import { createRequiredContext } from './createRequiredContext';

export const [JournalContext, useJournalContext] = createRequiredContext<Journal>('JournalContext');

export const [VisitsContext, useVisitsContext] =
  createRequiredContext<readonly JournalVisit[]>('VisitsContext');

export interface Achievements {
  progress: Progress;
  earnedBadgeCodes: ReadonlySet<string>;
}

export const [AchievementsContext, useAchievements] =
  createRequiredContext<Achievements>('AchievementsContext');
