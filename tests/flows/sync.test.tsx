import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import { getImagePath } from '../../src/services/files/filePaths';
import { createJournal } from '../../src/services/journal/createJournal';
import { createFirestoreJournalRemote } from '../../src/services/journal/firestoreJournalRemote';
import { getUserKey } from '../../src/services/storage/storedValues';
import { readUserDocuments } from '../support/admin';
import { backgroundAndForegroundApp } from '../support/appState';
import { buildImage, buildVisitContent } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { createJpegBytes } from '../support/fakeImageLibrary';
import { pressButton, pressDialogButton } from '../support/interactions';
import { setNetInfoConnected } from '../support/jest/netInfo';
import { launchApp } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';
import { createTestUser, setPlan, type TestUser } from '../support/testUsers';

/** Well below the journal's own first retry, so that only the trigger under test can explain a sync. */
const TRIGGER_TIMEOUT = { timeout: 3000 };

/** Launches the app on a phone whose outbox holds one visit with a photo from an earlier session. */
async function launchWithPendingVisit(
  user: TestUser,
  { isPrivate = false, mediaFault = 'none' as FakeSettings['mediaFault'] } = {},
) {
  const { uid } = user;
  const phone = await createTestPhone({ user, fakes: { mediaFault } });
  const photo = buildImage();
  for (const size of ['full', 'thumbnail'] as const) {
    phone.fileStore.files.set(phone.fileStore.getUri(getImagePath(uid, photo.id, size)), createJpegBytes());
  }
  const remote = createFirestoreJournalRemote(phone.services.firestore, uid);
  const journal = createJournal({ ...phone.services, uid, remote, createUuid: randomUUID });
  const content = buildVisitContent(getSpot('kagawa-zentsu-ji'), { isPrivate, photos: [photo] });
  await journal.saveVisits([{ id: randomUUID(), content }]);
  await journal.dispose();
  return launchApp({ phone });
}

function waitForServerVisits({ uid }: TestUser, expectedVisits: object[]) {
  return waitFor(async () => expect(await readUserDocuments('visits', uid)).toMatchObject(expectedVisits));
}

describe('known fault 13: while NetInfo wrongly reports no connection', () => {
  it.each([
    ['returning to the foreground', backgroundAndForegroundApp],
    ['"Sync now"', () => pressButton('Sync now')],
  ])('%s drains the outbox', async (_trigger, triggerSync) => {
    const user = await createTestUser();
    const phone = await launchWithPendingVisit(user, { mediaFault: 'fail' });
    await screen.findByRole('button', { name: 'Sync now' });
    act(() => setNetInfoConnected(false));
    const upload = jest.spyOn(phone.services.mediaStore, 'upload');
    phone.setFakes({ mediaFault: 'none' });

    await triggerSync();

    await waitFor(() => expect(upload).toHaveBeenCalled(), TRIGGER_TIMEOUT);
    await waitForServerVisits(user, [{ isPrivate: false }]);
  });
});

describe('a private visit in the outbox at a lapse', () => {
  async function openRefusal() {
    const user = await createTestUser({ plan: 'lapsed' });
    await launchWithPendingVisit(user, { isPrivate: true });
    await pressButton('Review');
    await screen.findByText('Private visits need Premium');
    return user;
  }

  it('is published only after the user confirms', async () => {
    const user = await openRefusal();

    await pressButton('Make public');
    expect(await readUserDocuments('visits', user.uid)).toEqual([]);
    await pressDialogButton('Make public');

    await waitForServerVisits(user, [{ isPrivate: false }]);
  });

  it('is sent as private as soon as Premium is renewed', async () => {
    const user = await openRefusal();

    await setPlan(user, 'premium');

    await waitForServerVisits(user, [{ isPrivate: true }]);
  });

  it('can be discarded', async () => {
    const user = await openRefusal();

    await pressButton('Discard');
    await pressDialogButton('Discard');

    await screen.findByText('Everything is synced');
    await waitForServerVisits(user, []);
  });
});

describe('an outbox entry that cannot be read', () => {
  const TRUNCATED_JSON = '{"kind":"create","visit":{"note":"Half a no';

  async function openUnreadableEntry() {
    const user = await createTestUser();
    const phone = await createTestPhone({ user });
    await phone.keyValueStore.setItem(getUserKey(user.uid, `outbox/visits/${randomUUID()}`), TRUNCATED_JSON);
    await launchApp({ phone });
    await pressButton('Review');
  }

  it('can be shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openUnreadableEntry();

    await pressButton('Save a copy');

    expect(share).toHaveBeenCalledWith({ message: TRUNCATED_JSON });
  });

  it('can be discarded', async () => {
    await openUnreadableEntry();

    await pressButton('Discard');
    await pressDialogButton('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

it('sends a visit without the image that the server refused', async () => {
  const user = await createTestUser();
  await launchWithPendingVisit(user, { mediaFault: 'refuse' });
  await pressButton('Review');

  await pressButton('Remove the image');
  await pressDialogButton('Remove the image');

  await waitForServerVisits(user, [{ photos: [] }]);
});
