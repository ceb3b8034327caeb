import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

/** Server-written fields are absent until the server first writes them, so each has a default. */
export const userSchema = z.object({
  id: z.string().min(1),
  displayName: z.string().min(1),
  avatarUrl: z.string().nullable().default(null),
  avatarMediaId: z.string().nullable().default(null),
  isPremium: z.boolean().default(false),
  premiumUntil: z.number().nullable().default(null),
  visitCount: z.int().default(0),
  spotCount: z.int().default(0),
  rankLevel: z.int().default(1),
  badgeCodes: z.array(z.string()).default([]),
  followerCount: z.int().default(0),
  followingCount: z.int().default(0),
});
export type User = z.infer<typeof userSchema>;
