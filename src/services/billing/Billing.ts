export interface Offer {
  /** Formatted by the store in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** Each method rejects when the store fails or is unreachable. */
export interface Billing {
  getOffer: () => Promise<Offer>;
  purchase: () => Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's subscription, or null when it has none. */
  restore: () => Promise<string | null>;
}
