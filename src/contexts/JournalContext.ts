import type { Progress } from '@meguricho/domain/progress/progress';

import type { Journal } from '../services/journal/createJournal';
import { createRequiredContext } from './createRequiredContext';

export const [JournalContext, useJournalContext] = createRequiredContext<Journal>('JournalContext');

export interface Achievements {
  progress: Progress;
  earnedBadgeCodes: ReadonlySet<string>;
}

export const [AchievementsContext, useAchievements] =
  createRequiredContext<Achievements>('AchievementsContext');
