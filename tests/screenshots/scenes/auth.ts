import type { OpenedApp } from '../../browser/openApp';
import { createEmulatorAccount } from '../../support/createEmulatorAccount';
import type { Scene } from '../Scene';

async function submitSignIn(app: OpenedApp, { email, password }: { email: string; password: string }) {
  await app.fill(app.t('auth.email'), email);
  await app.page.getByLabel(app.t('auth.password'), { exact: true }).fill(password);
  await app.press(app.t('auth.signIn'));
}

async function openProfileSetup(app: OpenedApp) {
  await submitSignIn(app, await createEmulatorAccount());
  await app.waitFor(app.t('auth.profile.start'));
}

export const scenes: Scene[] = [
  { name: 'sign-in' },
  { name: 'sign-in-offline', run: (app) => app.setOffline(true) },
  {
    name: 'sign-in-refused',
    async run(app) {
      await submitSignIn(app, { email: 'nobody@example.com', password: 'wrong password' });
      await app.waitFor(app.t('auth.failure.wrongCredentials'));
    },
  },
  { name: 'sign-up', run: (app) => app.press(app.t('auth.goToSignUp')) },
  {
    name: 'sign-up-invalid',
    async run(app) {
      await app.press(app.t('auth.goToSignUp'));
      await app.press(app.t('auth.signUp'));
    },
  },
  { name: 'reset-password', run: (app) => app.press(app.t('auth.forgotPassword')) },
  {
    name: 'reset-password-sent',
    async run(app) {
      await app.fill(app.t('auth.email'), 'nobody@example.com');
      await app.press(app.t('auth.forgotPassword'));
      await app.press(app.t('auth.reset.send'));
      await app.waitFor(app.t('auth.reset.backToSignIn'));
    },
  },
  { name: 'profile-setup', run: openProfileSetup },
  {
    name: 'profile-setup-filled',
    async run(app) {
      await openProfileSetup(app);
      await app.fill(app.t('auth.profile.name'), 'Aoi');
      await app.pickFiles(app.t('auth.profile.addPhoto'), 1);
      await app.waitFor(app.t('auth.profile.changePhoto'));
    },
  },
  {
    name: 'launch-error',
    async run(app) {
      await app.failFirestore();
      await submitSignIn(app, await createEmulatorAccount());
      await app.waitFor(app.t('common.retry'));
    },
  },
];
