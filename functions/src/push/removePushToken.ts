import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { firestore } from '../firebase';
import { HTTPS_OPTIONS } from '../options';
import { parseCallableData, uidSchema } from '../parseCallableData';

const registrationSchema = z.object({ uid: uidSchema, installationId: z.uuid() });

/** Needs no sign-in, because the phone has signed out. Only that phone knows its random `installationId`. */
export const removePushToken = onCall<unknown, Promise<void>>(HTTPS_OPTIONS, async ({ data }) => {
  const { uid, installationId } = parseCallableData(registrationSchema, data);
  await firestore.collection('pushTokens').doc(`${uid}_${installationId}`).delete();
});
