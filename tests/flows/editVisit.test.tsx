import { screen, waitFor } from '@testing-library/react-native';

import { getDeepLink } from '../../src/navigation/linking';
import { getImageDirectory } from '../../src/services/files/filePaths';
import { readDocument } from '../support/admin';
import { buildImage } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { addFirstImages, pickDate, searchAndChooseSpot } from '../support/recordVisit';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type Plan } from '../support/testUsers';

async function openEditor(plan: Plan, overrides: Parameters<typeof seedVisit>[2] = {}) {
  const user = await createTestUser({ plan });
  const visitId = await seedVisit(user, getSpot('kagawa-zentsu-ji'), overrides);
  const phone = await launchApp({ user });
  await openDeepLink(getDeepLink('visits', visitId));
  await pressButton('Edit visit');
  await screen.findByLabelText('Note');
  return { user, phone, visitId, readVisit: () => readDocument(`visits/${visitId}`) };
}

it('moves a visit to another spot and date', async () => {
  const { readVisit } = await openEditor('free');

  await pressButton(/Change$/);
  await searchAndChooseSpot('shikoku 1', /^Ryōzen-ji, Temple/);
  pickDate('2023-03-01');
  await pressButton('Save changes');

  await waitFor(async () =>
    expect(await readVisit()).toMatchObject({ prefectureCode: 36, visitDate: '2023-03-01' }),
  );
});

it('asks before dropping changes, and then deletes the added files', async () => {
  const { user, phone } = await openEditor('free');
  await addFirstImages(phone, 'Photos', 1);

  await pressButton('Close');
  await pressDialogButton('Discard');

  await waitFor(async () => expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]));
});

async function reopenEditorAfterKill() {
  const editor = await openEditor('free');
  await addFirstImages(editor.phone, 'Goshuin', 1);
  // The kill precedes the unmount, whose effects a killed app does not run.
  await editor.phone.restart();
  await relaunchApp(editor.phone);
  await openDeepLink(getDeepLink('visits', editor.visitId));
  await pressButton('Edit visit');
  await screen.findByText('Continuing your unsaved changes.');
  return editor;
}

it('saves the changes that it restored after the app was killed', async () => {
  const { readVisit } = await reopenEditorAfterKill();

  await pressButton('Save changes');

  await waitFor(async () => expect((await readVisit())?.goshuin).toHaveLength(1));
});

it('deletes the files of restored changes that are discarded', async () => {
  const { user, phone } = await reopenEditorAfterKill();

  await pressButton('Close');
  await pressDialogButton('Discard');

  await waitFor(async () => expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]));
});

it('lets a lapsed user edit the note of a private visit with 6 photos', async () => {
  const uploaded = { mediaId: 'a', url: 'a', thumbnailMediaId: 'b', thumbnailUrl: 'b' };
  const photos = Array.from({ length: 6 }, () => buildImage(uploaded));
  const { readVisit } = await openEditor('lapsed', { isPrivate: true, photos });

  await fillField('Note', 'Still mine');
  await pressButton('Save changes');

  await waitFor(async () =>
    expect(await readVisit()).toMatchObject({ note: 'Still mine', isPrivate: true, photos }),
  );
});

it('stops a lapsed user from moving a private visit to another spot', async () => {
  await openEditor('lapsed', { isPrivate: true });

  await pressButton(/Change$/);
  await searchAndChooseSpot('shikoku 1', /^Ryōzen-ji, Temple/);
  await pressButton('Save changes');

  expect(await screen.findByText(/^Saving a private visit here needs Premium/)).toBeOnTheScreen();
});
