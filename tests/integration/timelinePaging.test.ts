import { EMPTY_VISIT_FILTER } from '@meguricho/domain/visits/visitFilter';
import { deleteDoc, doc, getDocsFromServer, Timestamp } from 'firebase/firestore';

import { setLike } from '../../src/services/community/likes';
import {
  fetchPublicVisit,
  fetchVisitPage,
  type VisitViewer,
} from '../../src/services/community/publicVisits';
import { buildSpot } from '../support/builders';
import {
  buildSeededVisit,
  createCommunityProject,
  fetchAllVisits,
  getDescendingDate,
  getIds,
  TEMPLE,
} from './support/communityProject';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, getDocsFromServer: jest.fn(firestore.getDocsFromServer) };
});

let project: ReturnType<typeof createCommunityProject>;
let viewer: VisitViewer;
let author: VisitViewer;

beforeEach(async () => {
  project = createCommunityProject();
  [viewer, author] = await Promise.all([project.createViewer(), project.createViewer()]);
});

function buildDailyVisits(visitCount: number) {
  return Array.from({ length: visitCount }, (_, index) =>
    buildSeededVisit(author.uid, { visitDate: getDescendingDate(index) }),
  );
}

/** Returns the length of the longest chain of queries in which each starts after the previous one ends. */
async function countSequentialRoundTrips(action: () => Promise<unknown>): Promise<number> {
  const actual = jest.requireActual('firebase/firestore');
  let roundTripCount = 0;
  await jest.mocked(getDocsFromServer).withImplementation(
    async (query) => {
      const depth = roundTripCount + 1;
      const snapshot = await actual.getDocsFromServer(query);
      roundTripCount = Math.max(roundTripCount, depth);
      return snapshot;
    },
    async () => void (await action()),
  );
  return roundTripCount;
}

describe('paging', () => {
  it('lists every visit once, newest first', async () => {
    const visits = buildDailyVisits(45);
    await project.seedDocuments('visits', visits);

    expect(getIds(await fetchAllVisits(viewer, {}))).toEqual(getIds(visits));
  });

  it('has no repeat or gap among visits with the same date and creation time', async () => {
    const createdAt = Timestamp.now();
    const visits = Array.from({ length: 45 }, () => buildSeededVisit(author.uid, { createdAt }));
    await project.seedDocuments('visits', visits);

    expect(getIds(await fetchAllVisits(viewer, {})).sort()).toEqual(getIds(visits).sort());
  });

  it('has no repeat when a visit is added between two pages', async () => {
    const visits = buildDailyVisits(25);
    await project.seedDocuments('visits', visits);
    const { nextCursor } = await fetchVisitPage(viewer, {}, null);

    await project.seedDocuments('visits', [buildSeededVisit(author.uid, { visitDate: '2025-01-01' })]);

    expect(getIds(await fetchAllVisits(viewer, {}, nextCursor))).toEqual(getIds(visits.slice(20)));
  });

  it('has no gap when the last visit of a page is deleted', async () => {
    const visits = buildDailyVisits(25);
    await project.seedDocuments('visits', visits);
    const { nextCursor } = await fetchVisitPage(viewer, {}, null);

    await deleteDoc(doc(project.adminFirestore, `visits/${nextCursor?.id}`));

    expect(getIds(await fetchAllVisits(viewer, {}, nextCursor))).toEqual(getIds(visits.slice(20)));
  });

  it('continues after a whole page of malformed visits', async () => {
    const malformedVisits = buildDailyVisits(20).map(({ id, fields }) => ({
      id,
      fields: { ...fields, photos: [7] },
    }));
    const validVisit = buildSeededVisit(author.uid, { visitDate: '2020-01-01' });
    await project.seedDocuments('visits', [...malformedVisits, validVisit]);

    expect(getIds(await fetchAllVisits(viewer, {}))).toEqual([validVisit.id]);
  });

  it('takes two sequential round trips for 20 cards with their authors, likes and spots', async () => {
    const userIds = await project.seedUsers(200);
    const visits = userIds.map((userId) => buildSeededVisit(userId, {}, buildSpot()));
    await project.seedDocuments('visits', visits);

    const roundTripCount = await countSequentialRoundTrips(() =>
      fetchVisitPage({ ...viewer, isSpotOnDevice: () => false }, { userIds }, null),
    );

    expect(roundTripCount).toBe(2);
  });
});

describe('a card', () => {
  it("carries its author and the viewer's like", async () => {
    const visit = buildSeededVisit(author.uid);
    await project.seedDocuments('visits', [visit]);
    await setLike(viewer.firestore, viewer.uid, visit.id, true);

    const cards = await fetchAllVisits(viewer, {});

    expect(cards).toMatchObject([{ author: { id: author.uid }, isLiked: true }]);
  });

  it('carries a spot that is not on the device', async () => {
    await project.seedDocuments('spots', [{ id: TEMPLE.id, fields: TEMPLE }]);
    await project.seedDocuments('visits', [buildSeededVisit(author.uid)]);

    const cards = await fetchAllVisits({ ...viewer, isSpotOnDevice: () => false }, {});

    expect(cards).toMatchObject([{ spot: TEMPLE }]);
  });

  it('is omitted when its author has been deleted', async () => {
    await project.seedDocuments('visits', [buildSeededVisit('deleted-user')]);

    expect(await fetchAllVisits(viewer, {})).toEqual([]);
  });
});

describe('a visit that turns private', () => {
  let visitId: string;

  beforeEach(async () => {
    const visit = buildSeededVisit(author.uid);
    visitId = visit.id;
    await project.seedDocuments('visits', [visit]);
    // The SDK now has the public version in its cache.
    await fetchAllVisits(viewer, {});
    await project.seedDocuments('visits', [{ id: visitId, fields: { isPrivate: true } }]);
  });

  it.each([
    ['the timeline', () => ({})],
    ['a filtered timeline', () => ({ filter: { ...EMPTY_VISIT_FILTER, prefectureCode: 37 } })],
    ['search and the spot page', () => ({ spotId: TEMPLE.id })],
    ['Following and the profile', () => ({ userIds: [author.uid] })],
  ])('is absent from %s', async (_surface, getScope) => {
    expect(await fetchAllVisits(viewer, getScope())).toEqual([]);
  });

  it("is absent from its author's own timeline", async () => {
    expect(await fetchAllVisits(author, {})).toEqual([]);
  });

  it('is not available by a deep link', async () => {
    expect(await fetchPublicVisit(viewer, visitId)).toBeNull();
  });

  it('cannot be liked', async () => {
    await expect(setLike(viewer.firestore, viewer.uid, visitId, true)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

it('resolves a deep link to an unknown visit to null', async () => {
  expect(await fetchPublicVisit(viewer, 'unknown')).toBeNull();
});
