import './support/isolatedProject';

import { randomUUID } from 'node:crypto';

import * as devEntry from '../../dev/functions/index';
import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { firestore } from '../../functions/src/firebase';
import * as releaseEntry from '../../functions/src/index';
import { buildEntitlement, DAY_MS, readFields, readUser, seedUser } from './support/serverData';

let userId: string;
let subscriptionId: string;
beforeEach(async () => {
  userId = await seedUser();
  subscriptionId = `store/${randomUUID()}`;
});

const createReceipt = (expiresAt = Date.now() + DAY_MS) => createFakeReceipt({ subscriptionId, expiresAt });

function verifyReceipt(uid: string | null, receipt: unknown, verifyPurchase = devEntry.verifyPurchase) {
  // The callable reads no field of a request besides `auth.uid` and `data`.
  return verifyPurchase.run({ auth: uid && { uid }, data: { receipt } } as never);
}

async function expectRefusal(purchase: Promise<unknown>, code: string): Promise<void> {
  await expect(purchase).rejects.toMatchObject({ code });
  expect(await readUser(userId)).toMatchObject({ isPremium: false });
}

it('grants Premium until the receipt expires', async () => {
  const premiumUntil = Date.now() + 30 * DAY_MS;

  expect(await verifyReceipt(userId, createReceipt(premiumUntil))).toEqual({ premiumUntil });
  expect(await readUser(userId)).toMatchObject({ isPremium: true, premiumUntil });
});

it('extends Premium with a renewal of the same subscription', async () => {
  await verifyReceipt(userId, createReceipt());
  const premiumUntil = Date.now() + 30 * DAY_MS;

  expect(await verifyReceipt(userId, createReceipt(premiumUntil))).toEqual({ premiumUntil });
});

it("does not shorten the operator's grant", async () => {
  const entitlement = buildEntitlement(365 * DAY_MS);
  const grantedUserId = await seedUser(entitlement);

  expect(await verifyReceipt(grantedUserId, createReceipt())).toEqual({
    premiumUntil: entitlement.premiumUntil.toMillis(),
  });
});

it("refuses another account's subscription", async () => {
  await verifyReceipt(await seedUser(), createReceipt());

  await expectRefusal(verifyReceipt(userId, createReceipt(Date.now() + 2 * DAY_MS)), 'already-exists');
});

it('grants one of two accounts that send the same receipt at once', async () => {
  const userIds = [userId, await seedUser()];

  const results = await Promise.allSettled(userIds.map((uid) => verifyReceipt(uid, createReceipt())));

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it.each(['forged', '', 42, undefined])('refuses the receipt %j', async (receipt) => {
  await expectRefusal(verifyReceipt(userId, receipt), 'invalid-argument');
});

it('refuses an expired receipt', async () => {
  await expectRefusal(verifyReceipt(userId, createReceipt(Date.now() - 1)), 'failed-precondition');
});

it('refuses a signed-out caller', async () => {
  await expectRefusal(verifyReceipt(null, createReceipt()), 'unauthenticated');
});

it('refuses a user who requested deletion', async () => {
  await firestore.doc(`deletionRequests/${userId}`).set({ userId, status: 'pending' });

  await expectRefusal(verifyReceipt(userId, createReceipt()), 'not-found');
});

it('creates no profile for a caller who has none', async () => {
  const uid = randomUUID();

  await expect(verifyReceipt(uid, createReceipt())).rejects.toMatchObject({ code: 'not-found' });
  expect(await readFields(`users/${uid}`)).toBeUndefined();
});

it('grants nothing in the release entry, which has no verifier', async () => {
  await expectRefusal(
    verifyReceipt(userId, createReceipt(), releaseEntry.verifyPurchase),
    'failed-precondition',
  );
});
