/** Each account has its own query client, so keys do not include the uid. */
export const queryKeys = {
  premiumOffer: () => ['premiumOffer'] as const,
  catalogChanges: () => ['catalogChanges'] as const,
  spot: (spotId: string) => ['spot', spotId] as const,
  missingSpots: (spotIds: readonly string[]) => ['missingSpots', spotIds] as const,
  spotSearch: (tokens: readonly string[], origin: object | null) => ['spotSearch', tokens, origin] as const,
  nearbySpots: (origin: object | null) => ['nearbySpots', origin] as const,
  spotRequests: () => ['spotRequests'] as const,
};
