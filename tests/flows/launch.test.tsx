import { act, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { getDeepLink } from '../../src/navigation/linking';
import { getSpot } from '../support/catalogSpots';
import { fillField, pressButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type TestUser } from '../support/testUsers';

const ZENTSUJI = getSpot('kagawa-zentsu-ji');

let mockLinkingUrl: string | null = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
}));

async function signIn({ email, password }: TestUser) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('a link that launched the app', () => {
  beforeEach(() => {
    mockLinkingUrl = getDeepLink('spots', ZENTSUJI.id);
  });

  it('opens after sign-in', async () => {
    await launchApp();

    await signIn(await createTestUser());

    expect(await screen.findByRole('button', { name: 'Want to go' })).toBeOnTheScreen();
  });

  it('has Home behind it', async () => {
    await launchApp({ user: await createTestUser() });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  it('known fault 23: does not open again for the next account', async () => {
    const phone = await launchApp({ user: await createTestUser() });
    await screen.findByRole('button', { name: 'Want to go' });
    await act(() => signOut(phone.services.auth));

    await signIn(await createTestUser());

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });
});

it('downloads the journal again when every value that the app stored is corrupt', async () => {
  const user = await createTestUser();
  await seedVisit(user, ZENTSUJI);
  const phone = await launchApp({ user });
  await pressTab('Profile');
  await screen.findByLabelText('Visits 1');
  const { values } = phone.keyValueStore;
  for (const key of values.keys()) if (key.startsWith('v1/')) values.set(key, '{"trunc');

  await relaunchApp(phone);
  await pressTab('Profile');

  expect(await screen.findByText('Zentsū-ji')).toBeOnTheScreen();
});
