import type { VisitScope } from '@meguricho/domain/community/visitScope';

/** Each account has its own query client, so keys do not include the uid. */
export const queryKeys = {
  storedCopy: (storageKey: string) => ['storedCopy', storageKey] as const,
  publicVisits: (scope: VisitScope | null) => ['publicVisits', scope] as const,
  publicVisit: (visitId: string) => ['publicVisit', visitId] as const,
  user: (userId: string) => ['user', userId] as const,
  followList: (userId: string, relation: string) => ['followList', userId, relation] as const,
  followeeIds: () => ['followeeIds'] as const,
  blockedUserIds: () => ['blockedUserIds'] as const,
  blockedUsers: () => ['blockedUsers'] as const,
  toggle: (kind: 'like' | 'follow', id: string) => ['toggle', kind, id] as const,
  activities: () => ['activities'] as const,
  premiumOffer: () => ['premiumOffer'] as const,
  articleSummary: (wikiTitle: string) => ['articleSummary', wikiTitle] as const,
  lastStampBookId: () => ['lastStampBookId'] as const,
  badgeDates: (badgeCount: number) => ['badgeDates', badgeCount] as const,
  installedMapsApps: () => ['installedMapsApps'] as const,
  catalogChanges: () => ['catalogChanges'] as const,
  spot: (spotId: string) => ['spot', spotId] as const,
  missingSpots: (spotIds: readonly string[]) => ['missingSpots', spotIds] as const,
  spotSearch: (tokens: readonly string[], origin: object | null) => ['spotSearch', tokens, origin] as const,
  nearbySpots: (origin: object | null) => ['nearbySpots', origin] as const,
  spotRequestSync: () => ['spotRequestSync'] as const,
  storedSpotRequests: () => ['storedSpotRequests'] as const,
  drafts: () => ['drafts'] as const,
};
