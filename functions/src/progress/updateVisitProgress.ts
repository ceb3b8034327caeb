import { isDeepStrictEqual } from 'node:util';

import { readRoutesAtSpots } from './readProgressRoutes';
import { recountSpotVisits } from './recountSpotVisits';
import { refreshProgress } from './refreshProgress';
import type { SpotLocation } from './storedProgress';

/** Updates progress for a visit that was created (`before` is null), moved or deleted (`after` is null). */
export async function updateVisitProgress(
  userId: string,
  before: SpotLocation | null,
  after: SpotLocation | null,
): Promise<void> {
  if (isDeepStrictEqual(before, after)) return;

  // The old spot goes first: counting both spots at once could earn a badge for a total that was never reached.
  const locations = [before, after].filter((location) => location !== null);
  for (const location of locations) await recountSpotVisits(userId, location);

  const routes = await readRoutesAtSpots(locations.map((location) => location.spotId));
  await refreshProgress(userId, { routes, savedSpot: after });
}
