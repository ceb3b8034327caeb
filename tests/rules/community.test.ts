import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, type DocumentData } from 'firebase/firestore';

import { createUser, seedDeletionRequest, seedDocument, type RulesUser } from './support/rulesEnvironment';
import { buildDocument, createDocument, seedValidDocument } from './support/validDocuments';

let user: RulesUser;
let other: RulesUser;
beforeEach(async () => {
  [user, other] = await Promise.all([createUser(), createUser()]);
});

async function seedVisit({ uid }: RulesUser, overrides: DocumentData = {}): Promise<string> {
  const visitId = randomUUID();
  await seedDocument(`visits/${visitId}`, buildDocument('visits', uid, overrides).data);
  return visitId;
}

function likeVisit(visitId: string): Promise<void> {
  return user.set(`likes/${user.uid}_${visitId}`, buildDocument('likes', user.uid, { visitId }).data);
}

function followUser(followeeId: string): Promise<void> {
  return user.set(
    `follows/${user.uid}_${followeeId}`,
    buildDocument('follows', user.uid, { followeeId }).data,
  );
}

function blockUser(blocker: RulesUser, blockedUserId: string): Promise<void> {
  const { data } = buildDocument('blocks', blocker.uid, { blockedUserId });
  return blocker.set(`blocks/${blocker.uid}_${blockedUserId}`, data);
}

describe('likes', () => {
  it("accepts a like of the user's own public visit", async () => {
    await assertSucceeds(likeVisit(await seedVisit(user)));
  });

  it('refuses a like of a private visit, from its owner too', async () => {
    await assertFails(likeVisit(await seedVisit(other, { isPrivate: true })));
    await assertFails(likeVisit(await seedVisit(user, { isPrivate: true })));
  });

  it('refuses a like of a missing visit', async () => {
    await assertFails(likeVisit(randomUUID()));
  });

  it('accepts the removal of a like after the visit turned private', async () => {
    const visitId = await seedVisit(other);
    await likeVisit(visitId);
    await seedDocument(`visits/${visitId}`, { isPrivate: true });

    await assertSucceeds(user.delete(`likes/${user.uid}_${visitId}`));
  });

  it("refuses a liker's write to the like count", async () => {
    const visitId = await seedVisit(other);

    await assertFails(user.update(`visits/${visitId}`, { likeCount: 1, updatedAt: serverTimestamp() }));
  });
});

it.each(['likes', 'follows', 'blocks', 'bookmarks'] as const)(
  'refuses a second document of %s for the same pair, under another id',
  async (collection) => {
    await assertFails(user.set(`${collection}/${user.uid}_second`, buildDocument(collection, user.uid).data));
  },
);

it.each(['likes', 'follows', 'moderationReports'] as const)('refuses an update of %s', async (collection) => {
  const path = await seedValidDocument(collection, user.uid);

  await assertFails(user.update(path, { createdAt: serverTimestamp() }));
});

describe.each([
  ['follow', followUser],
  ['block', (uid: string) => blockUser(user, uid)],
  [
    'report',
    (targetUserId: string) => createDocument(user, 'moderationReports', { targetUserId, visitId: null }),
  ],
])('a user', (action, actOnUser) => {
  it(`can ${action} another user`, async () => {
    await assertSucceeds(actOnUser(other.uid));
  });

  it(`cannot ${action} themselves`, async () => {
    await assertFails(actOnUser(user.uid));
  });

  it(`cannot ${action} an unknown user`, async () => {
    await assertFails(actOnUser(randomUUID()));
  });

  it(`cannot ${action} a user who requested deletion`, async () => {
    await seedDeletionRequest(other);

    await assertFails(actOnUser(other.uid));
  });
});

describe('blocks', () => {
  describe.each([
    ['the blocked user', () => blockUser(other, user.uid)],
    ['the blocker', () => blockUser(user, other.uid)],
  ])('%s', (_description, createBlock) => {
    beforeEach(createBlock);

    it("cannot like the other's visit", async () => {
      await assertFails(likeVisit(await seedVisit(other)));
    });

    it('cannot follow the other', async () => {
      await assertFails(followUser(other.uid));
    });
  });

  it('hides the block from the blocked user', async () => {
    await blockUser(other, user.uid);

    await assertFails(user.get(`blocks/${other.uid}_${user.uid}`));
    await assertFails(user.list('blocks', { blockedUserId: user.uid }));
  });

  it('allows following again after an unblock', async () => {
    await blockUser(other, user.uid);
    await other.delete(`blocks/${other.uid}_${user.uid}`);

    await assertSucceeds(followUser(other.uid));
  });
});

describe('reports', () => {
  it.each([
    ['an unknown reason', { reason: 'boring' }],
    ['details of 501 characters', { details: 'x'.repeat(501) }],
    ['a status other than pending', { status: 'resolved' }],
  ])('refuses %s', async (_description, fields) => {
    await assertFails(createDocument(user, 'moderationReports', fields));
  });

  it('hides a report from the reported user', async () => {
    await assertFails(
      other.get(await seedValidDocument('moderationReports', user.uid, { targetUserId: other.uid })),
    );
  });
});

describe('activities', () => {
  let path: string;
  beforeEach(async () => {
    path = `activities/${randomUUID()}`;
    await seedDocument(path, { userId: user.uid, actorId: other.uid, kind: 'follow', isRead: false });
  });

  it('lets the recipient mark one as read', async () => {
    await assertSucceeds(user.update(path, { isRead: true }));
  });

  it.each([{ kind: 'like' }, { isRead: 'yes' }])('refuses the change %j', async (changes) => {
    await assertFails(user.update(path, changes));
  });

  it('refuses the read flag from the actor', async () => {
    await assertFails(other.update(path, { isRead: true }));
  });

  it('refuses the read flag after a deletion request', async () => {
    await seedDeletionRequest(user);

    await assertFails(user.update(path, { isRead: true }));
  });
});
