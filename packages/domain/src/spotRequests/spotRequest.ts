import { z } from 'zod';

import { spotCategorySchema, type SpotCategory } from '../catalog/spot';
import { coordinatesSchema } from '../geography/coordinates';
import { prefectureCodeSchema } from '../geography/prefectures';
import { splitCategorySuffix } from '../search/categoryWords';
import { normalizeSearchText } from '../search/normalize';

export const MAX_SPOT_NAME_LENGTH = 80;

export const spotRequestFormSchema = z.object({
  // The security rules count UTF-16 units, as `length` does.
  name: z
    .string()
    .trim()
    .min(1)
    .refine((name) => name.length <= MAX_SPOT_NAME_LENGTH),
  category: spotCategorySchema,
  pin: coordinatesSchema,
  prefectureCode: prefectureCodeSchema,
});
export type SpotRequestForm = z.infer<typeof spotRequestFormSchema>;

export const spotRequestSchema = z.object({
  /** Also the id of the spot, once the request is approved. */
  id: z.string().min(1),
  name: z.string().min(1),
  category: spotCategorySchema,
  ...coordinatesSchema.shape,
  prefectureCode: prefectureCodeSchema,
  /** `unsent` exists only on the device. A status that the operator mistyped counts as undecided. */
  status: z.enum(['unsent', 'pending', 'approved', 'rejected']).catch('pending'),
  /** Epoch milliseconds. */
  createdAt: z.number(),
});
export type SpotRequest = z.infer<typeof spotRequestSchema>;

/** Newest first. The server's copy of a request replaces the unsent one. */
export function mergeSpotRequests(
  unsent: readonly SpotRequest[],
  sent: readonly SpotRequest[],
): SpotRequest[] {
  const requestsById = new Map([...unsent, ...sent].map((request) => [request.id, request]));
  return [...requestsById.values()].sort((a, b) => b.createdAt - a.createdAt);
}

/** Returns the category that the end of `name` suggests, as the form's initial choice. */
export function guessCategory(name: string): SpotCategory {
  const nameKey = normalizeSearchText(name);
  const hasHallSuffix = /(?:[院堂庵坊]|観音|不動尊?|地蔵|薬師|大師|kanon|jizo)$/.test(nameKey);
  return hasHallSuffix ? 'temple' : (splitCategorySuffix(nameKey)?.category ?? 'shrine');
}
