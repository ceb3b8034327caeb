import { randomUUID } from 'node:crypto';

import { createDraft } from '@meguricho/domain/visits/visitDraft';

import { buildImage } from '../../../tests/support/builders';
import {
  createJournalFixture,
  createPhotos,
  settle,
  syncPhones,
} from '../../../tests/support/sync/journalFixture';
import { writeDrafts } from '../drafts/storedDrafts';
import { writeUnsavedEdit } from '../drafts/storedEdits';
import { getUserKey } from '../storage/storedValues';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('syncing', () => {
  it('keeps only the thumbnail of a synced image', async () => {
    const { phone, saveSyncedVisit } = await createJournalFixture();
    const photos = createPhotos(phone, 1);

    await saveSyncedVisit({ photos });

    expect(phone.listImageFiles(photos[0]!.id)).toEqual(['thumbnail']);
  });

  it('downloads the thumbnail to a second phone', async () => {
    const { phone, otherPhone, saveSyncedVisit } = await createJournalFixture();
    const photos = createPhotos(phone, 1);

    await saveSyncedVisit({ photos });

    expect(otherPhone.listImageFiles(photos[0]!.id)).toEqual(['thumbnail']);
  });

  it('deletes the files of a deleted visit on both phones', async () => {
    const { phone, otherPhone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ photos: createPhotos(phone, 2) });

    await phone.journal.deleteVisit(visitId);
    await syncPhones(phone, otherPhone);

    expect([phone.fileStore.files.size, otherPhone.fileStore.files.size]).toEqual([0, 0]);
  });

  it('deletes the files of a photo that an edit removed', async () => {
    const { phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ photos: createPhotos(phone, 1) });

    await phone.journal.editVisit(visitId, { photos: [] });
    await settle();

    expect(phone.fileStore.files.size).toBe(0);
  });
});

describe('at launch', () => {
  /** A synced visit, and the files of a photo that an open form had added when the app was killed. */
  async function createKilledFormFixture() {
    const fixture = await createJournalFixture();
    const { phone, server } = fixture;
    const visitId = await fixture.saveSyncedVisit();
    const photo = phone.addImageFiles(buildImage());
    const edit = { id: visitId, fields: {}, photos: { before: [], after: [photo] } };
    return {
      ...fixture,
      visitId,
      photo,
      storeEdit: () => writeUnsavedEdit(phone.keyValueStore, server.uid, visitId, edit),
      async listFilesAfterRestart() {
        phone.restart();
        await settle();
        return phone.listImageFiles(photo.id);
      },
    };
  }

  it('removes the files of an image that nothing refers to, also offline', async () => {
    const { phone, listFilesAfterRestart } = await createKilledFormFixture();
    phone.setOffline(true);

    expect(await listFilesAfterRestart()).toEqual([]);
  });

  it('leaves the files of a draft alone', async () => {
    const { server, phone, photo, listFilesAfterRestart } = await createKilledFormFixture();
    const { id, values } = createDraft(randomUUID(), null, '2024-05-03');
    await writeDrafts(phone.keyValueStore, server.uid, [{ id, values: { ...values, photos: [photo] } }]);

    expect(await listFilesAfterRestart()).toEqual(['full', 'thumbnail']);
  });

  it('keeps the files of an unsaved edit that can be restored', async () => {
    const { storeEdit, listFilesAfterRestart } = await createKilledFormFixture();
    await storeEdit();

    expect(await listFilesAfterRestart()).toEqual(['full', 'thumbnail']);
  });

  it('removes the files of an unsaved edit whose visit was deleted', async () => {
    const { phone, visitId, storeEdit, listFilesAfterRestart } = await createKilledFormFixture();
    await storeEdit();
    await phone.journal.deleteVisit(visitId);
    await settle();

    expect(await listFilesAfterRestart()).toEqual([]);
  });

  it('keeps the files of an unreadable outbox entry', async () => {
    const { server, phone, visitId, photo, listFilesAfterRestart } = await createKilledFormFixture();
    phone.keyValueStore.values.set(getUserKey(server.uid, `outbox/visits/${visitId}`), `{"id":"${photo.id}"`);

    expect(await listFilesAfterRestart()).toEqual(['full', 'thumbnail']);
  });

  it('removes nothing while the journal cannot be read', async () => {
    const { phone, listFilesAfterRestart } = await createKilledFormFixture();
    phone.keyValueStore.faults.failsReads = true;

    expect(await listFilesAfterRestart()).toEqual(['full', 'thumbnail']);
  });
});

it('leaves the files of an open form alone in a later sync', async () => {
  const { phone } = await createJournalFixture();
  const photo = phone.addImageFiles(buildImage());

  await syncPhones(phone);

  expect(phone.listImageFiles(photo.id)).toEqual(['full', 'thumbnail']);
});
