import { z } from 'zod';

/** A position in a collection's changes. A batch gives many documents one timestamp, so the id breaks the tie. */
export const changeCursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), id: z.string() });
export type ChangeCursor = z.infer<typeof changeCursorSchema>;
