import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { PREFECTURES } from '@meguricho/domain/geography/prefectures';
import { FREE_PHOTO_LIMIT, PREMIUM_PHOTO_LIMIT } from '@meguricho/domain/users/entitlement';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import { MAX_GOSHUIN_COUNT, MAX_NOTE_LENGTH, MIN_VISIT_DATE } from '@meguricho/domain/visits/visit';
import { serverTimestamp, Timestamp, type DocumentData } from 'firebase/firestore';

import { buildGoshuin, buildImage, buildSpot } from '../support/builders';
import { createUser, seedDeletionRequest, seedDocument, type RulesUser } from './support/rulesEnvironment';
import {
  buildDocument,
  createDocument,
  KAGAWA_TEMPLE,
  KYOTO_SHRINE,
  seedValidDocument,
} from './support/validDocuments';

const HOUR_MS = 3_600_000;

const buildPhotos = (length: number) => Array.from({ length }, () => buildImage());
const buildGoshuinList = (length: number) => Array.from({ length }, () => buildGoshuin());
const getDateAtOffset = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString().slice(0, 10);

async function editVisit(user: RulesUser, stored: DocumentData, changes: DocumentData): Promise<void> {
  const path = await seedValidDocument('visits', user.uid, stored);
  return user.update(path, { updatedAt: serverTimestamp(), ...changes });
}

let freeUser: RulesUser;
let premiumUser: RulesUser;
let lapsedUser: RulesUser;
beforeAll(async () => {
  freeUser = await createUser('free');
  premiumUser = await createUser('premium');
  lapsedUser = await createUser('lapsed');
});

describe('content', () => {
  describe.each([
    ['a new visit', (fields: DocumentData) => createDocument(freeUser, 'visits', fields)],
    ['an edit', (fields: DocumentData) => editVisit(freeUser, {}, fields)],
  ])('%s', (_name, writeVisit) => {
    it.each([
      ['the longest note', { note: '寺'.repeat(MAX_NOTE_LENGTH) }],
      [
        'the longest note in emoji, which the form counts as one character each',
        { note: '🙏'.repeat(MAX_NOTE_LENGTH) },
      ],
      ['the earliest date', { visitDate: MIN_VISIT_DATE }],
      ['a leap day', { visitDate: '2024-02-29' }],
      ['the free number of photos', { photos: buildPhotos(FREE_PHOTO_LIMIT) }],
      ['the most goshuin', { goshuin: buildGoshuinList(MAX_GOSHUIN_COUNT) }],
      ['another spot with its fields', getVisitSpotFields(KYOTO_SHRINE)],
      ['edit ids', { editIds: [randomUUID()] }],
    ])('accepts %s', async (_description, fields) => {
      await assertSucceeds(writeVisit(fields));
    });

    it.each([
      ['a note that is too long', { note: '寺'.repeat(MAX_NOTE_LENGTH + 1) }],
      ['a date before the earliest', { visitDate: '1899-12-31' }],
      ['a day that does not exist', { visitDate: '2023-02-29' }],
      ['a date in another format', { visitDate: '2024/05/03' }],
      ['a date with a time', { visitDate: '2024-05-03T00:00:00Z' }],
      ['too many goshuin', { goshuin: buildGoshuinList(MAX_GOSHUIN_COUNT + 1) }],
      ['an unknown spot', { spotId: randomUUID() }],
      ['another spot without its fields', { spotId: KYOTO_SHRINE.id }],
      ["a category that is not the spot's", { category: 'castle' }],
      ["a prefecture that is not the spot's", { prefectureCode: 36 }],
      ["a region that is not the spot's", { region: 'kinki' }],
      ['a like count', { likeCount: 9 }],
      ['another owner', { userId: randomUUID() }],
      ['too many edit ids', { editIds: Array.from({ length: 21 }, () => randomUUID()) }],
      ["the phone's clock as createdAt", { createdAt: Timestamp.fromMillis(0) }],
      ["the phone's clock as updatedAt", { updatedAt: Timestamp.fromMillis(0) }],
    ])('refuses %s', async (_description, fields) => {
      await assertFails(writeVisit(fields));
    });
  });

  it("known fault 2: accepts today's date in Japan and at UTC+14, whatever the date in UTC", async () => {
    await assertSucceeds(createDocument(freeUser, 'visits', { visitDate: getDateAtOffset(9) }));
    await assertSucceeds(createDocument(freeUser, 'visits', { visitDate: getDateAtOffset(14) }));
  });

  it('known fault 2: refuses a date that has not begun anywhere', async () => {
    // The extra minute keeps the date in the future while the request is in flight.
    const visitDate = getDateAtOffset(14 + 24 + 1 / 60);

    await assertFails(createDocument(freeUser, 'visits', { visitDate }));
  });

  it('agrees with the app on the region of every prefecture', async () => {
    for (const { code } of PREFECTURES) {
      const spot = buildSpot({ prefectureCode: code });
      await seedDocument(`spots/${spot.id}`, spot);

      await assertSucceeds(createDocument(freeUser, 'visits', getVisitSpotFields(spot)));
    }
  });

  it('accepts an edit of a liked visit', async () => {
    await assertSucceeds(editVisit(freeUser, { likeCount: 3 }, { note: 'Rain' }));
  });

  it('accepts an edit of the note after the spot was deleted', async () => {
    await assertSucceeds(editVisit(freeUser, { spotId: randomUUID() }, { note: 'Rain' }));
  });
});

