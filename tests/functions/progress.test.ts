import './support/isolatedProject';

import type { Spot } from '@meguricho/domain/catalog/spot';
import { PREFECTURES } from '@meguricho/domain/geography/prefectures';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';

import { firestore } from '../../functions/src/firebase';
import { deleteDocument, deliverInOrder, writeDocument } from './support/documentEvents';
import {
  findDocuments,
  readBadgeCodes,
  readFields,
  readUser,
  saveVisit,
  seedSpot,
  seedUser,
  writeVisit,
} from './support/serverData';

let userId: string;
let kagawaSpot: Spot;
let kyotoSpot: Spot;
beforeEach(async () => {
  [userId, kagawaSpot, kyotoSpot] = await Promise.all([
    seedUser(),
    seedSpot({ prefectureCode: 37 }),
    seedSpot({ prefectureCode: 26 }),
  ]);
});

const readVisitedSpots = async () => (await readFields(`progress/${userId}`))?.spots;

/** Stores one visited spot for each of `prefectureCodes`, as earlier events would have. */
async function seedVisitedSpots(prefectureCodes: readonly number[]): Promise<void> {
  const spots = prefectureCodes.map((prefectureCode, index) => [
    `spot-${index}`,
    { visitCount: 1, prefectureCode },
  ]);
  await firestore.doc(`progress/${userId}`).set({ spots: Object.fromEntries(spots) });
}

describe('a new visit', () => {
  it('sets the totals and earns the prefecture and first count badges', async () => {
    await saveVisit(userId, kagawaSpot);

    expect(await readUser(userId)).toMatchObject({
      visitCount: 1,
      spotCount: 1,
      rankLevel: 1,
      badgeCodes: ['count:1', 'prefecture:37'],
    });
  });

  it('counts a repeated spot once', async () => {
    await saveVisit(userId, kagawaSpot);
    await saveVisit(userId, kagawaSpot);

    expect(await readUser(userId)).toMatchObject({ visitCount: 2, spotCount: 1 });
  });

  it('counts when it is private', async () => {
    await saveVisit(userId, kagawaSpot, { isPrivate: true });

    expect(await readUser(userId)).toMatchObject({ visitCount: 1, spotCount: 1 });
  });

  it('counts when its photos are malformed', async () => {
    await saveVisit(userId, kagawaSpot, { photos: [null, 7] });

    expect(await readUser(userId)).toMatchObject({ visitCount: 1 });
  });

  it('raises the rank and earns the count badge at the tenth spot', async () => {
    await seedVisitedSpots(Array<number>(9).fill(37));

    await saveVisit(userId, kagawaSpot);

    expect(await readUser(userId)).toMatchObject({
      rankLevel: 2,
      badgeCodes: expect.arrayContaining(['count:10']),
    });
  });

  it('earns the all-prefectures badge in the 47th prefecture', async () => {
    await seedVisitedSpots(PREFECTURES.map(({ code }) => code).filter((code) => code !== 37));

    await saveVisit(userId, kagawaSpot);

    expect(await readBadgeCodes(userId)).toContain('allPrefectures');
  });

  it('does not reveal the order of the badges on the public profile', async () => {
    await saveVisit(userId, kagawaSpot);
    await saveVisit(userId, kyotoSpot, { isPrivate: true });

    expect(await readBadgeCodes(userId)).toEqual(['count:1', 'prefecture:26', 'prefecture:37']);
  });

  it('changes neither a total nor the date of a badge when its event is repeated', async () => {
    const visit = await saveVisit(userId, kagawaSpot);
    const userBadges = await findDocuments('userBadges', 'userId', userId);

    await visit.deliverCreate();

    expect(await readUser(userId)).toMatchObject({ visitCount: 1 });
    expect(userBadges).toHaveLength(2);
    expect(await findDocuments('userBadges', 'userId', userId)).toEqual(userBadges);
  });
});

describe('an edit', () => {
  it('moves progress to the new spot and keeps the old badge', async () => {
    const visit = await saveVisit(userId, kagawaSpot);

    await deliverInOrder(writeDocument(visit.path, getVisitSpotFields(kyotoSpot)));

    expect(await readVisitedSpots()).toEqual({ [kyotoSpot.id]: { visitCount: 1, prefectureCode: 26 } });
    expect(await readBadgeCodes(userId)).toEqual(['count:1', 'prefecture:26', 'prefecture:37']);
  });

  it("follows the operator's correction of a spot's prefecture, even if the create event comes last", async () => {
    const visit = await writeVisit(userId, kagawaSpot);
    await firestore.doc(`spots/${kagawaSpot.id}`).update({ prefectureCode: 36 });

    await deliverInOrder(writeDocument(visit.path, { prefectureCode: 36 }), visit.deliverCreate);

    expect(await readVisitedSpots()).toEqual({ [kagawaSpot.id]: { visitCount: 1, prefectureCode: 36 } });
  });
});

describe('a deletion', () => {
  it('lowers the totals and the rank, and keeps the badges', async () => {
    await seedVisitedSpots(Array<number>(9).fill(26));
    const visit = await saveVisit(userId, kagawaSpot);

    await deliverInOrder(deleteDocument(visit.path));

    expect(await readUser(userId)).toMatchObject({
      spotCount: 9,
      rankLevel: 1,
      badgeCodes: ['count:1', 'count:10', 'prefecture:26', 'prefecture:37'],
    });
  });

  it('keeps a spot that has another visit', async () => {
    const visit = await saveVisit(userId, kagawaSpot);
    await saveVisit(userId, kagawaSpot);

    await deliverInOrder(deleteDocument(visit.path));

    expect(await readUser(userId)).toMatchObject({ visitCount: 1, spotCount: 1 });
  });

  it('leaves the badges of a visit whose create event arrives afterwards', async () => {
    const visit = await writeVisit(userId, kagawaSpot);

    await deliverInOrder(deleteDocument(visit.path), visit.deliverCreate);

    expect(await readUser(userId)).toMatchObject({ spotCount: 0, badgeCodes: ['count:1', 'prefecture:37'] });
  });

  it('writes one tombstone, however often its event is delivered', async () => {
    const visit = await saveVisit(userId, kagawaSpot);
    const deliverDelete = await deleteDocument(visit.path);
    await deliverDelete();
    const tombstone = await readFields(`visitTombstones/${visit.id}`);

    await deliverDelete();

    expect(tombstone).toEqual({ userId, deletedAt: expect.anything() });
    expect(await readFields(`visitTombstones/${visit.id}`)).toEqual(tombstone);
  });

  it('removes a delayed create that commits before the tombstone', async () => {
    const visit = await saveVisit(userId, kagawaSpot);
    const deliverDelete = await deleteDocument(visit.path);
    const deliverDelayedCreate = await writeDocument(visit.path, {
      ...getVisitSpotFields(kagawaSpot),
      userId,
      isPrivate: false,
    });

    await deliverInOrder(deliverDelete, deliverDelayedCreate);

    expect(await readFields(visit.path)).toBeUndefined();
    expect(await readUser(userId)).toMatchObject({ visitCount: 0 });
  });
});
