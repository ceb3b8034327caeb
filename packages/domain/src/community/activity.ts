import { z } from 'zod';

const ACTIVITY_KINDS = ['like', 'follow', 'spotRequestApproved', 'spotRequestRejected'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const optionalTextSchema = z.string().min(1).nullable().default(null);

/** What happened, and what it links to. Also parses the payload of a push message. */
export const activitySubjectSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS),
  /** The user who liked or followed. */
  actorId: optionalTextSchema,
  visitId: optionalTextSchema,
  spotId: optionalTextSchema,
  spotRequestId: optionalTextSchema,
  spotName: optionalTextSchema,
});
export type ActivitySubject = z.infer<typeof activitySubjectSchema>;

export const activitySchema = activitySubjectSchema.extend({
  id: z.string().min(1),
  /** The recipient. */
  userId: z.string().min(1),
  isRead: z.boolean(),
  createdAt: z.number(),
});
export type Activity = z.infer<typeof activitySchema>;

/** Push providers accept only string values, so the null fields are omitted. */
export function toPushPayload(activity: Activity): Record<string, string> {
  const { userId, kind, actorId, visitId, spotId, spotRequestId, spotName } = activity;
  const fields = Object.entries({ userId, kind, actorId, visitId, spotId, spotRequestId, spotName });
  return Object.fromEntries(fields.filter((field): field is [string, string] => field[1] !== null));
}
