import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_DISPLAY_NAME_LENGTH } from '@meguricho/domain/users/user';
import { MAX_STAMP_BOOK_NAME_LENGTH } from '@meguricho/domain/visits/ownedDocuments';
import { serverTimestamp, Timestamp } from 'firebase/firestore';

import {
  createUser,
  createUserWithoutProfile,
  seedDeletionRequest,
  type RulesUser,
} from './support/rulesEnvironment';
import { buildDocument, createDocument, KAGAWA_TEMPLE, seedValidDocument } from './support/validDocuments';

let user: RulesUser;
beforeEach(async () => {
  user = await createUser('premium');
});

describe('profiles', () => {
  it.each([
    ['the longest name', { displayName: '𠮷'.repeat(MAX_DISPLAY_NAME_LENGTH) }],
    ['an avatar', { avatarUrl: 'https://example.com/avatar', avatarMediaId: 'avatar' }],
  ])('accepts %s', async (_description, fields) => {
    await assertSucceeds(createDocument(createUserWithoutProfile(), 'users', fields));
    await assertSucceeds(user.update(`users/${user.uid}`, fields));
  });

  it.each([
    { displayName: '' },
    { displayName: '  ' },
    { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
    { authSubject: 'another-uid' },
    { createdAt: Timestamp.fromMillis(0) },
    { isPremium: false },
    { premiumUntil: Timestamp.fromDate(new Date('2100-01-01')) },
    { visitCount: 88 },
    { spotCount: 88 },
    { rankLevel: 6 },
    { badgeCodes: ['allPrefectures'] },
    { followerCount: 100 },
    { followingCount: 100 },
  ])('refuses %j', async (fields) => {
    await assertFails(createDocument(createUserWithoutProfile(), 'users', fields));
    await assertFails(user.update(`users/${user.uid}`, fields));
  });

  it('refuses a new name from another user', async () => {
    await assertFails(createUserWithoutProfile().update(`users/${user.uid}`, { displayName: 'Ren' }));
  });

  it('refuses a new name after a deletion request', async () => {
    await seedDeletionRequest(user);

    await assertFails(user.update(`users/${user.uid}`, { displayName: 'Ren' }));
  });
});

describe('requests', () => {
  it.each([
    ['deletionRequests', { status: 'done' }],
    ['deletionRequests', { userId: 'another-uid' }],
    ['spotRequests', { status: 'approved' }],
    ['spotRequests', { name: '' }],
    ['spotRequests', { name: 'x'.repeat(81) }],
    ['spotRequests', { category: 'church' }],
    ['spotRequests', { lat: 91 }],
    ['spotRequests', { lng: -181 }],
    ['spotRequests', { prefectureCode: 0 }],
    ['spotRequests', { prefectureCode: 48 }],
  ] as const)('refuses %s with %j', async (collection, fields) => {
    await assertFails(createDocument(user, collection, fields));
  });

  it.each([
    ['deletionRequests', 'done'],
    ['spotRequests', 'approved'],
  ] as const)('refuses to let the owner of %s set the status %s', async (collection, status) => {
    await assertFails(user.update(await seedValidDocument(collection, user.uid), { status }));
  });

  it('refuses a spot request under the id of an existing spot', async () => {
    await assertFails(
      user.set(`spotRequests/${KAGAWA_TEMPLE.id}`, buildDocument('spotRequests', user.uid).data),
    );
  });
});

describe('push tokens', () => {
  it('accepts a replacement token', async () => {
    await createDocument(user, 'pushTokens');

    await assertSucceeds(createDocument(user, 'pushTokens', { token: 'replacement' }));
  });

  it.each([{ token: '' }, { platform: 'web' }, { language: 'fr' }, { userId: 'another-uid' }])(
    'refuses %j',
    async (fields) => {
      await assertFails(createDocument(user, 'pushTokens', fields));
    },
  );
});

describe('bookmarks, stamp books and circuits', () => {
  describe.each(['bookmarks', 'stampBooks', 'routeCircuits'] as const)('%s', (collection) => {
    it('accepts a soft deletion', async () => {
      const path = await seedValidDocument(collection, user.uid);

      await assertSucceeds(user.update(path, { isDeleted: true, updatedAt: serverTimestamp() }));
    });

    it('refuses a change that other phones would not fetch, because updatedAt stays', async () => {
      await assertFails(user.update(await seedValidDocument(collection, user.uid), { isDeleted: true }));
    });

    it('refuses a transfer to another user', async () => {
      const path = await seedValidDocument(collection, user.uid);

      await assertFails(user.update(path, { userId: randomUUID(), updatedAt: serverTimestamp() }));
    });
  });

  it('accepts the longest name of a stamp book', async () => {
    await assertSucceeds(
      createDocument(user, 'stampBooks', { name: '帳'.repeat(MAX_STAMP_BOOK_NAME_LENGTH) }),
    );
  });

  it.each([
    ['stampBooks', { name: ' ' }],
    ['stampBooks', { name: '帳'.repeat(MAX_STAMP_BOOK_NAME_LENGTH + 1) }],
    ['routeCircuits', { routeId: '' }],
    ['routeCircuits', { startDate: '2024-02-30' }],
    ['routeCircuits', { direction: 'random' }],
  ] as const)('refuses %s with %j', async (collection, fields) => {
    await assertFails(createDocument(user, collection, fields));
  });
});
