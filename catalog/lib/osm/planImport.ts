import type { SourcedSpot } from '../readCatalogFiles';
import { convertElement, type RejectionReason } from './convertElement';
import { createDuplicateIndex } from './duplicateIndex';
import type { OsmElement } from './overpassResponse';

export interface SkippedElement {
  osmId: string;
  name: string | null;
  reason: RejectionReason | 'duplicate';
  duplicateOf?: SourcedSpot;
}

export interface ImportPlan {
  spots: SourcedSpot[];
  skipped: SkippedElement[];
}

/** Converts the elements that describe a named shrine, temple or castle. */
export function convertElements(elements: readonly OsmElement[], prefectureCode: number | null): ImportPlan {
  const plan: ImportPlan = { spots: [], skipped: [] };
  for (const element of elements) {
    const result = convertElement(element, prefectureCode);
    if (typeof result !== 'string') plan.spots.push(result);
    else plan.skipped.push({ osmId: element.osmId, name: element.tags.name ?? null, reason: result });
  }
  return plan;
}

/** Skips the spots that duplicate one of `existingSpots` or each other. */
export function skipDuplicates(
  { spots, skipped }: ImportPlan,
  existingSpots: readonly SourcedSpot[],
): ImportPlan {
  const index = createDuplicateIndex();
  for (const spot of existingSpots) index.addSpot(spot);

  const plan: ImportPlan = { spots: [], skipped: [...skipped] };
  // Of two elements for one site, the one with an article and then the shorter name is kept: 大阪城, not 大阪城天守閣.
  for (const spot of [...spots].sort(
    (a, b) => b.popularity - a.popularity || a.name.length - b.name.length,
  )) {
    const duplicateOf = index.findDuplicate(spot);
    if (duplicateOf) {
      plan.skipped.push({ osmId: spot.osmId ?? spot.id, name: spot.name, reason: 'duplicate', duplicateOf });
    } else {
      plan.spots.push(spot);
      index.addSpot(spot);
    }
  }
  return plan;
}
