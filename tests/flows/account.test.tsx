import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteAccount } from '../../src/services/auth/accountDeletion';
import { storeVisitImage } from '../../src/services/images/storeVisitImage';
import { readDocument } from '../support/admin';
import { backgroundAndForegroundApp } from '../support/appState';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { fillField, pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { addFirstImages, openZentsujiForm } from '../support/recordVisit';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../support/testPhone';
import { createTestUser, type Plan } from '../support/testUsers';

async function openFromProfile(
  linkName: string | RegExp,
  { plan, ...options }: TestPhoneOptions & { plan?: Plan } = {},
) {
  const user = await createTestUser({ plan });
  const phone = await launchApp({ user, ...options });
  await pressTab('Profile');
  await pressButton(linkName);
  return { user, phone };
}

function getStoredKeysOf(phone: TestPhone, uid: string) {
  return [...phone.keyValueStore.values]
    .filter(([key, value]) => key.includes(uid) || value.includes(uid))
    .map(([key]) => key);
}

describe('Premium', () => {
  async function subscribe() {
    await screen.findByText('¥2,400 a year');
    await pressButton('Subscribe');
  }

  it('makes the user a member after a purchase', async () => {
    await openFromProfile(/^Premium/);

    await subscribe();

    expect(await screen.findByText('You’re a Premium member')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /You haven’t been charged/],
    ['failure', /The store couldn’t complete this/],
  ] as const)('explains the store outcome %s', async (billingOutcome, message) => {
    await openFromProfile(/^Premium/, { fakes: { billingOutcome } });

    await subscribe();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says that it is not on sale when the build has no billing', async () => {
    await openFromProfile(/^Premium/, { services: { billing: null } });

    expect(await screen.findByText(/isn’t on sale yet/)).toBeOnTheScreen();
  });

  it('returns from the photo limit to the same draft, with room for 20 photos', async () => {
    const phone = await launchApp({ user: await createTestUser() });
    await openZentsujiForm();
    await addFirstImages(phone, 'Photos', 4);
    await pressButton('Photos: add from library');
    await pressDialogButton('See Premium');

    await subscribe();
    await pressButton('Done');

    expect(await screen.findByText('4/20')).toBeOnTheScreen();
  });

  it('completes a purchase that was paid offline as soon as the connection returns', async () => {
    const { phone } = await openFromProfile(/^Premium/);
    phone.setNetwork('offline');
    await subscribe();
    await screen.findByText(/We couldn’t confirm your purchase yet/);

    phone.setNetwork('online');

    expect(await screen.findByText('You’re a Premium member')).toBeOnTheScreen();
  });

  it('picks up a renewal in the foreground when the store had none at launch', async () => {
    const { phone } = await openFromProfile(/^Premium/, { plan: 'lapsed' });
    await phone.billing.purchase();

    await backgroundAndForegroundApp();

    expect(await screen.findByText('You’re a Premium member')).toBeOnTheScreen();
  });

  it('picks up a renewal from the store when the paid period has ended', async () => {
    const user = await createTestUser({ plan: 'lapsed' });
    const phone = await createTestPhone({ user });
    await phone.billing.purchase();

    await launchApp({ phone });

    await waitFor(async () =>
      expect((await readDocument(`users/${user.uid}`))?.premiumUntil.toMillis()).toBeGreaterThan(Date.now()),
    );
  });
});

describe('Settings', () => {
  it('keeps the chosen language after a restart', async () => {
    const { phone } = await openFromProfile('Settings');
    await pressButton(/^Language/);
    fireEvent.press(await screen.findByRole('radio', { name: '日本語' }));

    await relaunchApp(phone);

    expect(await screen.findByRole('tab', { name: 'タイムライン' })).toBeOnTheScreen();
  });

  it('saves a new display name', async () => {
    const { user } = await openFromProfile('Settings');
    await pressButton(/Edit$/);

    await fillField('Display name', 'Ren');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Settings' });
    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ displayName: 'Ren' });
  });

  it('asks before discarding a typed name', async () => {
    await openFromProfile('Settings');
    await pressButton(/Edit$/);
    await fillField('Display name', 'Ren');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('signing out with a pending visit', () => {
  async function requestSignOutWithPendingVisit() {
    const user = await createTestUser();
    const phone = await launchApp({ user });
    await openDeepLink(`meguricho://spots/${getSpot('kagawa-zentsu-ji').id}`);
    phone.setNetwork('offline');
    await pressButton('Record a visit');
    await pressButton('Save visit');
    await screen.findByRole('button', { name: 'Record another' });
    await relaunchApp(phone);
    await pressTab('Profile');
    await pressButton('Settings');
    await pressButton('Sign out');
    return phone;
  }

  it('known fault 23: warns about the visit', async () => {
    await requestSignOutWithPendingVisit();

    expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('known fault 23: shows the next account none of it', async () => {
    const phone = await requestSignOutWithPendingVisit();
    await pressDialogButton('Sign out');
    const nextUser = await createTestUser();

    await fillField('E-mail', nextUser.email);
    await fillField('Password', nextUser.password);
    phone.setNetwork('online');
    await pressButton('Sign in');
    await pressTab('Profile');

    expect(await screen.findByLabelText('Visits 0')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressDialogButton('Delete for good');
  }

  it('known fault 21: writes the request and signs out', async () => {
    const { user } = await openFromProfile('Delete account');

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await readDocument(`deletionRequests/${user.uid}`)).toMatchObject({ userId: user.uid });
  });

  it('clears the phone', async () => {
    const { user, phone } = await openFromProfile('Delete account');

    await confirmDeletion();

    await screen.findByText('Your account is being deleted.');
    expect(getStoredKeysOf(phone, user.uid)).toEqual([]);
  });

  it('removes the photos from the phone, with the copies that the picker left in the cache', async () => {
    const { user, phone } = await openFromProfile('Delete account');
    for (const { uri } of phone.imageLibrary.queueImages(1)) await storeVisitImage(phone, user.uid, uri);

    await confirmDeletion();

    await screen.findByText('Your account is being deleted.');
    expect([...phone.fileStore.files.keys()]).toEqual([]);
  });

  it('says that it needs a connection when there is none', async () => {
    const { phone } = await openFromProfile('Delete account');

    phone.setNetwork('offline');

    expect(await screen.findByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
  });

  it('clears a phone that was offline until the deletion had ended its session', async () => {
    const { user, phone } = await openFromProfile('Settings');
    phone.setNetwork('offline');
    await deleteAccount((await createTestPhone({ user })).services, user.uid);
    await waitFor(async () =>
      expect(await readDocument(`deletionRequests/${user.uid}`)).toMatchObject({ status: 'done' }),
    );

    phone.setNetwork('online');
    await relaunchApp(phone);

    await screen.findByText('Your account is being deleted.');
    expect(getStoredKeysOf(phone, user.uid)).toEqual([]);
  });

  it('signs out and clears another phone of the same account', async () => {
    const { user, phone } = await openFromProfile('Settings');
    const otherPhone = await createTestPhone({ user });

    await deleteAccount(otherPhone.services, user.uid);

    await screen.findByText('Your account is being deleted.');
    expect(getStoredKeysOf(phone, user.uid)).toEqual([]);
  });
});
