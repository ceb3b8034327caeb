import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AchievementsContext, VisitsContext } from '../contexts/JournalContext';
import { PausedContext } from '../contexts/PausedContext';
import { SessionContext } from '../contexts/SessionContext';

/**
 * Tabs stay mounted, and a saved visit would render all of them, so only the selected one follows the account.
 * It does so below another screen too, because a swipe back reveals it before it has the focus.
 */
export function TabLayout({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isPaused = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);

  return (
    <PausedContext context={SessionContext} isPaused={isPaused}>
      <PausedContext context={VisitsContext} isPaused={isPaused}>
        <PausedContext context={AchievementsContext} isPaused={isPaused}>
          {children}
        </PausedContext>
      </PausedContext>
    </PausedContext>
  );
}
