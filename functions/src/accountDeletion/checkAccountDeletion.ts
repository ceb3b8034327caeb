import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { firestore } from '../firebase';
import { HTTPS_OPTIONS } from '../options';
import { parseCallableData, uidSchema } from '../parseCallableData';

const accountSchema = z.object({ uid: uidSchema });

/** Needs no sign-in: a phone that was offline during the deletion has lost its session when it asks. */
export const checkAccountDeletion = onCall<unknown, Promise<{ isDeleted: boolean }>>(
  HTTPS_OPTIONS,
  async ({ data }) => {
    const { uid } = parseCallableData(accountSchema, data);
    const request = await firestore.collection('deletionRequests').doc(uid).get();
    return { isDeleted: request.exists };
  },
);
