import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { firestore } from '../firebase';
import { HTTPS_OPTIONS } from '../options';

const accountSchema = z.object({ uid: z.string().regex(/^[\w-]{1,128}$/) });

/** Needs no sign-in: a phone that was offline during the deletion has lost its session when it asks. */
export const checkAccountDeletion = onCall<unknown, Promise<{ isDeleted: boolean }>>(
  HTTPS_OPTIONS,
  async ({ data }) => {
    const account = accountSchema.safeParse(data);
    if (!account.success) throw new HttpsError('invalid-argument', z.prettifyError(account.error));

    const request = await firestore.collection('deletionRequests').doc(account.data.uid).get();
    return { isDeleted: request.exists };
  },
);
