import { getBadgeCode, getQualifyingBadges } from '@meguricho/domain/progress/badges';
import { computeProgress, isRouteComplete } from '@meguricho/domain/progress/progress';
import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCatalog } from '../hooks/catalog/useCatalog';
import { useLoadSpots } from '../hooks/catalog/useSpot';
import { useAutoSync } from '../hooks/journal/useAutoSync';
import { createJournal, type Journal } from '../services/journal/createJournal';
import { createFirestoreJournalRemote } from '../services/journal/firestoreJournalRemote';
import { AchievementsContext, JournalContext, VisitsContext, type Achievements } from './JournalContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

function useComputedAchievements(journal: Journal, visits: readonly JournalVisit[]): Achievements {
  const { profile, hasPremium } = useSession();
  const { routes } = useCatalog();
  const storedBadgeCodes = useStore(journal.store, (state) => state.earnedBadgeCodes);

  const progress = useMemo(() => computeProgress(visits), [visits]);
  const qualifyingBadgeCodes = useMemo(() => {
    const completedRoutes = routes.filter((route) => isRouteComplete(route, progress.visitedSpots));
    return getQualifyingBadges({
      spotCount: progress.spotCount,
      prefectureCodes: [...progress.spotCountByPrefecture.keys()],
      completedRouteIds: completedRoutes.map(({ id }) => id),
      hasPremium,
    }).map(getBadgeCode);
  }, [progress, routes, hasPremium]);

  useEffect(() => {
    void journal.persistBadgeCodes(qualifyingBadgeCodes);
  }, [journal, qualifyingBadgeCodes]);

  return useMemo(
    () => ({
      progress,
      earnedBadgeCodes: new Set([...profile.badgeCodes, ...storedBadgeCodes, ...qualifyingBadgeCodes]),
    }),
    [progress, profile.badgeCodes, storedBadgeCodes, qualifyingBadgeCodes],
  );
}

export function JournalProvider({ children }: { children: ReactNode }) {
  const { firestore, keyValueStore, fileStore, mediaStore } = useServices();
  const { uid } = useSession();
  const journal = useMemo(() => {
    const remote = createFirestoreJournalRemote(firestore, uid);
    return createJournal({ uid, keyValueStore, fileStore, mediaStore, remote, createUuid: randomUUID });
  }, [uid, firestore, keyValueStore, fileStore, mediaStore]);
  useAutoSync(journal);

  const visits = useStore(journal.store, (state) => state.visits);
  const achievements = useComputedAchievements(journal, visits);
  const { visitedSpots } = achievements.progress;
  const bookmarks = useStore(journal.store, (state) => state.documents.bookmarks);
  useLoadSpots(
    useMemo(
      () => [...visitedSpots.keys(), ...bookmarks.map(({ spotId }) => spotId)],
      [visitedSpots, bookmarks],
    ),
  );

  return (
    <JournalContext value={journal}>
      <VisitsContext value={visits}>
        <AchievementsContext value={achievements}>{children}</AchievementsContext>
      </VisitsContext>
    </JournalContext>
  );
}
