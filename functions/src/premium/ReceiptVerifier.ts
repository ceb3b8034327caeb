export interface VerifiedSubscription {
  /** The store's id of the subscription, the same for every renewal. */
  subscriptionId: string;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** Resolves to null for a receipt that the store did not issue. Rejects when the store is unreachable. */
  verify: (receipt: string) => Promise<VerifiedSubscription | null>;
}
