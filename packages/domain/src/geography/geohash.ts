import { geohashForLocation, geohashQueryBounds } from 'geofire-common';

import type { Coordinates } from './coordinates';

export function getGeohash({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng]);
}

/** Returns at most nine inclusive ranges that together cover the circle. */
export function getGeohashRanges(
  { lat, lng }: Coordinates,
  radiusMeters: number,
): [start: string, end: string][] {
  return geohashQueryBounds([lat, lng], radiusMeters);
}

/** Rounds to about 100 m, so that the jitter of a GPS fix does not repeat a query. */
export function roundQueryOrigin({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
