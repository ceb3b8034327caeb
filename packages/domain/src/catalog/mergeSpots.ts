import type { Catalog } from './catalog';
import type { Spot } from './spot';

/** Returns the catalogue's spots followed by those of `serverSpots` that it lacks, without archived ones. */
export function mergeServerSpots(catalog: Catalog, serverSpots: readonly Spot[]): readonly Spot[] {
  const newSpots = serverSpots.filter((spot) => !spot.isArchived && !catalog.getSpot(spot.id));
  return newSpots.length > 0 ? [...catalog.spots, ...newSpots] : catalog.spots;
}
