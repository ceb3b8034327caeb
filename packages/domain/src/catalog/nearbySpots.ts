import { getDistanceMeters, type Coordinates } from '../geography/coordinates';
import type { Spot } from './spot';

export const NEARBY_RADIUS_METERS = 5000;
const NEAREST_SPOT_COUNT = 10;

export interface SpotWithDistance {
  spot: Spot;
  /** Null when the user's location is unknown. */
  distanceMeters: number | null;
}

export interface NearbySpot extends SpotWithDistance {
  distanceMeters: number;
}

export interface NearbySpots {
  /** Within `NEARBY_RADIUS_METERS`, nearest first. */
  spots: NearbySpot[];
  /** The nearest spots at any distance. Empty unless `spots` is. */
  nearestSpots: NearbySpot[];
}

export function findNearbySpots(spots: readonly Spot[], origin: Coordinates): NearbySpots {
  const rows = spots.map((spot) => ({ spot, distanceMeters: getDistanceMeters(origin, spot) }));
  const compareDistance = (a: NearbySpot, b: NearbySpot) => a.distanceMeters - b.distanceMeters;

  const rowsInRange = rows.filter((row) => row.distanceMeters <= NEARBY_RADIUS_METERS);
  if (rowsInRange.length > 0) return { spots: rowsInRange.sort(compareDistance), nearestSpots: [] };
  return { spots: [], nearestSpots: rows.sort(compareDistance).slice(0, NEAREST_SPOT_COUNT) };
}