describe('ids', () => {
  it('refuses an id that is not a UUID', async () => {
    await assertFails(freeUser.set('visits/first', buildDocument('visits', freeUser.uid).data));
  });

  it('refuses a tombstoned id', async () => {
    const visitId = randomUUID();
    await seedDocument(`visitTombstones/${visitId}`, { userId: freeUser.uid });

    await assertFails(freeUser.set(`visits/${visitId}`, buildDocument('visits', freeUser.uid).data));
  });
});

describe('other users', () => {
  it('cannot edit a visit', async () => {
    const path = await seedValidDocument('visits', premiumUser.uid);

    await assertFails(freeUser.update(path, { note: 'Mine', updatedAt: serverTimestamp() }));
  });

  it('cannot open a private visit, which its owner can', async () => {
    const path = await seedValidDocument('visits', premiumUser.uid, { isPrivate: true });

    await assertFails(freeUser.get(path));
    await assertSucceeds(premiumUser.get(path));
  });

  it.each([
    ['every visit', () => ({})],
    ['private visits', () => ({ isPrivate: true })],
    ["a user's visits", () => ({ userId: premiumUser.uid })],
    ["a spot's visits", () => ({ spotId: KAGAWA_TEMPLE.id })],
  ])('cannot query %s', async (_description, getFilters) => {
    await assertFails(freeUser.list('visits', getFilters()));
  });
});

it('lets the owner query all their visits', async () => {
  await assertSucceeds(premiumUser.list('visits', { userId: premiumUser.uid }));
});

it('refuses an edit after a deletion request', async () => {
  const user = await createUser();
  await seedDeletionRequest(user);

  await assertFails(editVisit(user, {}, { note: 'Rain' }));
});

describe('Premium', () => {
  describe.each([
    ['a private visit', { isPrivate: true }],
    ['a fifth photo', { photos: buildPhotos(FREE_PHOTO_LIMIT + 1) }],
    [
      'the largest visit',
      { photos: buildPhotos(PREMIUM_PHOTO_LIMIT), goshuin: buildGoshuinList(MAX_GOSHUIN_COUNT) },
    ],
  ])('%s', (_description, fields) => {
    it('is open to a Premium user', async () => {
      await assertSucceeds(createDocument(premiumUser, 'visits', fields));
      await assertSucceeds(editVisit(premiumUser, {}, fields));
    });

    it('is refused to a free user', async () => {
      await assertFails(createDocument(freeUser, 'visits', fields));
      await assertFails(editVisit(freeUser, {}, fields));
    });

    it('is refused after a lapse', async () => {
      await assertFails(createDocument(lapsedUser, 'visits', fields));
      await assertFails(editVisit(lapsedUser, {}, fields));
    });
  });

  it('refuses a photo beyond the Premium limit', async () => {
    await assertFails(
      createDocument(premiumUser, 'visits', { photos: buildPhotos(PREMIUM_PHOTO_LIMIT + 1) }),
    );
  });

  it.each([{ isPremium: false }, { premiumUntil: null }])('is not active with %j', async (fields) => {
    const user = await createUser('premium');
    await seedDocument(`users/${user.uid}`, fields);

    await assertFails(createDocument(user, 'visits', { isPrivate: true }));
  });
});

describe('after a lapse, a private visit with 6 photos', () => {
  const photos = buildPhotos(6);
  const stored = { isPrivate: true, photos };

  it.each([
    ['a new note and date', { note: 'Rain', visitDate: '2024-05-04' }],
    ['a new goshuin', { goshuin: buildGoshuinList(1) }],
    ['reordered photos', { photos: [...photos].reverse() }],
    ['a removed photo', { photos: photos.slice(1) }],
    ['new photos within the free limit', { photos: buildPhotos(FREE_PHOTO_LIMIT) }],
    ['being made public', { isPrivate: false }],
    ['another spot when it is made public', { ...getVisitSpotFields(KYOTO_SHRINE), isPrivate: false }],
  ])('accepts %s', async (_description, changes) => {
    await assertSucceeds(editVisit(lapsedUser, stored, changes));
  });

  it.each([
    ['an added photo', { photos: [...photos, buildImage()] }],
    ['a repeated photo', { photos: [...photos, photos[0]] }],
    ['a replaced photo', { photos: [...photos.slice(1), buildImage()] }],
    ['another spot', getVisitSpotFields(KYOTO_SHRINE)],
  ])('refuses %s', async (_description, changes) => {
    await assertFails(editVisit(lapsedUser, stored, changes));
  });
});
