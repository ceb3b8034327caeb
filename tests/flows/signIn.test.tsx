import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../support/admin';
import { fillField, pressButton } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { createTestUser } from '../support/testUsers';

async function submitSignIn(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function signUp(email: string) {
  await pressButton('New here? Create an account');
  await fillField('E-mail', email);
  await fillField('Password', 'long enough');
  await pressButton('Create account');
}

function findHome() {
  return screen.findByRole('tab', { name: 'Timeline' });
}

it('signs up, sets up a profile with an avatar and opens Home', async () => {
  const phone = await launchApp();
  await signUp(`${randomUUID()}@example.com`);

  await fillField('Display name', ' 葵 ');
  phone.imageLibrary.queueImages(1);
  await pressButton('Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  await pressButton('Get started');

  await findHome();
  expect(await readDocument(`users/${phone.services.auth.currentUser!.uid}`)).toMatchObject({
    displayName: '葵',
    avatarUrl: expect.stringContaining('http'),
  });
});

it('known fault 14: refuses a 31-character name without truncating it', async () => {
  await launchApp();
  await pressButton('Continue with Google');

  await fillField('Display name', 'あ'.repeat(31));
  await pressButton('Get started');

  expect(await screen.findByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('あ'.repeat(31));
});

it('accepts an e-mail address typed with a full-width ＠ and a trailing space', async () => {
  const user = await createTestUser();
  await launchApp();

  await submitSignIn(`${user.email.replace('@', '＠')} `, user.password);

  expect(await findHome()).toBeOnTheScreen();
});

it('explains a wrong password', async () => {
  const user = await createTestUser();
  await launchApp();

  await submitSignIn(user.email, 'not the password');

  expect(await screen.findByText(/e-mail and password don’t match/)).toBeOnTheScreen();
});

it('explains that an e-mail address already has an account', async () => {
  const user = await createTestUser();
  await launchApp();

  await signUp(user.email);

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('signs in with Retry once the connection is back', async () => {
  const user = await createTestUser();
  const phone = await launchApp();
  phone.setNetwork('offline');
  await submitSignIn(user.email, user.password);
  await screen.findByText(/Couldn’t connect/);

  phone.setNetwork('online');
  await pressButton('Retry');

  expect(await findHome()).toBeOnTheScreen();
});

it('known fault 18: shows no error and no spinner after a cancelled social sign-in', async () => {
  const phone = await launchApp({ fakes: { socialSignInOutcome: 'cancel' } });
  const requestCredential = jest.spyOn(phone.socialSignIn, 'requestCredential');

  await pressButton('Continue with Apple');
  await waitFor(() => expect(requestCredential).toHaveReturned());

  expect(await screen.findByRole('button', { name: 'Continue with Apple', busy: false })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('sends a password reset link to the address typed on Sign-in', async () => {
  const user = await createTestUser();
  await launchApp();
  await fillField('E-mail', user.email);

  await pressButton('Forgot your password?');
  await pressButton('Send link');

  expect(await screen.findByText(new RegExp(`If ${user.email} has an account`))).toBeOnTheScreen();
});

it('known fault 21: links to the terms from sign-up', async () => {
  await launchApp();
  await pressButton('New here? Create an account');

  await pressButton('Terms of use');

  expect(await screen.findByText(/Objectionable content/)).toBeOnTheScreen();
});

it.each(['offline', 'hanging'] as const)(
  'known fault 12: opens the journal after a cold start with the network %s',
  async (mode) => {
    const phone = await launchApp({ user: await createTestUser() });
    await findHome();

    phone.setNetwork(mode);
    await relaunchApp(phone);

    expect(await findHome()).toBeOnTheScreen();
  },
);
