import './support/isolatedProject';

import type { Spot } from '@meguricho/domain/catalog/spot';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';

import { firestore } from '../../functions/src/firebase';
import { buildSpot, buildVisitContent } from '../support/builders';
import { countDocumentReads } from './support/countDocumentReads';
import { deleteDocument, deliverConcurrently, writeDocument } from './support/documentEvents';
import {
  buildEntitlement,
  DAY_MS,
  findDocuments,
  readFields,
  readUser,
  saveVisit,
  seedRoute,
  seedSpot,
  seedUser,
  writeVisit,
} from './support/serverData';

const MAX_READS_PER_VISIT = 25;
/** The most routes that list one spot in the catalogue. */
const ROUTES_PER_SPOT = 6;

function seedSpots(length: number): Promise<Spot[]> {
  return Promise.all(Array.from({ length }, (_, index) => seedSpot({ prefectureCode: (index % 47) + 1 })));
}

describe('50 concurrent events', () => {
  it('leave exact progress and badges after creates', async () => {
    const userId = await seedUser(buildEntitlement(DAY_MS));
    const spots = await seedSpots(50);
    const routeId = await seedRoute(spots);
    const visits = await Promise.all(spots.map((spot) => writeVisit(userId, spot)));

    await deliverConcurrently(visits.map((visit) => visit.deliverCreate));

    const user = await readUser(userId);
    expect(user).toMatchObject({ visitCount: 50, spotCount: 50, rankLevel: 3 });
    expect(user?.badgeCodes).toEqual(
      expect.arrayContaining(['allPrefectures', 'count:50', `route:${routeId}`]),
    );
    expect(await findDocuments('userBadges', 'userId', userId)).toHaveLength(47 + 1 + 3 + 1);
  });

  it('leave exact progress after creates, moves and deletes at the same two spots', async () => {
    const userId = await seedUser();
    const [firstSpot, secondSpot] = await Promise.all([seedSpot(), seedSpot()]);
    const visits = await Promise.all(Array.from({ length: 30 }, () => writeVisit(userId, firstSpot)));
    const events = await Promise.all([
      ...visits.slice(0, 10).map((visit) => deleteDocument(visit.path)),
      ...visits.slice(10, 20).map((visit) => writeDocument(visit.path, getVisitSpotFields(secondSpot))),
      ...visits.map((visit) => visit.deliverCreate),
    ]);

    await deliverConcurrently(events);

    expect(await readUser(userId)).toMatchObject({ visitCount: 20, spotCount: 2 });
    expect(await readFields(`progress/${userId}`)).toMatchObject({
      spots: { [firstSpot.id]: { visitCount: 10 }, [secondSpot.id]: { visitCount: 10 } },
    });
  });
});

describe('document reads', () => {
  /** Half of the earlier visits are at the same spot as the new one, and the rest at distinct spots. */
  async function countReadsOfSave(spot: Spot, earlierVisitCount: number): Promise<number> {
    const userId = await seedUser();
    const otherSpots = Array.from({ length: earlierVisitCount / 2 }, () => buildSpot());
    const batch = firestore.batch();
    for (const visitedSpot of otherSpots.flatMap((otherSpot) => [spot, otherSpot])) {
      batch.create(firestore.collection('visits').doc(), { ...buildVisitContent(visitedSpot), userId });
    }
    const entries = otherSpots.map(({ id, prefectureCode }) => [id, { visitCount: 1, prefectureCode }]);
    await batch.set(firestore.doc(`progress/${userId}`), { spots: Object.fromEntries(entries) }).commit();

    const readCount = await countDocumentReads((await writeVisit(userId, spot)).deliverCreate);

    expect(await readUser(userId)).toMatchObject({ visitCount: earlierVisitCount + 1 });
    return readCount;
  }

  it('do not grow with the journal, or with the visits at one spot', async () => {
    const spot = await seedSpot();
    await Promise.all(Array.from({ length: ROUTES_PER_SPOT }, () => seedRoute([spot, buildSpot()])));

    const smallJournalReadCount = await countReadsOfSave(spot, 50);
    const largeJournalReadCount = await countReadsOfSave(spot, 1000);

    expect(smallJournalReadCount).toBeGreaterThan(ROUTES_PER_SPOT);
    expect(smallJournalReadCount).toBeLessThanOrEqual(MAX_READS_PER_VISIT);
    expect(largeJournalReadCount).toBe(smallJournalReadCount);
  });

  it.each([{ note: 'Rain' }, { likeCount: 1 }])('are none for the change %j', async (changes) => {
    const visit = await saveVisit(await seedUser(), await seedSpot());

    expect(await countDocumentReads(await writeDocument(visit.path, changes))).toBe(0);
  });
});
