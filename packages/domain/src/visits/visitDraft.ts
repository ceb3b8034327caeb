import { z } from 'zod';

import type { Catalog } from '../catalog/catalog';
import type { CalendarDate } from '../dates/calendarDate';
import { visitFormSchema, type VisitFormValues } from './visitForm';
import { listImages } from './visitImages';

export const visitDraftSchema = z.object({
  /** Becomes the visit's id, so saving a draft twice makes one visit. */
  id: z.uuid(),
  /** `values.spotId` can be the id of a spot request, which the spot takes when it is approved. */
  values: visitFormSchema,
});
export type VisitDraft = z.infer<typeof visitDraftSchema>;

export function createDraft(id: string, spotId: string | null, today: CalendarDate): VisitDraft {
  return {
    id,
    values: { spotId, visitDate: today, note: '', isPrivate: false, photos: [], goshuin: [] },
  };
}

/** True when dropping the form would lose something that the user wrote or photographed. */
export function hasEnteredContent(values: VisitFormValues): boolean {
  return values.note.trim() !== '' || listImages(values).length > 0;
}

/**
 * Returns the draft to open for `spotId`, from `drafts` ordered newest first. When `spotId` is null,
 * a draft that waits for a requested spot is skipped, so that it does not block other visits.
 */
export function findDraftToResume(
  drafts: readonly VisitDraft[],
  spotId: string | null,
  catalog: Pick<Catalog, 'getSpot'>,
): VisitDraft | undefined {
  if (spotId !== null) return drafts.find(({ values }) => values.spotId === spotId);
  return drafts.find(({ values }) =>
    values.spotId === null ? hasEnteredContent(values) : catalog.getSpot(values.spotId) !== undefined,
  );
}
