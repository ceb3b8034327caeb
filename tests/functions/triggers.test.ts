import { randomUUID } from 'node:crypto';

import { deleteDoc, doc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { adminFirestore, readDocument, readUserDocuments } from '../support/admin';
import { buildSpot } from '../support/builders';
import { seedBlock, seedDocument, seedFollow, seedLike } from '../support/seedCommunity';
import { seedVisit } from '../support/seedVisit';
import { createTestPhone } from '../support/testPhone';
import { createTestUser, type TestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

// The emulator delivers the events here, which covers the trigger paths and the functions that trigger each other.

const DAY_MS = 86_400_000;

let author: TestUser;
let reader: TestUser;
beforeEach(async () => {
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
});

function waitForFields(path: string, expected: object): Promise<void> {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expected));
}

it('tombstones a visit that the operator removes, and keeps its badges', async () => {
  const visitId = await seedVisit(author, buildSpot({ prefectureCode: 37 }), { isPrivate: true });

  await deleteDoc(doc(adminFirestore, 'visits', visitId));

  await waitForFields(`visitTombstones/${visitId}`, { userId: author.uid });
  await waitForFields(`users/${author.uid}`, { spotCount: 0, badgeCodes: ['count:1', 'prefecture:37'] });
});

it('unlocks a held route badge after a purchase', async () => {
  const { services } = await createTestPhone({ user: author });
  await seedDocument(`progress/${author.uid}`, { completedRouteIds: ['held'] });
  const receipt = createFakeReceipt({ subscriptionId: randomUUID(), expiresAt: Date.now() + DAY_MS });

  await httpsCallable(services.functions, 'verifyPurchase')({ receipt });

  await waitForFields(`users/${author.uid}`, { isPremium: true, badgeCodes: ['route:held'] });
});

it('hands a new activity to the push sender', async () => {
  const pushToken = { userId: author.uid, token: randomUUID(), platform: 'android', language: 'ja' };
  await seedDocument(`pushTokens/${author.uid}_phone`, pushToken);

  await seedFollow(reader, author);

  await waitForFields(`activities/follow_${reader.uid}_${author.uid}`, { isPushed: true });
});

it('corrects the follower count after a block', async () => {
  await seedFollow(reader, author);
  await waitForFields(`users/${author.uid}`, { followerCount: 1 });

  await seedBlock(author, reader);

  await waitForFields(`users/${author.uid}`, { followerCount: 0 });
});

it("corrects other users' counts and likes after an account deletion", async () => {
  const [authorVisitId, readerVisitId] = [
    await seedVisit(author, buildSpot()),
    await seedVisit(reader, buildSpot()),
  ];
  await Promise.all([
    seedLike(reader, authorVisitId),
    seedLike(author, readerVisitId),
    seedFollow(reader, author),
    seedFollow(author, reader),
  ]);
  await waitForFields(`users/${author.uid}`, { followerCount: 1, followingCount: 1 });
  await waitForFields(`visits/${authorVisitId}`, { likeCount: 1 });

  await seedDocument(`deletionRequests/${reader.uid}`, { userId: reader.uid, status: 'pending' });

  await waitForFields(`deletionRequests/${reader.uid}`, { status: 'done' });
  await waitForFields(`users/${author.uid}`, { followerCount: 0, followingCount: 0 });
  await waitForFields(`visits/${authorVisitId}`, { likeCount: 0 });
  await waitUntil(async () => expect(await readUserDocuments('likes', author.uid)).toEqual([]));
});
