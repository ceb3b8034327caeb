import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, updateDoc } from 'firebase/firestore';

import { POSITIONS } from '../../dev/fakes/fakeSettings';
import { adminFirestore, readDocument, readUserDocuments } from '../support/admin';
import { fillField, pressButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { createTestUser } from '../support/testUsers';

const SEARCH_LABEL = 'Search for a place';

/** The emulators are shared, so each test requests a name that no other has. */
function createSpotName(): string {
  return `${randomUUID().slice(0, 8)}堂`;
}

async function openRequestForm(name: string) {
  await pressButton('Record a visit');
  await fillField(SEARCH_LABEL, name);
  await pressButton(/Request this place/);
}

async function pressMyLocation() {
  await screen.findByText('If you are there now');
  await pressButton(/Use my location/);
}

async function waitForRequest(uid: string) {
  return waitFor(async () => {
    const [request] = await readUserDocuments('spotRequests', uid);
    if (!request) throw new Error(`spotRequests has no document of user ${uid}`);
    return request;
  });
}

it('saves the waiting draft once the operator approves the request', async () => {
  const [user, name] = [await createTestUser(), createSpotName()];
  const phone = await launchApp({ user, fakes: { position: POSITIONS.tokachi } });
  await openRequestForm(name);
  await pressMyLocation();
  await pressButton('Send request');
  await screen.findByText('Waiting for approval');
  await fillField('Note', 'A small hall by the road');
  const request = await waitForRequest(user.uid);
  // Far from every position of the other tests, whose Nearby lists would otherwise show it.
  await updateDoc(doc(adminFirestore, 'spotRequests', request.id), {
    status: 'approved',
    lat: 45.3,
    lng: 141.9,
  });
  await waitFor(async () => expect(await readDocument(`spots/${request.id}`)).toBeDefined());

  await relaunchApp(phone);
  await pressTab('Profile');
  await pressButton(/Place requests/);
  await pressButton('Record your visit');
  await pressButton('Save visit');

  await waitFor(async () =>
    expect(await readUserDocuments('visits', user.uid)).toMatchObject([
      { spotId: request.id, note: 'A small hall by the road', category: 'temple', prefectureCode: 1 },
    ]),
  );
});

it('sends a request that was made without signal, after a restart', async () => {
  const [user, name] = [await createTestUser(), createSpotName()];
  const phone = await launchApp({ user });
  await openRequestForm(name);
  await pressMyLocation();
  phone.setNetwork('offline');
  await pressButton('Send request');
  await screen.findByText('Request waiting for signal');

  await relaunchApp(phone);
  phone.setNetwork('online');

  expect(await waitForRequest(user.uid)).toMatchObject({ name, prefectureCode: 37, status: 'pending' });
});

it('starts a waiting draft for a request that was made from Nearby', async () => {
  await launchApp({ user: await createTestUser() });
  await pressTab('Map');
  await pressButton('Nearby');
  await fillField('Search by name', createSpotName());
  await pressButton(/Request this place/);
  await pressMyLocation();

  await pressButton('Send request');

  expect(await screen.findByRole('button', { name: 'Keep as a draft' })).toBeOnTheScreen();
});

it('asks for a pin, and suggests the prefecture from the one placed on the map', async () => {
  await launchApp({ user: await createTestUser(), fakes: { locationPermission: 'denied' } });
  await openRequestForm(createSpotName());
  await pressButton('Send request');
  await screen.findByText('Mark where the place is.');

  await pressButton('Choose on the map');
  fireEvent(await screen.findByTestId('map'), 'press', POSITIONS.tokachi);
  await pressButton('Use this location');

  expect(await screen.findByText('Hokkaido')).toBeOnTheScreen();
});

it('sets the pin with the same tap that allows location access', async () => {
  const phone = await launchApp({ user: await createTestUser() });
  await pressButton('Record a visit');
  await screen.findByRole('button', { name: /^Zentsū-ji/ });
  await fillField(SEARCH_LABEL, createSpotName());
  phone.setFakes({ locationPermission: 'undetermined' });
  await pressButton(/Request this place/);
  await screen.findByText('Tap to allow location access');

  await pressButton(/Use my location/);

  expect(await screen.findByText('Move the pin')).toBeOnTheScreen();
});

it('returns to the draft with an existing spot that lies at the pin', async () => {
  await launchApp({ user: await createTestUser() });
  await openRequestForm(createSpotName());
  await pressMyLocation();
  await screen.findByText('Is it one of these?');

  await pressButton(/^Zentsū-ji/);

  expect(await screen.findByRole('button', { name: 'Save visit' })).toBeOnTheScreen();
});
