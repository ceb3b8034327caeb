import type { Catalog } from '../catalog/catalog';
import type { SpotPin } from './clusters';

/** Returns one pin for each spot that `catalog` knows. A spot that is in both lists is shown as visited. */
export function createJournalPins(
  catalog: Catalog,
  visitedSpotIds: Iterable<string>,
  bookmarkedSpotIds: Iterable<string>,
): SpotPin[] {
  const variantBySpotId = new Map<string, SpotPin['variant']>();
  for (const spotId of bookmarkedSpotIds) variantBySpotId.set(spotId, 'bookmarked');
  for (const spotId of visitedSpotIds) variantBySpotId.set(spotId, 'visited');

  return [...variantBySpotId].flatMap(([spotId, variant]) => {
    const spot = catalog.getSpot(spotId);
    return spot ? { spot, variant } : [];
  });
}
