import { randomUUID } from 'expo-crypto';

import type { Billing } from '../../src/services/billing/Billing';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import { createFakeReceipt } from '../functions/fakeReceipts';
import type { FakeSettingsStore } from './fakeSettings';

const RECEIPT_KEY = 'fakes/billing/receipt';
const SUBSCRIPTION_DURATION_MS = 365 * 24 * 60 * 60 * 1000;
const LAPSING_SUBSCRIPTION_DURATION_MS = 30_000;

/** `keyValueStore` stands for the store account: it keeps the last receipt across restarts and sign-outs. */
export function createFakeBilling(keyValueStore: KeyValueStore, settings: FakeSettingsStore): Billing {
  function throwOnOutcome(failingOutcomes: readonly string[]): void {
    const { billingOutcome } = settings.getState();
    if (failingOutcomes.includes(billingOutcome)) throw new Error(`billingOutcome is "${billingOutcome}"`);
  }

  return {
    async getOffer() {
      throwOnOutcome(['unreachable']);
      return { price: '¥2,400', period: 'year' };
    },

    async purchase() {
      throwOnOutcome(['unreachable', 'failure']);
      const { billingOutcome } = settings.getState();
      if (billingOutcome === 'cancel') return { status: 'cancelled' };
      const durationMs =
        billingOutcome === 'lapse' ? LAPSING_SUBSCRIPTION_DURATION_MS : SUBSCRIPTION_DURATION_MS;
      const receipt = createFakeReceipt({ subscriptionId: randomUUID(), expiresAt: Date.now() + durationMs });
      await keyValueStore.setItem(RECEIPT_KEY, receipt);
      return { status: 'purchased', receipt };
    },

    async restore() {
      throwOnOutcome(['unreachable', 'failure']);
      return keyValueStore.getItem(RECEIPT_KEY);
    },
  };
}
