import { z } from 'zod';

/** An id that the media functions issue: a SHA-256 digest in hexadecimal. */
export const mediaIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

export function isMediaId(value: unknown): value is string {
  return mediaIdSchema.safeParse(value).success;
}
