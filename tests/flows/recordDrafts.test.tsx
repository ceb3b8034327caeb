import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, updateDoc } from 'firebase/firestore';

import { getDeepLink } from '../../src/navigation/linking';
import { readDrafts } from '../../src/services/drafts/storedDrafts';
import { getImageDirectory } from '../../src/services/files/filePaths';
import { getUserKey } from '../../src/services/storage/storedValues';
import { adminFirestore, readDocument, readUserDocuments } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { relaunchApp } from '../support/launchApp';
import { launchNewUser, launchWithForm, waitForOnlyVisit } from '../support/recordSetup';
import { addFirstImages, saveVisit, SPOT_SEARCH_LABEL } from '../support/recordVisit';

it('restores the note and photos after the app is killed', async () => {
  const { phone } = await launchWithForm();
  await addFirstImages(phone, 'Photos', 1);
  await fillField('Note', 'Half written');

  await relaunchApp(phone);
  await pressButton('Record a visit');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half written');
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

it('keeps a photo that was still being prepared when the user chose to wait instead of closing', async () => {
  const { user, phone } = await launchWithForm();
  const { encodeJpeg } = phone.imageLibrary;
  let startEncoding = () => {};
  jest.spyOn(phone.imageLibrary, 'encodeJpeg').mockImplementationOnce(async (...args) => {
    await new Promise<void>((resolve) => (startEncoding = resolve));
    return encodeJpeg(...args);
  });
  phone.imageLibrary.queueImages(1);
  await pressButton('Photos: add from library');
  await screen.findByLabelText('Preparing the picture');

  await pressButton('Close');
  await pressDialogButton('Wait');
  startEncoding();

  await waitFor(async () =>
    expect(await readDrafts(phone.keyValueStore, user.uid)).toMatchObject([{ values: { photos: [{}] } }]),
  );
});

it('removes the draft of a saved visit', async () => {
  const { user, phone } = await launchWithForm();

  await saveVisit();

  expect(await readDrafts(phone.keyValueStore, user.uid)).toEqual([]);
});

it('does not restore a draft whose visit was stored just before a kill', async () => {
  const { user, phone } = await launchWithForm();
  const draftsKey = getUserKey(user.uid, 'drafts');
  const draftsBeforeSave = await phone.keyValueStore.getItem(draftsKey);
  await saveVisit();
  await phone.keyValueStore.setItem(draftsKey, draftsBeforeSave!);

  await relaunchApp(phone);
  await pressButton('Record a visit');

  expect(await screen.findByLabelText(SPOT_SEARCH_LABEL)).toBeOnTheScreen();
});

it('keeps a draft while a visit to another spot is recorded from its page', async () => {
  await launchWithForm();
  await fillField('Note', 'Half written');
  await pressButton('Close');

  await openDeepLink(getDeepLink('spots', getSpot('tokushima-ryozen-ji').id));
  fireEvent.press((await screen.findAllByRole('button', { name: 'Record a visit' })).at(-1)!);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  await saveVisit();
  await pressButton('Record another');
  await pressButton(/^\d+ [A-Z][a-z]{2}$/);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half written');
});

it('does not move an open draft to a spot whose page is opened above it', async () => {
  await launchWithForm();
  await fillField('Note', 'Half written');

  await openDeepLink(getDeepLink('spots', getSpot('tokushima-ryozen-ji').id));
  fireEvent.press((await screen.findAllByRole('button', { name: 'Record a visit' })).at(-1)!);

  await screen.findByText('Ryōzen-ji');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

it('deletes the files of a discarded draft', async () => {
  const { user, phone } = await launchWithForm();
  await addFirstImages(phone, 'Photos', 1);

  await pressButton('Discard draft');
  await pressDialogButton('Discard draft');

  await screen.findByLabelText(SPOT_SEARCH_LABEL);
  expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]);
});

it('holds a draft for a requested spot apart, and saves it once the spot is approved', async () => {
  // The approved spot stays in the shared emulator, so it is far from every other test's position.
  const { user, phone } = await launchNewUser({ position: { lat: 45.05, lng: 142.05 } });
  await pressButton('Record a visit');
  await fillField(SPOT_SEARCH_LABEL, '木漏れ日地蔵堂');
  await pressButton(/Request this place$/);
  await pressButton(/If you are there now/);
  await pressButton('Send request');
  await fillField('Note', 'Behind the bus stop');
  await pressButton('Keep as a draft');
  const requestId = await waitFor(async () => (await readUserDocuments('spotRequests', user.uid))[0]!.id);

  await pressButton('Record a visit');
  expect(await screen.findByText(/^Waiting for approval/)).toBeOnTheScreen();
  await updateDoc(doc(adminFirestore, 'spotRequests', requestId), { status: 'approved' });
  await waitFor(async () => expect(await readDocument(`spots/${requestId}`)).toBeDefined());
  await relaunchApp(phone);
  await pressButton('Record a visit');
  await pressButton(/^Approved · /);
  await saveVisit();

  expect(await waitForOnlyVisit(user)).toMatchObject({ spotId: requestId, note: 'Behind the bus stop' });
});
