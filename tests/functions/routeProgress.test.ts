import './support/isolatedProject';

import type { Spot } from '@meguricho/domain/catalog/spot';

import { firestore } from '../../functions/src/firebase';
import { refreshRouteProgress } from '../../functions/src/progress/refreshRouteProgress';
import { deleteDocument, deliverInOrder, writeDocument } from './support/documentEvents';
import {
  buildEntitlement,
  DAY_MS,
  readBadgeCodes,
  readFields,
  saveVisit,
  seedRoute,
  seedSpot,
  seedUser,
} from './support/serverData';

let userId: string;
let firstSpot: Spot;
let lastSpot: Spot;
let routeId: string;
beforeEach(async () => {
  [userId, firstSpot, lastSpot] = await Promise.all([seedUser(), seedSpot(), seedSpot()]);
  routeId = await seedRoute([firstSpot, lastSpot]);
});

const readCompletedRouteIds = async () => (await readFields(`progress/${userId}`))?.completedRouteIds;

const grantPremium = (remainingMs = DAY_MS) =>
  deliverInOrder(writeDocument(`users/${userId}`, buildEntitlement(remainingMs)));

async function completeRoute() {
  await saveVisit(userId, firstSpot);
  return saveVisit(userId, lastSpot);
}

it('awards the badge to a Premium user at the last site only', async () => {
  await grantPremium();

  await saveVisit(userId, firstSpot);
  expect(await readBadgeCodes(userId)).not.toContain(`route:${routeId}`);
  await saveVisit(userId, lastSpot);
  expect(await readBadgeCodes(userId)).toContain(`route:${routeId}`);
});

it("records a free user's completion without the badge", async () => {
  await completeRoute();

  expect(await readCompletedRouteIds()).toEqual([routeId]);
  expect(await readBadgeCodes(userId)).not.toContain(`route:${routeId}`);
});

it('unlocks the badge when the operator grants Premium in the console', async () => {
  await completeRoute();

  await grantPremium();

  expect(await readBadgeCodes(userId)).toContain(`route:${routeId}`);
});

it('holds the badge after a lapse, until the renewal', async () => {
  await grantPremium(-DAY_MS);

  await completeRoute();
  expect(await readBadgeCodes(userId)).not.toContain(`route:${routeId}`);
  await grantPremium();
  expect(await readBadgeCodes(userId)).toContain(`route:${routeId}`);
});

it('keeps counting visits when the operator mistypes premiumUntil', async () => {
  await deliverInOrder(writeDocument(`users/${userId}`, { isPremium: true, premiumUntil: '2030-01-01' }));

  await completeRoute();

  expect(await readFields(`users/${userId}`)).toMatchObject({ spotCount: 2 });
});

it('withdraws the completion and keeps the badge when a visit is deleted', async () => {
  await grantPremium();
  const lastVisit = await completeRoute();

  await deliverInOrder(deleteDocument(lastVisit.path));

  expect(await readCompletedRouteIds()).toEqual([]);
  expect(await readBadgeCodes(userId)).toContain(`route:${routeId}`);
});

it('completes the route when the operator removes its only unvisited site', async () => {
  await saveVisit(userId, firstSpot);
  await firestore.doc(`routes/${routeId}`).update({ spotIds: [firstSpot.id] });

  await refreshRouteProgress(routeId);

  expect(await readCompletedRouteIds()).toEqual([routeId]);
});

it.each([
  ['adds a site', () => firestore.doc(`routes/${routeId}`).update({ spotIds: [firstSpot.id, 'new-spot'] })],
  ['archives the route', () => firestore.doc(`routes/${routeId}`).update({ isArchived: true })],
  ['deletes the route', () => firestore.doc(`routes/${routeId}`).delete()],
])('withdraws the completion when the operator %s', async (_description, editRoute) => {
  await completeRoute();
  await editRoute();

  await refreshRouteProgress(routeId);

  expect(await readCompletedRouteIds()).toEqual([]);
});
