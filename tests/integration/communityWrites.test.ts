import { randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';

import { flipToggle } from '../../src/services/community/flipToggle';
import { setFollow } from '../../src/services/community/follows';
import { setLike } from '../../src/services/community/likes';
import { sendModerationReport } from '../../src/services/community/moderationReports';
import { fetchVisitPage } from '../../src/services/community/publicVisits';
import { savePushToken } from '../../src/services/push/pushTokens';
import { readDocument, readUserDocuments } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { seedVisit } from '../support/seedVisit';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

const DEVICE = { platform: 'ios', language: 'ja' } as const;

let uid: string;
let phone: TestPhone;

beforeEach(async () => {
  const user = await createTestUser();
  uid = user.uid;
  phone = await createTestPhone({ user });
});

async function seedOtherUsersVisit(): Promise<string> {
  return seedVisit(await createTestUser(), getSpot('kagawa-zentsu-ji'));
}

it('leaves one like after seven rapid taps', async () => {
  const visitId = await seedOtherUsersVisit();
  const options = {
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    queryKey: ['like'],
    displayedValue: false,
    writeValue: (isLiked: boolean) => setLike(phone.services.firestore, uid, visitId, isLiked),
  };

  await Promise.all(Array.from({ length: 7 }, () => flipToggle(options)));

  await waitUntil(async () =>
    expect(await readDocument(`visits/${visitId}`)).toMatchObject({ likeCount: 1 }),
  );
});

it('does not send a failed like after reconnecting', async () => {
  const visitId = await seedOtherUsersVisit();
  const { firestore } = phone.services;
  phone.setNetwork('offline');
  await expect(setLike(firestore, uid, visitId, true)).rejects.toThrow();

  phone.setNetwork('online');
  // Queued writes are sent in order, so the like would have arrived before this one.
  await savePushToken(phone.services, uid, DEVICE);

  expect(await readUserDocuments('likes', uid)).toEqual([]);
});

it('refuses a follow of oneself', async () => {
  await expect(setFollow(phone.services.firestore, uid, uid, true)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('stores a report once when it is sent twice', async () => {
  const target = await createTestUser();
  const report = {
    id: randomUUID(),
    targetUserId: target.uid,
    visitId: null,
    reason: 'spam',
    details: '',
  } as const;

  await sendModerationReport(phone.services.firestore, uid, report);
  await sendModerationReport(phone.services.firestore, uid, report);

  expect(await readUserDocuments('moderationReports', uid)).toMatchObject([{ ...report, status: 'pending' }]);
});

it('known fault 11: rejects a timeline read offline instead of returning no visits', async () => {
  phone.setNetwork('offline');
  const viewer = { firestore: phone.services.firestore, uid, isSpotOnDevice: () => true };

  await expect(fetchVisitPage(viewer, {}, null)).rejects.toThrow();
});
