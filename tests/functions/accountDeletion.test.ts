import './support/isolatedProject';

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { checkAccountDeletion } from '../../functions/src/accountDeletion/checkAccountDeletion';
import { finishPendingDeletions } from '../../functions/src/accountDeletion/deletionTriggers';
import { createSpotRequestActivity } from '../../functions/src/activities/createSpotRequestActivity';
import { auth, firestore } from '../../functions/src/firebase';
import { grantPremium } from '../../functions/src/premium/grantPremium';
import {
  deleteDocument,
  deliverInOrder,
  runTrigger,
  writeDocument,
  type DeliverEvent,
} from './support/documentEvents';
import {
  DAY_MS,
  readFields,
  saveVisit,
  seedMedia,
  seedSpot,
  seedUser,
  writeBlock,
  writeFollow,
  writeLike,
} from './support/serverData';

let userId: string;
let otherId: string;
beforeEach(async () => {
  [userId, otherId] = await Promise.all([seedUser(), seedUser()]);
  await auth.createUser({ uid: userId });
});

const requestDeletion = (uid = userId) =>
  writeDocument(`deletionRequests/${uid}`, { userId: uid, status: 'pending' });

/** Searches the id and every value of every document. */
async function findCollectionsWithText(text: string): Promise<string[]> {
  const collectionIds = [];
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.get();
    if (JSON.stringify(docs.map((document) => [document.id, document.data()])).includes(text)) {
      collectionIds.push(collection.id);
    }
  }
  return collectionIds;
}

/** Uses every feature, as actor and as target, and returns the events that this delivered. */
async function populateAccount(): Promise<DeliverEvent[]> {
  const spot = await seedSpot();
  const visit = await saveVisit(userId, spot, { photos: [{ mediaId: await seedMedia(userId) }] });
  const deletedVisit = await saveVisit(userId, spot);
  const otherVisit = await saveVisit(otherId, spot);
  const events = [
    visit.deliverCreate,
    await deleteDocument(deletedVisit.path),
    await writeLike(userId, otherVisit.id),
    await writeLike(otherId, visit.id),
    await writeFollow(userId, otherId),
    await writeFollow(otherId, userId),
    await writeBlock(userId, randomUUID()),
    await writeBlock(randomUUID(), userId),
    await writeDocument(`pushTokens/${userId}_phone`, { userId, token: randomUUID() }),
  ];
  await deliverInOrder(...events);
  await grantPremium(userId, { subscriptionId: randomUUID(), expiresAt: Date.now() + DAY_MS });

  for (const collection of ['bookmarks', 'stampBooks', 'routeCircuits']) {
    await firestore.collection(collection).add({ userId });
  }
  await firestore.doc(`disabledUsers/${userId}`).set({ reason: 'spam' });
  await firestore.collection('moderationReports').add({ userId, targetUserId: otherId });
  await firestore.collection('moderationReports').add({ userId: otherId, targetUserId: userId });
  const spotRequest = await firestore
    .collection('spotRequests')
    .add({ userId, name: '白峰宮', status: 'rejected' });
  await createSpotRequestActivity(spotRequest.id);
  return events;
}

it('populates every collection of the rules that can hold a uid', async () => {
  const rules = readFileSync(`${__dirname}/../../firestore.rules`, 'utf8');
  const userCollections = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)]
    .map(([, name = '']) => name)
    .filter((name) => !['spots', 'routes', 'routeSites', 'deletionRequests'].includes(name));

  await populateAccount();

  expect(await findCollectionsWithText(userId)).toEqual(expect.arrayContaining(userCollections));
});

it('leaves the uid in no collection but deletionRequests', async () => {
  await populateAccount();

  await deliverInOrder(requestDeletion());

  expect(await findCollectionsWithText(userId)).toEqual(['deletionRequests']);
  expect(await readFields(`deletionRequests/${userId}`)).toMatchObject({ status: 'done' });
});

it('restores nothing when earlier events arrive late', async () => {
  const events = await populateAccount();

  await deliverInOrder(requestDeletion(), ...events);

  expect(await findCollectionsWithText(userId)).toEqual(['deletionRequests']);
});

it("keeps other users' profiles, visits and progress", async () => {
  await populateAccount();

  await deliverInOrder(requestDeletion());

  expect(await findCollectionsWithText(otherId)).toEqual(
    expect.arrayContaining(['users', 'visits', 'progress']),
  );
});

it('deletes the Auth account', async () => {
  await deliverInOrder(requestDeletion());

  await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('deletes more documents than one batch holds', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 450; index++) batch.create(firestore.collection('bookmarks').doc(), { userId });
  await batch.commit();

  await deliverInOrder(requestDeletion());

  expect(await findCollectionsWithText(userId)).toEqual(['deletionRequests']);
});

it('releases the subscription for a new account', async () => {
  const subscription = { subscriptionId: randomUUID(), expiresAt: Date.now() + DAY_MS };
  await grantPremium(userId, subscription);

  await deliverInOrder(requestDeletion());

  expect(await grantPremium(otherId, subscription)).toBe(subscription.expiresAt);
});

describe('checkAccountDeletion', () => {
  // The callable reads no field of a request besides `data`.
  const checkDeletion = (uid: unknown) => checkAccountDeletion.run({ data: { uid } } as never);

  it('tells a signed-out caller that an account is deleted', async () => {
    await deliverInOrder(requestDeletion());

    expect(await checkDeletion(userId)).toEqual({ isDeleted: true });
  });

  it('does not report an account that only lacks a profile', async () => {
    expect(await checkDeletion(randomUUID())).toEqual({ isDeleted: false });
  });

  it.each(['', 'a/b/c', 42])('refuses the uid %j', async (uid) => {
    await expect(checkDeletion(uid)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('the daily job', () => {
  it('finishes a deletion that failed midway', async () => {
    await populateAccount();
    const deliverRequest = await requestDeletion();
    jest.spyOn(firestore, 'batch').mockImplementationOnce(() => {
      throw new Error('Firestore is unavailable');
    });
    await expect(deliverRequest()).rejects.toThrow('Firestore is unavailable');

    await runTrigger(finishPendingDeletions, {});

    expect(await findCollectionsWithText(userId)).toEqual(['deletionRequests']);
    expect(await readFields(`deletionRequests/${userId}`)).toMatchObject({ status: 'done' });
  });

  it('finishes the other deletions, then reports the one that failed', async () => {
    await Promise.all([requestDeletion(userId), requestDeletion(otherId)]);
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

    await expect(runTrigger(finishPendingDeletions, {})).rejects.toThrow('1 of 2 pending deletions failed');

    const requests = await Promise.all([userId, otherId].map((uid) => readFields(`deletionRequests/${uid}`)));
    expect(requests.map((request) => request?.status).sort()).toEqual(['done', 'pending']);
  });
});
