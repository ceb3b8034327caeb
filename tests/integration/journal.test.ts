import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { VisitContent } from '@meguricho/domain/visits/visit';

import { getImagePath } from '../../src/services/files/filePaths';
import { createJournal } from '../../src/services/journal/createJournal';
import { createFirestoreJournalRemote } from '../../src/services/journal/firestoreJournalRemote';
import { readDocument, readUserDocuments } from '../support/admin';
import { buildImage, buildSpot, buildVisitContent } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { registerCleanup } from '../support/cleanup';
import { createJpegBytes } from '../support/fakeImageLibrary';
import { createTestPhone } from '../support/testPhone';
import { createTestUser, type Plan } from '../support/testUsers';
import { setTimeZone } from '../support/timeZone';
import { waitUntil } from '../support/waitUntil';

const spot = getSpot('kagawa-zentsu-ji');

async function startApp(plan: Plan = 'free') {
  const user = await createTestUser({ plan });
  const { uid } = user;
  const phone = await createTestPhone({ user });

  async function openJournal() {
    const remote = createFirestoreJournalRemote(phone.services.firestore, uid);
    const journal = createJournal({ ...phone.services, uid, remote, createUuid: randomUUID });
    registerCleanup(() => void journal.dispose());
    await journal.reload();
    return journal;
  }

  const app = {
    uid,
    phone,
    journal: await openJournal(),
    readServerVisits: () => readUserDocuments('visits', uid),
    getRefusals: () => app.journal.store.getState().outbox.map(({ refusal }) => refusal?.reason),
    async restart() {
      void app.journal.dispose();
      await phone.restart();
      app.journal = await openJournal();
    },
    async saveVisit(overrides: Partial<VisitContent> = {}) {
      const id = randomUUID();
      await app.journal.saveVisits([{ id, content: buildVisitContent(spot, overrides) }]);
      return id;
    },
    /** Copies a picked file from the cache directory, as the Record screen does. */
    async addPhoto(bytes = createJpegBytes()) {
      const photo = buildImage();
      const pickedUri = phone.fileStore.addCacheFile(`${photo.id}.jpg`, bytes);
      await phone.fileStore.copyFile(pickedUri, getImagePath(uid, photo.id, 'full'));
      await phone.fileStore.copyFile(pickedUri, getImagePath(uid, photo.id, 'thumbnail'));
      return photo;
    },
  };
  return app;
}

describe('faults', () => {
  it('known fault 6: commit, lost response, restart and retry leave one visit', async () => {
    const app = await startApp();
    const commitForwarded = app.phone.network.dropResponseTo('only once');
    await app.saveVisit({ note: 'only once' });
    await commitForwarded;
    await waitUntil(async () => expect(await app.readServerVisits()).toHaveLength(1));
    expect(app.journal.getVisits()).toMatchObject([{ syncState: 'pending' }]);

    app.phone.setNetwork('online');
    await app.restart();

    expect(app.journal.getVisits()).toMatchObject([{ syncState: 'synced' }]);
    expect(await app.readServerVisits()).toHaveLength(1);
  });

  it('known fault 7: uploads every photo after the cache directory was emptied', async () => {
    const app = await startApp();
    app.phone.setNetwork('offline');
    await app.saveVisit({ photos: [await app.addPhoto(), await app.addPhoto()] });

    await app.phone.fileStore.clearCache();
    app.phone.setNetwork('online');
    await app.restart();

    const [visit] = await app.readServerVisits();
    const responses = await Promise.all(visit?.photos.map(({ url }: { url: string }) => fetch(url)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('known fault 10: saves at once, as pending, while a write hangs', async () => {
    const app = await startApp();
    app.phone.setNetwork('hanging');
    await app.saveVisit();
    await waitUntil(() => expect(app.journal.store.getState().isSyncing).toBe(true));

    await app.saveVisit();

    expect(app.journal.store.getState()).toMatchObject({
      isSyncing: true,
      visits: [{ syncState: 'pending' }, { syncState: 'pending' }],
    });
  });

  it('known fault 11: a cold start offline keeps the stored visits', async () => {
    const app = await startApp();
    await app.saveVisit();
    await app.journal.syncNow();

    app.phone.setNetwork('offline');
    await app.restart();

    expect(app.journal.store.getState()).toMatchObject({
      hasSyncFailed: true,
      visits: [{ syncState: 'synced' }],
    });
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'known fault 1: a visit saved at 00:30 in Tokyo keeps its date when synced and edited in %s',
    async (timeZone) => {
      const app = await startApp();
      app.phone.setNetwork('offline');
      setTimeZone('Asia/Tokyo');
      const visitId = await app.saveVisit({ visitDate: toCalendarDate(new Date('2024-01-01T00:30+09:00')) });

      setTimeZone(timeZone);
      app.phone.setNetwork('online');
      await app.restart();
      await app.journal.editVisit(visitId, { note: 'Edited abroad' });
      await app.journal.syncNow();

      const expectedVisits = [{ visitDate: '2024-01-01', note: 'Edited abroad' }];
      expect(await app.readServerVisits()).toMatchObject(expectedVisits);
      expect(app.journal.getVisits()).toMatchObject(expectedVisits);
    },
  );
});

describe('the server’s answer', () => {
  it('corrects the fields of a spot that changed since the phone saw it', async () => {
    const app = await startApp();

    const visitId = await app.saveVisit({ category: 'shrine', prefectureCode: 1, region: 'hokkaido' });
    await app.journal.syncNow();

    expect(await readDocument(`visits/${visitId}`)).toMatchObject({ category: 'temple', prefectureCode: 37 });
  });

  it.each([
    ['privateNeedsPremium', { isPrivate: true }],
    ['spotMissing', { spotId: buildSpot().id }],
    ['denied', { visitDate: '2999-01-01' }],
  ])('refuses with %s', async (reason, overrides) => {
    const app = await startApp('lapsed');

    await app.saveVisit(overrides);
    await app.journal.syncNow();

    expect(app.getRefusals()).toEqual([reason]);
  });

  it('refuses a fifth photo after a lapse', async () => {
    const app = await startApp('lapsed');

    await app.saveVisit({ photos: await Promise.all(Array.from({ length: 5 }, () => app.addPhoto())) });
    await app.journal.syncNow();

    expect(app.getRefusals()).toEqual(['photosNeedPremium']);
  });

  it.each([
    ['premium', true, 'imageRefused'],
    ['lapsed', false, 'privateNeedsPremium'],
  ] as const)('decides on going private before any upload for a %s user', async (plan, isPrivate, reason) => {
    const app = await startApp(plan);
    const visitId = await app.saveVisit();
    await app.journal.syncNow();

    await app.journal.editVisit(visitId, {
      isPrivate: true,
      photos: [await app.addPhoto(new Uint8Array(100))],
    });
    await app.journal.syncNow();

    expect(await app.readServerVisits()).toMatchObject([{ isPrivate }]);
    expect(app.getRefusals()).toEqual([reason]);
  });

  it('refuses a file that is not a JPEG', async () => {
    const app = await startApp();

    await app.saveVisit({ photos: [await app.addPhoto(new Uint8Array(100))] });
    await app.journal.syncNow();

    expect(app.getRefusals()).toEqual(['imageRefused']);
  });
});
