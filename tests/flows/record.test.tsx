import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { doc, updateDoc } from 'firebase/firestore';

import { POSITIONS } from '../../dev/fakes/fakeSettings';
import { getDeepLink } from '../../src/navigation/linking';
import { readDrafts } from '../../src/services/drafts/storedDrafts';
import { getImageDirectory } from '../../src/services/files/filePaths';
import { getUserKey } from '../../src/services/storage/storedValues';
import { adminFirestore, readDocument, readUserDocuments } from '../support/admin';
import { buildImage } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { createJpegBytes } from '../support/fakeImageLibrary';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import {
  addFirstImages,
  openZentsujiForm,
  pickDate,
  saveVisit,
  searchAndChooseSpot,
  SPOT_SEARCH_LABEL,
} from '../support/recordVisit';
import { seedVisit } from '../support/seedVisit';
import type { TestPhoneOptions } from '../support/testPhone';
import { createTestUser, type Plan, type TestUser } from '../support/testUsers';

const mockCamera = { permission: { granted: true, status: 'granted' }, pictureUri: '' };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    useCameraPermissions: () => [mockCamera.permission, jest.fn(), jest.fn()],
    CameraView({ ref, onCameraReady }: { ref: unknown; onCameraReady: () => void }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: mockCamera.pictureUri }) }));
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

afterEach(() => {
  jest.mocked(openSettings).mockClear();
  jest.mocked(impactAsync).mockClear();
});

async function launchNewUser(fakes?: TestPhoneOptions['fakes']) {
  const user = await createTestUser();
  return { user, phone: await launchApp({ user, fakes }) };
}

async function launchWithForm() {
  const launched = await launchNewUser();
  await openZentsujiForm();
  return launched;
}

function waitForOnlyVisit({ uid }: TestUser) {
  return waitFor(async () => {
    const visits = await readUserDocuments('visits', uid);
    expect(visits).toHaveLength(1);
    return visits[0]!;
  });
}

