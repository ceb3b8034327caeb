import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { HTTPS_OPTIONS } from '../options';
import { parseCallableData } from '../parseCallableData';
import { grantPremium } from './grantPremium';
import type { ReceiptVerifier } from './ReceiptVerifier';

const purchaseSchema = z.object({ receipt: z.string().min(1) });

/** Without a `receiptVerifier`, the callable grants nothing. */
export function createPurchaseCallable(receiptVerifier: ReceiptVerifier | null) {
  return onCall<unknown, Promise<{ premiumUntil: number }>>(HTTPS_OPTIONS, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'verifyPurchase requires a signed-in user');
    if (!receiptVerifier) throw new HttpsError('failed-precondition', 'No ReceiptVerifier is configured');

    const { receipt } = parseCallableData(purchaseSchema, data);
    const subscription = await receiptVerifier.verify(receipt);
    if (!subscription) throw new HttpsError('invalid-argument', 'receipt was not issued by the store');
    if (subscription.expiresAt <= Date.now()) {
      const expiryTime = new Date(subscription.expiresAt).toISOString();
      throw new HttpsError('failed-precondition', `receipt expired at ${expiryTime}`);
    }

    return { premiumUntil: await grantPremium(auth.uid, subscription) };
  });
}
