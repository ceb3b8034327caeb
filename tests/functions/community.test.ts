import './support/isolatedProject';

import { randomUUID } from 'node:crypto';

import { createSpotRequestActivity } from '../../functions/src/activities/createSpotRequestActivity';
import { firestore } from '../../functions/src/firebase';
import { deleteDocument, deliverConcurrently, deliverInOrder, writeDocument } from './support/documentEvents';
import {
  findDocuments,
  readActivities,
  readFields,
  readUser,
  seedSpot,
  seedUser,
  writeBlock,
  writeFollow,
  writeLike,
  writeVisit,
  type SavedVisit,
} from './support/serverData';

let authorId: string;
let readerId: string;
let visit: SavedVisit;
beforeEach(async () => {
  [authorId, readerId] = await Promise.all([seedUser(), seedUser()]);
  visit = await writeVisit(authorId, await seedSpot({ name: '霊山寺' }), { updatedAt: 1 });
});

describe.each([
  {
    kind: 'like',
    write: (userId: string) => writeLike(userId, visit.id),
    remove: () => deleteDocument(`likes/${readerId}_${visit.id}`),
    readCount: async () => (await readFields(visit.path))?.likeCount,
  },
  {
    kind: 'follow',
    write: (userId: string) => writeFollow(userId, authorId),
    remove: () => deleteDocument(`follows/${readerId}_${authorId}`),
    readCount: async () => (await readUser(authorId))?.followerCount,
  },
])('a $kind', ({ kind, write, remove, readCount }) => {
  it('is counted and announced once, however often its event is delivered', async () => {
    const deliverEvent = await write(readerId);

    await deliverInOrder(deliverEvent, deliverEvent);

    expect(await readCount()).toBe(1);
    expect(await readActivities(authorId)).toMatchObject([{ kind, actorId: readerId, isRead: false }]);
  });

  it('is not counted after rapid toggles that end off, with the events reversed', async () => {
    const events = [await write(readerId), await remove(), await write(readerId), await remove()];

    await deliverInOrder(...events.reverse());

    expect(await readCount()).toBe(0);
    expect(await readActivities(authorId)).toEqual([]);
  });

  it('is counted after rapid toggles that end on, with the events reversed', async () => {
    const events = [await write(readerId), await remove(), await write(readerId)];

    await deliverInOrder(...events.reverse());

    expect(await readCount()).toBe(1);
  });

  it('does not become unread again when it is toggled', async () => {
    await deliverInOrder(write(readerId));
    const { docs } = await firestore.collection('activities').where('userId', '==', authorId).get();
    await Promise.all(docs.map((activity) => activity.ref.update({ isRead: true })));

    await deliverInOrder(remove());
    await deliverInOrder(write(readerId));

    expect(await readActivities(authorId)).toMatchObject([{ isRead: true }]);
  });

  it('is counted exactly when 50 users write and trigger at once', async () => {
    const writeAndDeliver = () => deliverInOrder(write(randomUUID()));

    await deliverConcurrently(Array.from({ length: 50 }, () => writeAndDeliver));

    expect(await readCount()).toBe(50);
    expect(await readActivities(authorId)).toHaveLength(50);
  });

  it('is not announced when its event arrives after a block', async () => {
    const deliverEvent = await write(readerId);
    await writeBlock(authorId, readerId);

    await deliverEvent();

    expect(await readActivities(authorId)).toEqual([]);
  });

  it("leaves the blocker's activity at a block", async () => {
    await deliverInOrder(write(readerId));

    await deliverInOrder(writeBlock(authorId, readerId));

    expect(await readActivities(authorId)).toEqual([]);
  });
});

describe('a like', () => {
  it('names the visit and its spot in the activity', async () => {
    await deliverInOrder(writeLike(readerId, visit.id));

    expect(await readActivities(authorId)).toMatchObject([{ visitId: visit.id, spotName: '霊山寺' }]);
  });

  it("leaves the visit's updatedAt, so that the owner's phones fetch nothing", async () => {
    await deliverInOrder(writeLike(readerId, visit.id));

    expect(await readFields(visit.path)).toMatchObject({ updatedAt: 1 });
  });

  it('is not announced to the author who liked their own visit', async () => {
    await deliverInOrder(writeLike(authorId, visit.id));

    expect(await readActivities(authorId)).toEqual([]);
  });

  describe.each([
    ['turns private', () => writeDocument(visit.path, { isPrivate: true })],
    ['is deleted', () => deleteDocument(visit.path)],
  ])('of a visit that %s', (_description, hideVisit) => {
    it('leaves the activity', async () => {
      await deliverInOrder(writeLike(readerId, visit.id));

      await deliverInOrder(hideVisit());

      expect(await readActivities(authorId)).toEqual([]);
    });

    it('is not announced by a late event', async () => {
      const deliverLike = await writeLike(readerId, visit.id);

      await deliverInOrder(hideVisit(), deliverLike);

      expect(await readActivities(authorId)).toEqual([]);
    });
  });

  it('is deleted with its visit, and its late event does not restore the visit', async () => {
    const deliverLike = await writeLike(readerId, visit.id);

    await deliverInOrder(deleteDocument(visit.path), deliverLike);

    expect(await findDocuments('likes', 'visitId', visit.id)).toEqual([]);
    expect(await readFields(visit.path)).toBeUndefined();
  });
});

it("counts a follow in the follower's followingCount", async () => {
  await deliverInOrder(writeFollow(readerId, authorId));

  expect(await readUser(readerId)).toMatchObject({ followingCount: 1, followerCount: 0 });
});

describe('a block', () => {
  it('ends the follows in both directions, and no other', async () => {
    const otherId = await seedUser();
    await Promise.all([
      writeFollow(readerId, authorId),
      writeFollow(authorId, readerId),
      writeFollow(otherId, authorId),
    ]);

    await deliverInOrder(writeBlock(authorId, readerId));

    expect(await findDocuments('follows', 'followeeId', authorId)).toMatchObject([{ followerId: otherId }]);
    expect(await findDocuments('follows', 'followerId', authorId)).toEqual([]);
  });

  it('spares a follow from after the unblock when its event is late', async () => {
    const deliverBlock = await writeBlock(authorId, readerId);
    await deleteDocument(`blocks/${authorId}_${readerId}`);
    await writeFollow(readerId, authorId);

    await deliverBlock();

    expect(await findDocuments('follows', 'followeeId', authorId)).toHaveLength(1);
  });
});

describe('a spot request', () => {
  let spotRequestId: string;
  beforeEach(() => {
    spotRequestId = randomUUID();
  });

  async function decideRequest(status: string): Promise<void> {
    await firestore.doc(`spotRequests/${spotRequestId}`).set({ userId: authorId, name: '白峰宮', status });
    await createSpotRequestActivity(spotRequestId);
  }

  it.each(['pending', 'approved'])('is not announced while it is %s and has no spot', async (status) => {
    await decideRequest(status);

    expect(await readActivities(authorId)).toEqual([]);
  });

  it('is announced once when its approved spot exists', async () => {
    await seedSpot({ id: spotRequestId });

    await decideRequest('approved');
    await decideRequest('approved');

    expect(await readActivities(authorId)).toMatchObject([
      { kind: 'spotRequestApproved', spotRequestId, spotId: spotRequestId, spotName: '白峰宮' },
    ]);
  });

  it('is announced without a spot when it is rejected', async () => {
    await decideRequest('rejected');

    expect(await readActivities(authorId)).toMatchObject([{ kind: 'spotRequestRejected', spotId: null }]);
  });
});
