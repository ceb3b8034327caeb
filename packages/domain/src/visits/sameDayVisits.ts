import type { VisitContent } from './visit';

type SpotAndDate = Pick<VisitContent, 'spotId' | 'visitDate'>;

export function getSpotDayKey({ spotId, visitDate }: SpotAndDate): string {
  return `${spotId}/${visitDate}`;
}

/** Counts the entries whose spot and date are those of a visit or of an earlier entry. */
export function countSameDayRepeats(entries: readonly SpotAndDate[], visits: readonly SpotAndDate[]): number {
  const newKeys = new Set(entries.map(getSpotDayKey));
  for (const visit of visits) newKeys.delete(getSpotDayKey(visit));
  return entries.length - newKeys.size;
}
