import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { computeSha256 } from '../computeSha256';
import { firestore } from '../firebase';
import type { VerifiedSubscription } from './ReceiptVerifier';
import { parseEntitlement } from './storedEntitlement';

/** Binds the subscription to the user and extends their entitlement. Resolves to the new `premiumUntil`. */
export async function grantPremium(
  userId: string,
  { subscriptionId, expiresAt }: VerifiedSubscription,
): Promise<number> {
  const userRef = firestore.collection('users').doc(userId);
  // A store's id can hold characters that a document id cannot.
  const subscriptionRef = firestore.collection('subscriptions').doc(computeSha256(subscriptionId));

  const grantedUntil = await runAccountTransaction([userId], async (transaction) => {
    const [user, subscription] = await Promise.all([
      transaction.get(userRef),
      transaction.get(subscriptionRef),
    ]);
    if (!user.exists) return null;
    if (subscription.exists && subscription.get('userId') !== userId) {
      throw new HttpsError('already-exists', 'receipt belongs to another account');
    }

    // An older receipt must not shorten a renewal or the operator's grant.
    const entitlement = parseEntitlement(user);
    const premiumUntil = Math.max(expiresAt, entitlement.isPremium ? (entitlement.premiumUntil ?? 0) : 0);
    transaction.set(subscriptionRef, { userId });
    transaction.update(userRef, { isPremium: true, premiumUntil: Timestamp.fromMillis(premiumUntil) });
    return premiumUntil;
  });

  if (grantedUntil === null) throw new HttpsError('not-found', `User ${userId} has no profile`);
  return grantedUntil;
}
