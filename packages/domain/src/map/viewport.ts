import type { Coordinates } from '../geography/coordinates';

/** A centre with the visible span in degrees. */
export interface Viewport extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export const JAPAN_VIEWPORT: Viewport = { lat: 37.5, lng: 137.5, latDelta: 16, lngDelta: 18 };

const PADDING_FACTOR = 1.4;

/** Returns the smallest viewport that contains `points`, which must not be empty. */
export function getBoundingViewport(points: readonly Coordinates[]): Viewport {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return { lat: (south + north) / 2, lng: (west + east) / 2, latDelta: north - south, lngDelta: east - west };
}

/** Frames `points` with a margin and a span of at least `minDelta` degrees. Shows Japan when there are none. */
export function fitViewport(points: readonly Coordinates[], minDelta: number): Viewport {
  if (points.length === 0) return JAPAN_VIEWPORT;

  const { lat, lng, latDelta, lngDelta } = getBoundingViewport(points);
  return {
    lat,
    lng,
    latDelta: Math.max(latDelta * PADDING_FACTOR, minDelta),
    lngDelta: Math.max(lngDelta * PADDING_FACTOR, minDelta),
  };
}
