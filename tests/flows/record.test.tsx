import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { POSITIONS } from '../../dev/fakes/fakeSettings';
import { readDrafts } from '../../src/services/drafts/storedDrafts';
import { getImageDirectory } from '../../src/services/files/filePaths';
import { createJpegBytes } from '../support/fakeImageLibrary';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { launchNewUser, launchWithForm, waitForOnlyVisit } from '../support/recordSetup';
import { addFirstImages, pickDate, saveVisit, searchAndChooseSpot } from '../support/recordVisit';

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
    expect(screen.getByText('First visit')).toBeOnTheScreen();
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
