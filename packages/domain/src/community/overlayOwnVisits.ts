import type { User } from '../users/user';
import { compareNewestFirst } from '../visits/compareNewestFirst';
import type { JournalVisit } from '../visits/journalVisit';
import type { Visit } from '../visits/visit';
import type { PublicVisit } from './publicVisit';
import { isVisitInScope, type VisitScope } from './visitScope';

/** `syncState` is present on the viewer's own visits. */
export type CardVisit = PublicVisit & Partial<Pick<JournalVisit, 'syncState'>>;

interface LoadedVisits {
  /** Newest first. */
  visits: readonly PublicVisit[];
  /** False while the server may have older visits in the scope. */
  isComplete: boolean;
}

/**
 * Replaces the viewer's visits in `loaded` with those of the journal, so that a save, edit or delete shows
 * before the next refresh. Unsynced visits that the server did not list come first.
 */
export function overlayOwnVisits(
  loaded: LoadedVisits,
  ownVisits: readonly JournalVisit[],
  viewer: User,
  scope: VisitScope,
): CardVisit[] {
  const loadedById = new Map(loaded.visits.map((visit) => [visit.id, visit]));
  const oldestVisit = loaded.visits.at(-1);
  const isInLoadedRange = (visit: Visit) =>
    loaded.isComplete || (oldestVisit !== undefined && compareNewestFirst(visit, oldestVisit) <= 0);

  const unsentCards: CardVisit[] = [];
  const listedCards: CardVisit[] = loaded.visits.filter((visit) => visit.userId !== viewer.id);

  for (const visit of ownVisits) {
    if (!isVisitInScope(visit, scope)) continue;
    const loadedVisit = loadedById.get(visit.id);
    const isUnsent = !loadedVisit && visit.syncState !== 'synced';
    if (!loadedVisit && !isUnsent && !isInLoadedRange(visit)) continue;

    // A like does not change `updatedAt`, so the journal's count can be out of date.
    const { likeCount, isLiked } = loadedVisit ?? { likeCount: visit.likeCount, isLiked: false };
    const cards = isUnsent ? unsentCards : listedCards;
    cards.push({ ...visit, likeCount, isLiked, author: viewer, spot: null });
  }

  return [...unsentCards, ...listedCards.sort(compareNewestFirst)];
}
