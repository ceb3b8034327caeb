import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { EMPTY_VISIT_FILTER } from '@meguricho/domain/visits/visitFilter';
import { Timestamp } from 'firebase/firestore';

import { fetchFollowPage } from '../../src/services/community/follows';
import { fetchVisitPage, type VisitViewer } from '../../src/services/community/publicVisits';
import { subscribeToFirstPage } from '../../src/services/community/subscribeToFirstPage';
import { buildSpot } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/waitUntil';
import {
  buildSeededVisit,
  createCommunityProject,
  fetchAllVisits,
  getDescendingDate,
  getIds,
  TEMPLE,
} from './support/communityProject';

const KYOTO_TEMPLE = buildSpot({ category: 'temple', prefectureCode: 26 });
const KAGAWA_SHRINE = buildSpot({ category: 'shrine', prefectureCode: 37 });

let project: ReturnType<typeof createCommunityProject>;
let viewer: VisitViewer;
let followeeIds: string[];

beforeEach(async () => {
  project = createCommunityProject();
  viewer = await project.createViewer();
  followeeIds = await project.seedUsers(200);
});

/** Spreads consecutive visits over the followees, and so over the queries. */
function getFolloweeId(index: number): string {
  return followeeIds[(index * 37) % followeeIds.length] ?? '';
}

describe('the Following list of a user who follows 200 people', () => {
  it.each([
    ['prefecture', { category: 'temple', prefectureCode: 37 } as const],
    ['region', { category: 'temple', region: 'shikoku' } as const],
  ])('has exactly their visits of one category and %s, newest first', async (_area, filterFields) => {
    const [strangerId = ''] = await project.seedUsers(1);
    const buildVisits = (spot = TEMPLE, overrides = {}) =>
      Array.from({ length: 50 }, (_, index) =>
        buildSeededVisit(getFolloweeId(index), { visitDate: getDescendingDate(index), ...overrides }, spot),
      );
    const expectedVisits = buildVisits();
    await project.seedDocuments('visits', [
      ...expectedVisits,
      ...buildVisits(KYOTO_TEMPLE),
      ...buildVisits(KAGAWA_SHRINE),
      ...buildVisits(TEMPLE, { isPrivate: true }),
      ...buildVisits(TEMPLE, { userId: strangerId }),
    ]);

    const visits = await fetchAllVisits(viewer, {
      userIds: followeeIds,
      filter: { ...EMPTY_VISIT_FILTER, ...filterFields },
    });

    expect(getIds(visits)).toEqual(getIds(expectedVisits));
  });

  it('has no repeat or gap among visits that were created microseconds apart', async () => {
    const visits = Array.from({ length: 50 }, (_, index) =>
      buildSeededVisit(getFolloweeId(index), {
        createdAt: new Timestamp(1_700_000_000, (50 - index) * 1000),
      }),
    );
    await project.seedDocuments('visits', visits);

    expect(getIds(await fetchAllVisits(viewer, { userIds: followeeIds }))).toEqual(getIds(visits));
  });

  it('has no repeat or gap among visits that were created at the same instant', async () => {
    const createdAt = Timestamp.now();
    const visits = Array.from({ length: 50 }, (_, index) =>
      buildSeededVisit(getFolloweeId(index), { createdAt }),
    );
    await project.seedDocuments('visits', visits);

    const listedIds = getIds(await fetchAllVisits(viewer, { userIds: followeeIds }));

    expect(listedIds.sort()).toEqual(getIds(visits).sort());
  });
});

describe('the live first page', () => {
  async function listenToFirstPage() {
    const seededVisits = Array.from({ length: 25 }, (_, index) =>
      buildSeededVisit(getFolloweeId(index), { visitDate: getDescendingDate(index) }),
    );
    await project.seedDocuments('visits', seededVisits);
    const scope: VisitScope = { userIds: followeeIds, filter: { ...EMPTY_VISIT_FILTER, category: 'temple' } };
    const firstPage = await fetchVisitPage(viewer, scope, null);
    const onVisits = jest.fn<void, [PublicVisit[]]>();
    registerCleanup(subscribeToFirstPage(viewer, scope, firstPage, { onVisits, onError: jest.fn() }));
    await waitUntil(() => expect(onVisits).toHaveBeenCalled());
    return {
      firstPage,
      firstIds: getIds(firstPage.items),
      getLiveVisits: () => onVisits.mock.lastCall?.[0] ?? [],
    };
  }

  it('gains a new visit and keeps its last one', async () => {
    const { firstIds, getLiveVisits } = await listenToFirstPage();
    const newVisit = buildSeededVisit(getFolloweeId(5), { visitDate: '2025-01-01' });

    await project.seedDocuments('visits', [newVisit]);

    await waitUntil(() => expect(getIds(getLiveVisits())).toEqual([newVisit.id, ...firstIds]));
  });

  it('loses a visit that turns private', async () => {
    const { firstIds, getLiveVisits } = await listenToFirstPage();
    const [hiddenId = '', ...remainingIds] = firstIds;

    await project.seedDocuments('visits', [{ id: hiddenId, fields: { isPrivate: true } }]);

    await waitUntil(() => expect(getIds(getLiveVisits())).toEqual(remainingIds));
  });

  it('replaces only the card that was edited', async () => {
    const { firstPage, firstIds, getLiveVisits } = await listenToFirstPage();
    const fields = { note: 'Edited', updatedAt: Timestamp.now() };

    await project.seedDocuments('visits', [{ id: firstIds[0] ?? '', fields }]);

    await waitUntil(() => expect(getLiveVisits()[0]?.note).toBe('Edited'));
    expect(getLiveVisits().filter((visit) => !firstPage.items.includes(visit))).toHaveLength(1);
  });
});

it('pages through the users whom someone follows, most recent first', async () => {
  const follows = followeeIds.slice(0, 25).map((followeeId, index) => ({
    id: `${viewer.uid}_${followeeId}`,
    fields: { followerId: viewer.uid, followeeId, createdAt: Timestamp.fromMillis(1000 - index) },
  }));
  await project.seedDocuments('follows', follows);

  const firstPage = await fetchFollowPage(viewer.firestore, viewer.uid, 'following', null);
  const secondPage = await fetchFollowPage(viewer.firestore, viewer.uid, 'following', firstPage.nextCursor);

  expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(followeeIds.slice(0, 25));
});
