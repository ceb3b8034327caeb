import { z } from 'zod';

import { spotCategorySchema } from '../catalog/spot';
import { calendarDateSchema } from '../dates/calendarDate';
import { prefectureCodeSchema, regionSchema } from '../geography/prefectures';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_GOSHUIN_COUNT = 10;
export const MIN_VISIT_DATE = '1900-01-01';

export const GOSHUIN_TYPES = ['handwritten', 'preprinted'] as const;
export type GoshuinType = (typeof GOSHUIN_TYPES)[number];

export const storedMediaSchema = z.object({ mediaId: z.string().min(1), url: z.string().min(1) });
export type StoredMedia = z.infer<typeof storedMediaSchema>;

/** The media fields are absent until the image is uploaded. `id` names the image's files on the device. */
const visitImageSchema = z.object({
  id: z.uuid(),
  width: z.int().positive(),
  height: z.int().positive(),
  mediaId: z.string().optional(),
  url: z.string().optional(),
  thumbnailMediaId: z.string().optional(),
  thumbnailUrl: z.string().optional(),
});
export type VisitImage = z.infer<typeof visitImageSchema>;

export const goshuinSchema = visitImageSchema.extend({
  type: z.enum(GOSHUIN_TYPES),
  stampBookId: z.string().nullable().default(null),
});
export type Goshuin = z.infer<typeof goshuinSchema>;

/** The fields that the owner enters. `category`, `prefectureCode` and `region` are copied from the spot. */
export const visitContentSchema = z.object({
  spotId: z.string().min(1),
  category: spotCategorySchema,
  prefectureCode: prefectureCodeSchema,
  region: regionSchema,
  visitDate: calendarDateSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  isPrivate: z.boolean(),
  photos: z.array(visitImageSchema),
  goshuin: z.array(goshuinSchema).max(MAX_GOSHUIN_COUNT),
});
export type VisitContent = z.infer<typeof visitContentSchema>;

/** Timestamps are epoch milliseconds here and `Timestamp` values in Firestore. */
export const visitSchema = visitContentSchema.extend({
  id: z.string().min(1),
  userId: z.string().min(1),
  likeCount: z.int().default(0),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Visit = z.infer<typeof visitSchema>;
