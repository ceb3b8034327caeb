import { activitySchema, toPushPayload, type Activity } from '@meguricho/domain/community/activity';
import { parseSnapshot, parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema } from '@meguricho/domain/users/user';
import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { formatPushBody, PUSH_LANGUAGES } from './formatPushBody';
import type { PushNotification, PushSender } from './PushSender';

const pushTokenSchema = z.object({
  token: z.string().min(1),
  platform: z.enum(['ios', 'android']),
  language: z.enum(PUSH_LANGUAGES),
});

async function readDisplayName(userId: string): Promise<string | null> {
  const user = await firestore.collection('users').doc(userId).get();
  return parseSnapshot(userSchema.pick({ displayName: true }), user)?.displayName ?? null;
}

async function buildNotifications(activity: Activity): Promise<PushNotification[]> {
  const { userId, kind, actorId, spotName } = activity;
  const actorName = actorId && (await readDisplayName(actorId));
  if (actorId && !actorName) return [];

  const pushTokens = await firestore.collection('pushTokens').where('userId', '==', userId).get();
  return parseSnapshots(pushTokenSchema, pushTokens.docs).map(({ token, platform, language }) => ({
    token,
    platform,
    body: formatPushBody(kind, language, { actorName, spotName }),
    payload: toPushPayload(activity),
  }));
}

/** Resolves to true for the first caller only, and to false for an activity that has been deleted. */
function claimPush(activityRef: DocumentReference): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const activity = await transaction.get(activityRef);
    if (!activity.exists || activity.get('isPushed') === true) return false;
    transaction.update(activityRef, { isPushed: true });
    return true;
  });
}

/** Pushes each new activity at most once. A failed push is not repeated, since the Activity screen shows it. */
export function createPushTrigger(pushSender: PushSender) {
  return onDocumentCreated({ ...TRIGGER_OPTIONS, document: 'activities/{activityId}' }, async ({ data }) => {
    if (!data) return;
    const activity = parseSnapshot(activitySchema, data);
    const notifications = activity ? await buildNotifications(activity) : [];
    if (notifications.length === 0 || !(await claimPush(data.ref))) return;

    for (const notification of notifications) {
      try {
        await pushSender.send(notification);
      } catch (error) {
        logger.warn(`Push for activity ${data.id} to a ${notification.platform} device failed`, error);
      }
    }
  });
}
