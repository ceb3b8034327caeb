import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** Excludes the slash, so that a uid from a caller cannot address another document. */
export const uidSchema = z.string().regex(/^[\w-]{1,128}$/);

export function parseCallableData<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}
