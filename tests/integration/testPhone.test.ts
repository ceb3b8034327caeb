import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';

import { runWithTimeout, TimeoutError } from '../../src/services/runWithTimeout';
import { readDocument } from '../support/admin';
import { createTestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

// The offline tests of the app prove nothing unless these faults are real.

async function createSignedInPhone() {
  const user = await createTestUser();
  const phone = await createTestPhone({ user });
  return { user, phone, profileReference: doc(phone.services.firestore, 'users', user.uid) };
}

it('cannot reach Firestore while offline', async () => {
  const { phone, profileReference } = await createSignedInPhone();

  phone.setNetwork('offline');

  await expect(getDocFromServer(profileReference)).rejects.toMatchObject({ code: 'unavailable' });
});

it('leaves a read pending while the network hangs', async () => {
  const { phone, profileReference } = await createSignedInPhone();

  phone.setNetwork('hanging');

  await expect(runWithTimeout(getDocFromServer(profileReference), 1000)).rejects.toThrow(TimeoutError);
});

it('commits a write whose response is dropped', async () => {
  const { user, phone, profileReference } = await createSignedInPhone();
  void phone.network.dropResponseTo('Renamed');

  const write = updateDoc(profileReference, { displayName: 'Renamed' });

  await waitUntil(async () =>
    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ displayName: 'Renamed' }),
  );
  await expect(runWithTimeout(write, 500)).rejects.toThrow(TimeoutError);
});

it('keeps the session across an offline restart', async () => {
  const { user, phone } = await createSignedInPhone();

  phone.setNetwork('offline');
  await phone.restart();

  expect(phone.services.auth.currentUser?.uid).toBe(user.uid);
});
