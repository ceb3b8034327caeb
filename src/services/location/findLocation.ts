import type { Coordinates } from '@meguricho/domain/geography/coordinates';

import { runWithTimeout } from '../runWithTimeout';
import type { LocationService } from './LocationService';

export const POSITION_TIMEOUT_MS = 15_000;

export type LocationResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'undetermined' | 'denied' | 'timedOut'; coordinates: null };

/** Never rejects. Any failure to get a fix, such as location services being off, counts as `timedOut`. */
export async function findLocation(
  location: LocationService,
  shouldRequest: boolean,
): Promise<LocationResult> {
  try {
    let permission = await location.getPermission();
    if (permission === 'undetermined' && shouldRequest) permission = await location.requestPermission();
    if (permission !== 'granted') return { status: permission, coordinates: null };
    const coordinates = await runWithTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS);
    return { status: 'located', coordinates };
  } catch {
    return { status: 'timedOut', coordinates: null };
  }
}
