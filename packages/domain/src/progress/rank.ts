export const RANKS = [
  { level: 1, code: 'beginner', minSpotCount: 0 },
  { level: 2, code: 'traveller', minSpotCount: 10 },
  { level: 3, code: 'pilgrim', minSpotCount: 30 },
  { level: 4, code: 'devotee', minSpotCount: 88 },
  { level: 5, code: 'sage', minSpotCount: 200 },
  { level: 6, code: 'master', minSpotCount: 500 },
] as const;
export type Rank = (typeof RANKS)[number];

export function getRank(spotCount: number): Rank {
  return RANKS.filter((rank) => rank.minSpotCount <= spotCount).at(-1) ?? RANKS[0];
}

/** Returns null at the highest rank. */
export function getNextRank(spotCount: number): Rank | null {
  return RANKS.find((rank) => rank.minSpotCount > spotCount) ?? null;
}
