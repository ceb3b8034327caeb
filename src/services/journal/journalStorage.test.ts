import { buildVisitContent } from '../../../tests/support/builders';
import {
  createJournalFixture,
  createPhotos,
  getOutbox,
  settle,
  syncPhones,
} from '../../../tests/support/sync/journalFixture';
import { createMemoryServer } from '../../../tests/support/sync/memoryServer';
import { createSimulatedPhone } from '../../../tests/support/sync/simulatedPhone';
import { getUserKey, getUserKeyPrefix } from '../storage/storedValues';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('shows the visit as pending before any request is made', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    const getRequestFault = jest.spyOn(phone.faults, 'getRequestFault');

    await saveVisit();

    expect(phone.journal.getVisits()).toMatchObject([{ syncState: 'pending' }]);
    expect(getRequestFault).not.toHaveBeenCalled();
  });

  it('known fault 6: ignores a second save of the same id', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    const id = await saveVisit({ note: 'first' });

    await phone.journal.saveVisits([{ id, content: buildVisitContent(server.spots[0], { note: 'second' }) }]);

    expect(phone.journal.getVisits()).toMatchObject([{ note: 'first' }]);
  });

  it('rejects and shows nothing when the storage is full', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    phone.keyValueStore.faults.failsWrites = true;

    await expect(saveVisit()).rejects.toThrow();

    expect(phone.journal.getVisits()).toEqual([]);
  });

  it('rejects content that could not be read back', async () => {
    const { saveVisit } = await createJournalFixture();

    await expect(saveVisit({ visitDate: '2024-02-30' })).rejects.toThrow();
  });

  it('keeps the identity of the other visits', async () => {
    const { phone, saveVisit, saveSyncedVisit } = await createJournalFixture();
    await saveSyncedVisit({ visitDate: '2020-01-01' });
    const [olderVisit] = phone.journal.getVisits();

    await saveVisit({ visitDate: '2024-01-01' });
    await settle();

    expect(phone.journal.getVisits()[1]).toBe(olderVisit);
  });

  it('known fault 8: stores no absolute file path', async () => {
    const { phone, saveVisit } = await createJournalFixture();

    await saveVisit({ photos: createPhotos(phone, 1) });

    expect([...phone.keyValueStore.values.values()].join()).not.toContain('file:');
  });

  it('known fault 9: stores 5,000 visits with the longest Japanese note in values far below 2 MB', async () => {
    const { phone, saveVisits } = await createJournalFixture();

    await saveVisits(5000, { note: '参'.repeat(2000) });

    const byteCounts = [...phone.keyValueStore.values.values()].map((json) => Buffer.byteLength(json));
    expect(Math.max(...byteCounts)).toBeLessThan(10_000);
    expect(phone.journal.getVisits()).toHaveLength(5000);
  });
});

describe('opening', () => {
  it('known fault 9: a failed read never overwrites the outbox', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    phone.setOffline(true);
    await saveVisit();
    const storedValues = new Map(phone.keyValueStore.values);

    phone.keyValueStore.faults.failsReads = true;
    phone.restart();
    await expect(saveVisit()).rejects.toThrow();

    expect(phone.journal.store.getState().storageStatus).toBe('error');
    expect(phone.keyValueStore.values).toEqual(storedValues);
  });

  it('recovers from a failed read on reload', async () => {
    const { phone, saveSyncedVisit } = await createJournalFixture();
    await saveSyncedVisit();
    phone.keyValueStore.faults.failsReads = true;
    phone.restart();
    await settle();

    phone.keyValueStore.faults.failsReads = false;
    void phone.journal.reload();
    await settle();

    expect(phone.journal.getVisits()).toHaveLength(1);
  });

  it('downloads a visit again when its stored copy is damaged', async () => {
    const { server, phone, saveVisits } = await createJournalFixture();
    const visitId = await saveVisits(20);
    await settle();
    phone.keyValueStore.values.set(getUserKey(server.uid, `visits/${visitId}`), '{"id":');

    phone.restart();
    await settle();

    expect(phone.journal.getVisits()).toHaveLength(20);
  });

  it('reads at most 8 documents when nothing has changed', async () => {
    const { server, phone, saveVisits } = await createJournalFixture();
    await saveVisits(700);
    await settle();
    for (const { id } of phone.journal.getVisits().slice(0, 20)) await phone.journal.deleteVisit(id);
    await syncPhones(phone, phone);
    server.counters.readCount = 0;

    phone.restart();
    await settle();

    expect(server.counters.readCount).toBeLessThanOrEqual(8);
  });

  it('downloads a journal of several pages to a second phone', async () => {
    const { phone, otherPhone, saveVisits } = await createJournalFixture();
    await saveVisits(700);

    await syncPhones(phone, otherPhone);

    expect(otherPhone.journal.getVisits()).toHaveLength(700);
  });

  it('keeps earned badges across a restart', async () => {
    const { phone } = await createJournalFixture();
    await phone.journal.persistBadgeCodes(['prefecture:37']);

    phone.restart();
    await settle();

    expect(phone.journal.store.getState().earnedBadgeCodes).toEqual(['prefecture:37']);
  });
});

