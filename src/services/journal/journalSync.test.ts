import {
  createJournalFixture,
  createPhotos,
  failRequestAfter,
  getOutbox,
  settle,
  syncPhones,
} from '../../../tests/support/sync/journalFixture';
import { NETWORK_TIMEOUT_MS } from '../runWithTimeout';
import { MAX_CONCURRENT_WRITES } from './runSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('two phones', () => {
  it('keeps both edits when each changes another field', async () => {
    const { server, phone, otherPhone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit();

    await phone.journal.editVisit(visitId, { note: 'Rain' });
    await otherPhone.journal.editVisit(visitId, { isPrivate: true });
    await syncPhones(phone, otherPhone);

    expect(server.listVisits()).toMatchObject([{ note: 'Rain', isPrivate: true }]);
  });

  it('does not publish a visit again when it retries an edit whose response was lost', async () => {
    const { server, phone, otherPhone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ isPrivate: true });
    failRequestAfter(phone, 1, 'responseLost');
    await phone.journal.editVisit(visitId, { isPrivate: false });
    await syncPhones(phone, otherPhone);
    await otherPhone.journal.editVisit(visitId, { isPrivate: true });
    await settle();

    phone.setOffline(false);
    await syncPhones(phone);

    // Going private is two writes: the flag alone, and then the edit.
    expect(server.visitHistory.map(({ isPrivate }) => isPrivate)).toEqual([true, false, true, true]);
    expect(server.listVisits()).toMatchObject([{ isPrivate: true }]);
  });

  it('does not recreate a visit that was deleted after its create lost the response', async () => {
    const { server, phone, otherPhone, saveVisit } = await createJournalFixture();
    failRequestAfter(phone, 1, 'responseLost');
    const visitId = await saveVisit();
    await syncPhones(phone, otherPhone);
    await otherPhone.journal.deleteVisit(visitId);
    await settle();

    phone.setOffline(false);
    await syncPhones(phone);

    expect([server.listVisits(), phone.journal.getVisits(), getOutbox(phone)]).toEqual([[], [], []]);
  });

  it('removes a bookmark on both phones and accepts it again from a phone with a slow clock', async () => {
    const { phone, otherPhone } = await createJournalFixture();
    const bookmark = { id: 'model-user_spot', spotId: 'spot', createdAt: 2000 };
    await phone.journal.putDocument('bookmarks', bookmark);
    await phone.journal.removeDocument('bookmarks', bookmark.id);
    await syncPhones(phone, otherPhone);

    await otherPhone.journal.putDocument('bookmarks', { ...bookmark, createdAt: 1000 });
    await syncPhones(otherPhone, phone);

    expect(phone.journal.store.getState().documents.bookmarks).toMatchObject([{ spotId: 'spot' }]);
  });
});

describe('one phone', () => {
  it('never publishes a pending visit that was made private before it was sent', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    const visitId = await saveVisit({ photos: createPhotos(phone, 2) });
    await jest.advanceTimersByTimeAsync(150);

    await phone.journal.editVisit(visitId, { isPrivate: true });
    await settle();

    expect(server.visitHistory).toMatchObject([{ isPrivate: true }]);
  });

  it('deletes a visit again when its create commits after the delete', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    failRequestAfter(phone, 1, 'late');
    const visitId = await saveVisit();
    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS + 1000);
    phone.setOffline(false);
    await phone.journal.deleteVisit(visitId);
    await settle();

    await syncPhones(phone);

    expect(server.visitHistory).toHaveLength(1);
    expect(server.listVisits()).toEqual([]);
  });

  it('sends a bulk entry with bounded concurrency', async () => {
    const { server, saveVisits } = await createJournalFixture();
    await saveVisits(600);

    await jest.advanceTimersByTimeAsync(199);
    const firstBatchSize = server.listVisits().length;
    await settle();

    expect([firstBatchSize, server.listVisits().length]).toEqual([MAX_CONCURRENT_WRITES, 600]);
  });

  it('creates the visits of one date in the order in which they were saved', async () => {
    const { server, phone, saveVisits } = await createJournalFixture();
    jest.spyOn(phone.faults, 'getLatencyMs').mockReturnValueOnce(5000);

    const firstVisitId = await saveVisits(3, { visitDate: '2024-05-03' });
    await settle();

    expect(server.visitHistory.map(({ id }) => id).indexOf(firstVisitId)).toBe(0);
  });

  it('does not let a discarded edit commit late', async () => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ isPrivate: true });
    failRequestAfter(phone, 1, 'late');
    await phone.journal.editVisit(visitId, { isPrivate: false });
    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS + 1000);
    phone.setOffline(false);

    await phone.journal.discardEntry(visitId);
    await settle();

    expect(server.visitHistory.filter(({ isPrivate }) => !isPrivate)).toEqual([]);
  });

  it('stops after the first batch when the server is unreachable', async () => {
    const { phone, saveVisits } = await createJournalFixture();
    const getRequestFault = jest.spyOn(phone.faults, 'getRequestFault').mockReturnValue('offline');

    await saveVisits(600);
    await settle();

    expect(getRequestFault).toHaveBeenCalledTimes(MAX_CONCURRENT_WRITES + 1);
  });
});

