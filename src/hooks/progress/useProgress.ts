import type { Progress } from '@meguricho/domain/progress/progress';

import { useAchievements } from '../../contexts/JournalContext';

/** Returns the progress of the user's visits on this device, pending ones included. */
export function useProgress(): Progress {
  return useAchievements().progress;
}

/** Returns the server's badges and those earned on this device. Deleting a visit removes none. */
export function useEarnedBadgeCodes(): ReadonlySet<string> {
  return useAchievements().earnedBadgeCodes;
}
