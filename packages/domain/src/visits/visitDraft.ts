import { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import { getFormImages, visitFormSchema, type VisitFormValues } from './visitForm';

export const visitDraftSchema = z.object({
  /** Becomes the visit's id, so saving a draft twice makes one visit. */
  id: z.uuid(),
  /** Set when `values.spotId` is a requested spot: an approved spot takes the id of its request. */
  requestedSpotName: z.string().nullable(),
  values: visitFormSchema,
});
export type VisitDraft = z.infer<typeof visitDraftSchema>;

export function createDraft(id: string, spotId: string | null, today: CalendarDate): VisitDraft {
  return {
    id,
    requestedSpotName: null,
    values: { spotId, visitDate: today, note: '', isPrivate: false, photos: [], goshuin: [] },
  };
}

/** True when dropping the form would lose something that the user wrote or photographed. */
export function hasEnteredContent(values: VisitFormValues): boolean {
  return values.note.trim() !== '' || getFormImages(values).length > 0;
}

export function isDraftBlank({ values }: VisitDraft): boolean {
  return values.spotId === null && !hasEnteredContent(values);
}

/**
 * Returns the draft to open for `spotId`, from `drafts` ordered newest first.
 * Without a spot, a draft for a requested spot is skipped so that it does not block other visits.
 */
export function findDraftToResume(
  drafts: readonly VisitDraft[],
  spotId: string | null,
): VisitDraft | undefined {
  return drafts.find((draft) =>
    spotId === null ? draft.requestedSpotName === null : draft.values.spotId === spotId,
  );
}