describe('refusals', () => {
  it('holds back a private visit after a lapse and sends the next one', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    await server.setPremium(false);

    await saveVisit({ isPrivate: true });
    await saveVisit({ note: 'public' });
    await settle();

    expect(getOutbox(phone)).toMatchObject([{ refusal: { reason: 'privateNeedsPremium' } }]);
    expect(server.listVisits()).toMatchObject([{ note: 'public' }]);
  });

  it('sends a held-back visit, still private, after a renewal', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    await server.setPremium(false);
    await saveVisit({ isPrivate: true });
    await settle();

    await server.setPremium(true);
    await syncPhones(phone);

    expect(server.listVisits()).toMatchObject([{ isPrivate: true }]);
  });

  it('sends a visit with too many photos once an edit removes one', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    await server.setPremium(false);
    const photos = createPhotos(phone, 5);
    const visitId = await saveVisit({ photos });
    await settle();

    await phone.journal.editVisit(visitId, { photos: photos.slice(1) });
    await settle();

    expect(server.listVisits()).toMatchObject([{ photos: photos.slice(1) }]);
    expect(server.media.size).toBe(8);
  });

  it('names a refused image and does not upload it again unasked', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    const photos = createPhotos(phone, 1);
    phone.faults.getUploadFault = () => 'refuse';
    await saveVisit({ photos });

    await syncPhones(phone, phone);

    expect(getOutbox(phone)).toMatchObject([{ refusal: { reason: 'imageRefused', imageId: photos[0]!.id } }]);
    expect(phone.uploadedPaths).toHaveLength(1);
  });

  it('returns to the server’s visit when a refused edit is discarded', async () => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ note: 'original' });
    await server.setPremium(false);
    await phone.journal.editVisit(visitId, { note: 'secret', isPrivate: true });
    await settle();

    await phone.journal.discardEntry(visitId);
    await settle();

    expect(phone.journal.getVisits()).toMatchObject([
      { note: 'original', isPrivate: false, syncState: 'synced' },
    ]);
  });

  it('refuses only the edit when the create before it had succeeded and lost its response', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    failRequestAfter(phone, 1, 'responseLost');
    const visitId = await saveVisit();
    await settle();
    await server.setPremium(false);

    phone.setOffline(false);
    await phone.journal.editVisit(visitId, { isPrivate: true });
    await settle();

    expect(getOutbox(phone)).toMatchObject([{ kind: 'edit', refusal: { reason: 'privateNeedsPremium' } }]);
  });

  it('keeps an edit of a visit deleted elsewhere as a new visit, with its photos', async () => {
    const { server, phone, otherPhone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit({ photos: createPhotos(phone, 1) });
    await otherPhone.journal.deleteVisit(visitId);
    await settle();
    await phone.journal.editVisit(visitId, { note: 'late edit' });
    await settle();

    await phone.journal.restoreVisit(visitId);
    await settle();

    const [visit] = server.listVisits();
    expect(visit).toMatchObject({ id: expect.not.stringMatching(visitId), note: 'late edit' });
    await expect(server.readMedia(visit!.photos[0]!.url!)).resolves.toBeDefined();
  });
});
