import { isDeepStrictEqual } from 'node:util';

import { readRoutesAtSpots } from './readProgressRoutes';
import { recountSpotVisits } from './recountSpotVisits';
import { refreshProgress } from './refreshProgress';
import type { SpotLocation } from './storedProgress';

/** The old spot goes first, because counting both at once could earn a badge for a total that was never reached. */
async function recountInOrder(userId: string, locations: readonly SpotLocation[]): Promise<void> {
  for (const location of locations) await recountSpotVisits(userId, location);
}

/** Updates progress for a visit that was created (`before` is null), moved or deleted (`after` is null). */
export async function updateVisitProgress(
  userId: string,
  before: SpotLocation | null,
  after: SpotLocation | null,
): Promise<void> {
  if (isDeepStrictEqual(before, after)) return;

  const locations = [before, after].filter((location) => location !== null);
  const [routes] = await Promise.all([
    readRoutesAtSpots(locations.map((location) => location.spotId)),
    recountInOrder(userId, locations),
  ]);
  await refreshProgress(userId, { routes, savedSpot: after });
}
