import { z } from 'zod';

import { isCalendarDate, type CalendarDate } from '../dates/calendarDate';
import { goshuinSchema, MIN_VISIT_DATE, visitContentSchema, type VisitContent } from './visit';
import { exceedsPhotoLimit, needsPremiumForPrivacy } from './visitLimits';

/** What the form can hold while it is being filled in: the spot can be missing and the note too long. */
export const visitFormSchema = visitContentSchema
  .pick({ visitDate: true, isPrivate: true, photos: true })
  .extend({
    spotId: z.string().nullable(),
    note: z.string(),
    goshuin: z.array(goshuinSchema.extend({ stampBookId: z.string().nullable() })),
  });
export type VisitFormValues = z.infer<typeof visitFormSchema>;

export function findVisitDateError(visitDate: string, today: CalendarDate) {
  if (!isCalendarDate(visitDate) || visitDate < MIN_VISIT_DATE) return 'invalidDate';
  return visitDate > today ? 'futureDate' : null;
}

export function isNoteValid(note: string): boolean {
  return visitContentSchema.shape.note.safeParse(note).success;
}

export interface VisitFormContext {
  today: CalendarDate;
  hasPremium: boolean;
  /** The saved visit that the form edits, or null for a new visit. */
  original: VisitContent | null;
}

/** The schema of a form that is ready to save. Each message is a code that the form translates. */
export function createVisitSubmissionSchema({ today, hasPremium, original }: VisitFormContext) {
  return (
    visitFormSchema
      // A date recorded in Japan can still be tomorrow after a flight east, and must not block other edits.
      .refine(({ visitDate }) => visitDate === original?.visitDate || !findVisitDateError(visitDate, today), {
        path: ['visitDate'],
        message: 'futureDate',
      })
      .refine(({ note }) => isNoteValid(note), { path: ['note'], message: 'noteTooLong' })
      .refine(({ photos }) => !exceedsPhotoLimit(photos, original?.photos ?? [], hasPremium), {
        path: ['photos'],
        message: 'tooManyPhotos',
      })
      .refine((values) => hasPremium || !needsPremiumForPrivacy(values, original), {
        path: ['isPrivate'],
        message: 'privateNeedsPremium',
      })
  );
}

export function toVisitFormValues({
  spotId,
  visitDate,
  note,
  isPrivate,
  photos,
  goshuin,
}: VisitFormValues): VisitFormValues {
  return { spotId, visitDate, note, isPrivate, photos, goshuin };
}
