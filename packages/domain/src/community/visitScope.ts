import type { Visit } from '../visits/visit';
import { matchesVisitFilter, type VisitFilter } from '../visits/visitFilter';

/** Selects public visits. An absent field matches every visit. */
export interface VisitScope {
  /** The server has no index for `year`, so it must be null. */
  filter?: VisitFilter;
  spotId?: string;
  userIds?: readonly string[];
}

export function isVisitInScope(visit: Visit, { filter, spotId, userIds }: VisitScope): boolean {
  return (
    !visit.isPrivate &&
    (filter === undefined || matchesVisitFilter(visit, filter)) &&
    (spotId === undefined || visit.spotId === spotId) &&
    (userIds === undefined || userIds.includes(visit.userId))
  );
}
