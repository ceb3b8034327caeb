import { z } from 'zod';

import { coordinatesSchema } from '../geography/coordinates';
import { prefectureCodeSchema } from '../geography/prefectures';

export const SPOT_CATEGORIES = ['shrine', 'temple', 'castle'] as const;
export const spotCategorySchema = z.enum(SPOT_CATEGORIES);
export type SpotCategory = z.infer<typeof spotCategorySchema>;

const optionalTextSchema = z.string().nullable().default(null);

/** Optional fields have defaults so that a spot typed into the Firebase console needs only the essentials. */
export const spotSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  nameKana: optionalTextSchema,
  nameEn: optionalTextSchema,
  aliases: z.array(z.string()).default([]),
  category: spotCategorySchema,
  ...coordinatesSchema.shape,
  coordinatePrecision: z.enum(['site', 'area']).default('site'),
  prefectureCode: prefectureCodeSchema,
  municipality: optionalTextSchema,
  /** In Latin letters, ward first: `Higashiyama, Kyoto`. */
  municipalityEn: optionalTextSchema,
  address: optionalTextSchema,
  popularity: z.number().default(0),
  wikiTitle: optionalTextSchema,
  /** An archived spot is hidden from search and Nearby; existing visits still resolve it. */
  isArchived: z.boolean().default(false),
});
export type Spot = z.infer<typeof spotSchema>;
