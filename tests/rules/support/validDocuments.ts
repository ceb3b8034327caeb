import { randomUUID } from 'node:crypto';

import { serverTimestamp, type DocumentData } from 'firebase/firestore';

import { buildSpot, buildVisitContent } from '../../support/builders';
import { seedDocument, type RulesUser } from './rulesEnvironment';

export const KAGAWA_TEMPLE = buildSpot();
export const KYOTO_SHRINE = buildSpot({ category: 'shrine', prefectureCode: 26 });
/** A user with a profile and one public visit, for documents that name someone else. */
const AUTHOR_ID = randomUUID();
const PUBLIC_VISIT_ID = randomUUID();

export interface TestDocument {
  path: string;
  data: DocumentData;
}

function buildOwnedFields(userId: string) {
  return { userId, isDeleted: false, createdAt: Date.now(), updatedAt: serverTimestamp() };
}

/** For each collection that a client writes, a document that `uid` may create. */
export const DOCUMENT_BUILDERS = {
  users: (uid) => ({
    path: `users/${uid}`,
    data: {
      authSubject: uid,
      displayName: 'Aoi',
      avatarUrl: null,
      avatarMediaId: null,
      createdAt: serverTimestamp(),
    },
  }),
  visits: (userId) => ({
    path: `visits/${randomUUID()}`,
    data: {
      ...buildVisitContent(KAGAWA_TEMPLE),
      userId,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    },
  }),
  likes: (userId) => ({
    path: `likes/${userId}_${PUBLIC_VISIT_ID}`,
    data: { userId, visitId: PUBLIC_VISIT_ID, createdAt: serverTimestamp() },
  }),
  follows: (followerId) => ({
    path: `follows/${followerId}_${AUTHOR_ID}`,
    data: { followerId, followeeId: AUTHOR_ID, createdAt: serverTimestamp() },
  }),
  blocks: (userId) => ({
    path: `blocks/${userId}_${AUTHOR_ID}`,
    data: { userId, blockedUserId: AUTHOR_ID, createdAt: serverTimestamp() },
  }),
  moderationReports: (userId) => ({
    path: `moderationReports/${randomUUID()}`,
    data: {
      userId,
      targetUserId: AUTHOR_ID,
      visitId: PUBLIC_VISIT_ID,
      reason: 'spam',
      details: '',
      status: 'pending',
      createdAt: serverTimestamp(),
    },
  }),
  pushTokens: (userId) => ({
    path: `pushTokens/${userId}_installation`,
    data: { userId, token: 'token', platform: 'ios', language: 'ja', updatedAt: serverTimestamp() },
  }),
  spotRequests: (userId) => ({
    path: `spotRequests/${randomUUID()}`,
    data: {
      userId,
      name: '白峰宮',
      category: 'shrine',
      lat: 34.31,
      lng: 133.88,
      prefectureCode: 37,
      status: 'pending',
      createdAt: serverTimestamp(),
    },
  }),
  deletionRequests: (userId) => ({
    path: `deletionRequests/${userId}`,
    data: { userId, requestedAt: serverTimestamp(), status: 'pending' },
  }),
  bookmarks: (userId) => ({
    path: `bookmarks/${userId}_${KAGAWA_TEMPLE.id}`,
    data: { ...buildOwnedFields(userId), spotId: KAGAWA_TEMPLE.id },
  }),
  stampBooks: (userId) => ({
    path: `stampBooks/${randomUUID()}`,
    data: { ...buildOwnedFields(userId), name: '四国一冊目' },
  }),
  routeCircuits: (userId) => ({
    path: `routeCircuits/${randomUUID()}`,
    data: {
      ...buildOwnedFields(userId),
      routeId: randomUUID(),
      startDate: '2024-05-03',
      direction: 'reverse',
    },
  }),
} satisfies Record<string, (uid: string) => TestDocument>;

export type ClientCollection = keyof typeof DOCUMENT_BUILDERS;

export function buildDocument(
  collection: ClientCollection,
  uid: string,
  overrides: DocumentData = {},
): TestDocument {
  const { path, data } = DOCUMENT_BUILDERS[collection](uid);
  return { path, data: { ...data, ...overrides } };
}

/** Stores a valid document, bypassing the rules, and returns its path. */
export async function seedValidDocument(
  collection: ClientCollection,
  uid: string,
  overrides: DocumentData = {},
): Promise<string> {
  const { path, data } = buildDocument(collection, uid, overrides);
  await seedDocument(path, data);
  return path;
}

export function createDocument(
  user: RulesUser,
  collection: ClientCollection,
  overrides: DocumentData = {},
): Promise<void> {
  const { path, data } = buildDocument(collection, user.uid, overrides);
  return user.set(path, data);
}

beforeAll(async () => {
  for (const { id, ...spot } of [KAGAWA_TEMPLE, KYOTO_SHRINE]) await seedDocument(`spots/${id}`, spot);
  await seedValidDocument('users', AUTHOR_ID);
  await seedDocument(`visits/${PUBLIC_VISIT_ID}`, buildDocument('visits', AUTHOR_ID).data);
});