describe('choosing the spot', () => {
  it('offers search and no nearby spots when location is denied', async () => {
    await launchNewUser({ locationPermission: 'denied' });

    await pressButton('Record a visit');

    expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /, Temple, / })).toBeNull();
  });

  it('starts from a photo with its date and the spots near its position', async () => {
    const { phone } = await launchNewUser({ locationPermission: 'denied' });
    await pressButton('Record a visit');

    phone.imageLibrary.queueImages(1, { captureDate: '2019-04-06', capturePosition: POSITIONS.ryozenji });
    await pressButton(/From a photo/);
    await pressButton(/^Ryōzen-ji, Temple/);

    expect(await screen.findByLabelText('Date: 6 April 2019')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('says "Castle stamp" at a castle', async () => {
    await launchNewUser();
    await pressButton('Record a visit');

    await searchAndChooseSpot('姫路城', /^Himeji Castle, Castle/);

    expect(screen.getByRole('heading', { name: 'Castle stamp' })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('saves the date, the note and a goshuin with its type', async () => {
    const { user, phone } = await launchWithForm();

    pickDate('2024-05-03');
    await fillField('Note', '真っ暗だった');
    await addFirstImages(phone, 'Goshuin', 1);
    await pressButton('Pre-printed');
    await saveVisit();

    expect(await waitForOnlyVisit(user)).toMatchObject({
      visitDate: '2024-05-03',
      note: '真っ暗だった',
      goshuin: [{ type: 'preprinted' }],
    });
  });

  it('saves the photos in the order that the user gave them', async () => {
    const { user, phone } = await launchWithForm();
    await addFirstImages(phone, 'Photos', 3);
    const [first, second, third] = (await readDrafts(phone.keyValueStore, user.uid))[0]!.values.photos;

    await pressButton('Photo 3');
    await pressButton('Use as cover');
    await saveVisit();

    expect((await waitForOnlyVisit(user)).photos).toMatchObject([third, first, second]);
  });

  it('deletes the files of a removed photo', async () => {
    const { user, phone } = await launchWithForm();
    await addFirstImages(phone, 'Photos', 1);

    await pressButton('Photo 1');
    await pressButton('Remove');

    await waitFor(async () =>
      expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]),
    );
  });

  it('offers the capture date of a photo without applying it', async () => {
    const { phone } = await launchWithForm();
    await addFirstImages(phone, 'Photos', 1, { captureDate: '2019-04-06' });
    expect(screen.getByLabelText(/^Date: Today/)).toBeOnTheScreen();

    await pressButton('Use this date');

    expect(await screen.findByLabelText('Date: 6 April 2019')).toBeOnTheScreen();
  });

  it('adds a picture from the camera', async () => {
    const { phone } = await launchWithForm();
    mockCamera.permission = { granted: true, status: 'granted' };
    mockCamera.pictureUri = phone.fileStore.addCacheFile('camera.jpg', createJpegBytes());

    await pressButton('Goshuin: add from camera');
    await pressButton('Take the picture');
    await pressButton('Use picture');

    expect(await screen.findByLabelText('Goshuin 1')).toBeOnTheScreen();
  });

  it('links to Settings when the camera is denied', async () => {
    await launchWithForm();
    mockCamera.permission = { granted: false, status: 'denied' };

    await pressButton('Photos: add from camera');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('links to Settings when the library is denied', async () => {
    const { phone } = await launchWithForm();

    phone.imageLibrary.queueResult({ status: 'denied' });
    await pressButton('Photos: add from library');
    await pressDialogButton('Open Settings');

    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  });

  it('known fault 4: an unreadable file gives a message and the draft stays', async () => {
    const { phone } = await launchWithForm();
    await fillField('Note', 'Kept');

    phone.imageLibrary.queueImages(1, { uri: 'file:///cache/missing.heic' });
    await pressButton('Photos: add from library');

    expect(await screen.findByText(/^Couldn’t add a picture/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Kept');
  });

  it('known fault 14: a note that is too long is refused and not truncated', async () => {
    await launchWithForm();
    const note = `${'あ'.repeat(2000)}きよm`;

    await fillField('Note', note);
    await pressButton('Save visit');

    expect(await screen.findByText('Check the note before saving.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  });
});

describe('saving', () => {
  it('known fault 6: a double tap makes one visit', async () => {
    const { user } = await launchWithForm();
    const saveButton = screen.getByRole('button', { name: 'Save visit' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findByText(/^Your 1st place/)).toBeOnTheScreen();
    await waitForOnlyVisit(user);
  });

  it('shows the new prefecture and badges, and stamps the seal with a haptic', async () => {
    await launchWithForm();

    await saveVisit();

    expect(screen.getByText('1/47 coloured in')).toBeOnTheScreen();
    expect(screen.getByText('First place')).toBeOnTheScreen();
    await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
  });

  it('warns about a second visit on the same day after "Record another"', async () => {
    await launchWithForm();
    await saveVisit();

    await pressButton('Record another');
    await pressButton(/^Zentsū-ji, Temple/);

    expect(await screen.findByText(/already recorded a visit here on this day/)).toBeOnTheScreen();
  });

  it('keeps the form and says so when storage is full', async () => {
    const { phone } = await launchWithForm();
    await fillField('Note', 'Kept');
    phone.keyValueStore.faults.failsWrites = true;

    await pressButton('Save visit');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Kept');
  });
});

describe('drafts', () => {
  it('restores the note and photos after the app is killed', async () => {
    const { phone } = await launchWithForm();
    await addFirstImages(phone, 'Photos', 1);
    await fillField('Note', 'Half written');

    await relaunchApp(phone);
    await pressButton('Record a visit');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half written');
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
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
});

describe('editing', () => {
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

    await waitFor(async () =>
      expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]),
    );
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

    await waitFor(async () =>
      expect(await phone.fileStore.listFiles(getImageDirectory(user.uid))).toEqual([]),
    );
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
});
