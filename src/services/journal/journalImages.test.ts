import { UNUSED_UPLOAD_RETENTION_MS } from '@meguricho/domain/media/uploadLifetime';

import {
  createJournalFixture,
  createPhotos,
  getOutbox,
  settle,
  syncPhones,
} from '../../../tests/support/sync/journalFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('retries a failing upload 3 times, then leaves the visit pending', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => 'fail';

    await saveVisit({ photos: createPhotos(phone, 1) });
    await settle();

    expect(phone.uploadedPaths).toHaveLength(4);
    expect(phone.journal.getVisits()).toMatchObject([{ syncState: 'pending' }]);
  });

  it('resumes after the last finished image, also after a restart', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    const photos = createPhotos(phone, 2);
    phone.faults.getUploadFault = (path) => (path.includes(photos[1]!.id) ? 'fail' : 'none');
    await saveVisit({ photos });
    await settle();

    phone.faults.getUploadFault = () => 'none';
    phone.restart();
    await settle();

    expect(phone.uploadedPaths.filter((path) => path.includes(photos[0]!.id))).toHaveLength(2);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('sends an upload again once the server may have deleted it as unused', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => (server.media.size < 2 ? 'none' : 'fail');
    await saveVisit({ photos: createPhotos(phone, 2) });
    await settle();
    jest.setSystemTime(Date.now() + UNUSED_UPLOAD_RETENTION_MS);
    server.media.clear();

    phone.faults.getUploadFault = () => 'none';
    await syncPhones(phone);

    expect(server.media.size).toBe(4);
  });

  it('known fault 5: keeps the user’s photo order whatever the retries', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    const photos = createPhotos(phone, 4);
    phone.faults.getUploadFault = () => (phone.uploadedPaths.length % 3 === 0 ? 'none' : 'fail');

    await saveVisit({ photos });
    await settle();

    expect(server.listVisits()).toMatchObject([{ photos }]);
  });

  it('reports progress image by image', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    const progressTexts = new Set<string | null>();
    await saveVisit({ photos: createPhotos(phone, 2) });
    phone.journal.store.subscribe(
      ({ upload }) => upload && progressTexts.add(`${upload.uploadedCount}/${upload.totalCount}`),
    );

    await settle();

    expect([...progressTexts]).toEqual(['0/2', '1/2']);
  });

  it('sends other visits while one visit’s upload keeps failing', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => 'fail';
    await saveVisit({ photos: createPhotos(phone, 1) });

    await saveVisit({ note: 'no photo' });
    await settle();

    expect(server.listVisits()).toMatchObject([{ note: 'no photo' }]);
  });

  it('removes the uploads of a visit that is deleted before it was written', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => (server.media.size < 2 ? 'none' : 'fail');
    const visitId = await saveVisit({ photos: createPhotos(phone, 2) });
    await settle();

    await phone.journal.deleteVisit(visitId);
    await settle();

    expect(server.media.size).toBe(0);
  });

  it('deletes a visit whose image is being refused at that moment', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => (phone.uploadedPaths.length === 1 ? 'fail' : 'refuse');
    const visitId = await saveVisit({ photos: createPhotos(phone, 1) });
    await jest.advanceTimersByTimeAsync(1);

    await phone.journal.deleteVisit(visitId);
    await settle();

    expect(getOutbox(phone)).toEqual([]);
  });
});
