import {
  createJournalFixture,
  createPhotos,
  failRequestAfter,
  getOutbox,
  settle,
  syncPhones,
} from '../../../tests/support/sync/journalFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an edit that makes a visit private and adds a photo', () => {
  it.each(['fail', 'refuse'] as const)('hides the visit although the upload fault is "%s"', async (fault) => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit();
    phone.faults.getUploadFault = () => fault;

    await phone.journal.editVisit(visitId, { isPrivate: true, photos: createPhotos(phone, 1) });
    await settle();

    expect(server.listVisits()).toMatchObject([{ isPrivate: true, photos: [] }]);
  });

  it('hides a visit whose create lost its response', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    failRequestAfter(phone, 1, 'responseLost');
    const visitId = await saveVisit();
    await settle();
    phone.setOffline(false);
    phone.faults.getUploadFault = () => 'fail';

    await phone.journal.editVisit(visitId, { isPrivate: true, photos: createPhotos(phone, 1) });
    await settle();

    expect(server.listVisits()).toMatchObject([{ isPrivate: true }]);
  });

  it('is refused before any upload after a lapse', async () => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit();
    await server.setPremium(false);

    await phone.journal.editVisit(visitId, { isPrivate: true, photos: createPhotos(phone, 1) });
    await syncPhones(phone, phone);

    expect(getOutbox(phone)).toMatchObject([{ refusal: { reason: 'privateNeedsPremium' } }]);
    expect(phone.uploadedPaths).toEqual([]);
  });

  it('is no longer refused after a renewal, although its upload fails', async () => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit();
    await server.setPremium(false);
    await phone.journal.editVisit(visitId, { isPrivate: true, photos: createPhotos(phone, 1) });
    await settle();
    phone.faults.getUploadFault = () => 'fail';

    await server.setPremium(true);
    await syncPhones(phone);

    expect(phone.journal.getVisits()).toMatchObject([{ syncState: 'pending' }]);
  });
});

describe('while another visit uploads its photos', () => {
  /** Enough for three requests, but not for the 20 files. */
  const WRITE_DURATION_MS = 500;

  async function startUploads() {
    const fixture = await createJournalFixture();
    const visitId = await fixture.saveSyncedVisit();
    await fixture.saveVisit({ photos: createPhotos(fixture.phone, 10) });
    await jest.advanceTimersByTimeAsync(1);
    return { ...fixture, visitId };
  }

  it('going private waits only for the file in flight', async () => {
    const { server, phone, visitId } = await startUploads();

    await phone.journal.editVisit(visitId, { isPrivate: true });
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    expect(server.listVisits()).toMatchObject([{ id: visitId, isPrivate: true }]);
  });

  it('a delete waits only for the file in flight', async () => {
    const { server, phone, visitId } = await startUploads();

    await phone.journal.deleteVisit(visitId);
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    expect(server.listVisits()).toEqual([]);
  });

  it('the uploads resume afterwards without repeating a file', async () => {
    const { phone, visitId } = await startUploads();

    await phone.journal.editVisit(visitId, { isPrivate: true });
    await settle();

    expect(phone.uploadedPaths).toHaveLength(20);
    expect(getOutbox(phone)).toEqual([]);
  });
});
