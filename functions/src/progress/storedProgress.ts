import { prefectureCodeSchema } from '@meguricho/domain/geography/prefectures';
import { z } from 'zod';

/** `progress/{uid}`. */
export const storedProgressSchema = z.object({
  /** Has an entry for each visited spot only. */
  spots: z
    .record(z.string(), z.object({ visitCount: z.int().positive(), prefectureCode: prefectureCodeSchema }))
    .default({}),
  /** Recorded for free users too, so that an upgrade unlocks the badges without reading any route. */
  completedRouteIds: z.array(z.string()).default([]),
});
export type StoredProgress = z.infer<typeof storedProgressSchema>;

export const spotLocationSchema = z.object({
  spotId: z.string().min(1),
  prefectureCode: prefectureCodeSchema,
});
export type SpotLocation = z.infer<typeof spotLocationSchema>;