describe('an outbox value that cannot be parsed', () => {
  const json = '{"kind":"edit","note":"Rain';

  async function openWithMalformedEntry() {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();
    const visitId = await saveSyncedVisit();
    const key = getUserKey(server.uid, `outbox/visits/${visitId}`);
    phone.keyValueStore.values.set(key, json);
    async function listEntriesAfterRestart() {
      phone.restart();
      await settle();
      return phone.journal.store.getState().unreadableEntries;
    }
    return { phone, visitId, key, entries: await listEntriesAfterRestart(), listEntriesAfterRestart };
  }

  it('is reported with its text', async () => {
    const { key, entries } = await openWithMalformedEntry();

    expect(entries).toMatchObject([{ key, json }]);
  });

  it('outlasts a later edit of the same visit', async () => {
    const { phone, visitId, entries, listEntriesAfterRestart } = await openWithMalformedEntry();

    await phone.journal.editVisit(visitId, { note: 'Sun' });
    await settle();

    expect(await listEntriesAfterRestart()).toEqual(entries);
  });

  it('is gone once the user discards it', async () => {
    const { phone, entries, listEntriesAfterRestart } = await openWithMalformedEntry();

    await phone.journal.discardUnreadableEntry(entries[0]!.id);

    expect(phone.journal.store.getState().unreadableEntries).toEqual([]);
    expect(await listEntriesAfterRestart()).toEqual([]);
  });
});

describe('accounts', () => {
  it('known fault 23: the next account neither sees nor sends the previous one’s visits', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    await saveVisit();
    await phone.journal.dispose();
    const nextServer = createMemoryServer({ uid: 'next-user' });

    const nextAccount = createSimulatedPhone(nextServer, phone.keyValueStore);
    await settle();

    expect(nextAccount.journal.getVisits()).toEqual([]);
    expect(nextServer.listVisits()).toEqual([]);
  });

  it('known fault 23: a pending visit waits for its owner to sign in again', async () => {
    const { server, phone, saveVisit } = await createJournalFixture();
    await saveVisit();
    await phone.journal.dispose();
    await settle();

    phone.restart();
    await settle();

    expect(server.listVisits()).toHaveLength(1);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('stores everything under the account’s prefix', async () => {
    const { server, phone, saveSyncedVisit } = await createJournalFixture();

    await phone.journal.deleteVisit(await saveSyncedVisit());
    await settle();

    const keys = [...phone.keyValueStore.values.keys()];
    expect(keys.filter((key) => !key.startsWith(getUserKeyPrefix(server.uid)))).toEqual([]);
  });

  it('writes nothing after dispose, although a sync was in progress', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    await saveVisit({ photos: createPhotos(phone, 3) });
    await jest.advanceTimersByTimeAsync(150);

    await phone.journal.dispose();
    phone.keyValueStore.values.clear();
    await settle();

    expect(phone.keyValueStore.values.size).toBe(0);
  });

  it('does not retry an upload after dispose', async () => {
    const { phone, saveVisit } = await createJournalFixture();
    phone.faults.getUploadFault = () => 'fail';
    await saveVisit({ photos: createPhotos(phone, 1) });
    await jest.advanceTimersByTimeAsync(1);

    await phone.journal.dispose();
    await settle();

    expect(phone.uploadedPaths).toHaveLength(1);
  });
});
