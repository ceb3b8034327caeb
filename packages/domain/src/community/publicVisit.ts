import { z } from 'zod';

import { spotSchema } from '../catalog/spot';
import { userSchema } from '../users/user';
import { visitSchema } from '../visits/visit';

/** A visit with everything that its card shows, so that a stored card needs no further read. */
export const publicVisitSchema = visitSchema.extend({
  author: userSchema,
  /** Null when the spot is in the device's catalogue. */
  spot: spotSchema.nullable(),
  /** Whether the viewer's like existed when `likeCount` was read. */
  isLiked: z.boolean(),
});
export type PublicVisit = z.infer<typeof publicVisitSchema>;

/** Returns the like count after the viewer's own like has changed to `isLiked`. */
export function getDisplayedLikeCount(
  visit: Pick<PublicVisit, 'likeCount' | 'isLiked'>,
  isLiked: boolean,
): number {
  // The server counts a like shortly after it is written, so `likeCount` can be 0 while `visit.isLiked` is true.
  const otherLikeCount = Math.max(0, visit.likeCount - Number(visit.isLiked));
  return otherLikeCount + Number(isLiked);
}
