import type { z } from 'zod';

import { userSchema } from '../users/user';
import { activitySchema } from './activity';

export const listedActivitySchema = activitySchema.extend({
  /** Null for a spot request, and when the actor's account has been deleted. */
  actor: userSchema.nullable(),
});
export type ListedActivity = z.infer<typeof listedActivitySchema>;
