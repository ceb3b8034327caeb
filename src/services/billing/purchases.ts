import { FunctionsError, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { NETWORK_TIMEOUT_MS, runWithTimeout } from '../runWithTimeout';
import { getUserKey, readStoredValue, writeStoredValue } from '../storage/storedValues';
import type { Billing } from './Billing';

export interface PurchaseContext extends Pick<AppServices, 'functions' | 'keyValueStore'> {
  billing: Billing;
  uid: string;
}

type Refusal = 'invalidReceipt' | 'otherAccount' | 'expired';

/** `unverified`: the store took the payment, but the server has not confirmed it yet. */
export type PurchaseOutcome = 'activated' | 'cancelled' | 'nothingToRestore' | 'unverified' | Refusal;

const REFUSALS_BY_CODE: Record<string, Refusal> = {
  'functions/invalid-argument': 'invalidReceipt',
  'functions/already-exists': 'otherAccount',
  'functions/failed-precondition': 'expired',
};

/** Stored from the start of a purchase until the server answers. `receipt` is null while the store is open. */
const pendingPurchaseSchema = z.object({ receipt: z.string().nullable() });

function getPendingPurchaseKey(uid: string): string {
  return getUserKey(uid, 'pendingPurchase');
}

async function verifyReceipt(
  { functions, keyValueStore, uid }: PurchaseContext,
  receipt: string,
): Promise<PurchaseOutcome> {
  await writeStoredValue(keyValueStore, getPendingPurchaseKey(uid), { receipt });

  let outcome: PurchaseOutcome = 'activated';
  try {
    await runWithTimeout(
      httpsCallable(functions, 'verifyPurchase', { timeout: NETWORK_TIMEOUT_MS })({ receipt }),
    );
  } catch (error) {
    const refusal = error instanceof FunctionsError ? REFUSALS_BY_CODE[error.code] : undefined;
    if (!refusal) return 'unverified';
    outcome = refusal;
  }
  await keyValueStore.removeItem(getPendingPurchaseKey(uid));
  return outcome;
}

/** Rejects when the store fails. */
export async function purchasePremium(context: PurchaseContext): Promise<PurchaseOutcome> {
  const { billing, keyValueStore, uid } = context;
  await writeStoredValue(keyValueStore, getPendingPurchaseKey(uid), { receipt: null });

  const result = await billing.purchase();
  if (result.status === 'purchased') return verifyReceipt(context, result.receipt);

  await keyValueStore.removeItem(getPendingPurchaseKey(uid));
  return 'cancelled';
}

/** Rejects when the store fails. */
export async function restorePremium(context: PurchaseContext): Promise<PurchaseOutcome> {
  const receipt = await context.billing.restore();
  if (receipt !== null) return verifyReceipt(context, receipt);

  await context.keyValueStore.removeItem(getPendingPurchaseKey(context.uid));
  return 'nothingToRestore';
}

/** Completes a purchase that was interrupted before verification. Resolves to null when there is none. */
export async function resumePurchase(context: PurchaseContext): Promise<PurchaseOutcome | null> {
  const pending = await readStoredValue(
    context.keyValueStore,
    getPendingPurchaseKey(context.uid),
    pendingPurchaseSchema,
  );
  if (!pending) return null;
  return pending.receipt === null ? restorePremium(context) : verifyReceipt(context, pending.receipt);
}
