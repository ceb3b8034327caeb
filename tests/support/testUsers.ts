import { doc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import { adminFirestore } from './admin';
import { createEmulatorAccount, type EmulatorAccount } from './createEmulatorAccount';

const DAY_MS = 24 * 60 * 60 * 1000;

export type Plan = 'free' | 'premium' | 'lapsed';

export interface TestUser extends EmulatorAccount {
  displayName: string;
}

function getEntitlementFields(plan: Exclude<Plan, 'free'>) {
  const remainingMs = plan === 'premium' ? 30 * DAY_MS : -DAY_MS;
  return { isPremium: true, premiumUntil: Timestamp.fromMillis(Date.now() + remainingMs) };
}

/** Creates an account that has finished profile setup. */
export async function createTestUser({
  plan = 'free',
  displayName = 'Aoi',
}: { plan?: Plan; displayName?: string } = {}): Promise<TestUser> {
  const account = await createEmulatorAccount();
  await setDoc(doc(adminFirestore, 'users', account.uid), {
    authSubject: account.uid,
    displayName,
    avatarUrl: null,
    avatarMediaId: null,
    createdAt: serverTimestamp(),
    ...(plan !== 'free' && getEntitlementFields(plan)),
  });
  return { ...account, displayName };
}

export function setPlan({ uid }: TestUser, plan: Exclude<Plan, 'free'>): Promise<void> {
  return updateDoc(doc(adminFirestore, 'users', uid), getEntitlementFields(plan));
}
