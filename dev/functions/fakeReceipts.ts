import type { ReceiptVerifier, VerifiedSubscription } from '../../functions/src/premium/ReceiptVerifier';

const FAKE_RECEIPT_PATTERN = /^fake-receipt:(\d{1,15}):(.+)$/;

export function createFakeReceipt({ subscriptionId, expiresAt }: VerifiedSubscription): string {
  return `fake-receipt:${expiresAt}:${subscriptionId}`;
}

/** Accepts the receipts of `createFakeReceipt` and treats any other text as forged. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verify(receipt) {
    const [, expiresAt, subscriptionId] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
    return subscriptionId ? { subscriptionId, expiresAt: Number(expiresAt) } : null;
  },
};
