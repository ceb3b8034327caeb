import type { OpenedApp } from '../../browser/openApp';
import { createTestUser } from '../../support/testUsers';
import type { Scene } from '../Scene';

const openPremium = (app: OpenedApp) => app.navigate('Premium');

async function pressInSettings(app: OpenedApp, name: string) {
  await app.navigate('Settings');
  await app.press(name);
}

async function subscribe(app: OpenedApp) {
  await openPremium(app);
  await app.press(app.t('premium.subscribe'));
}

export const scenes: Scene[] = [
  { name: 'settings', user: 'premium', run: (app) => app.navigate('Settings') },
  {
    name: 'settings-theme',
    user: 'premium',
    run: (app) => pressInSettings(app, app.t('settings.theme.title')),
  },
  { name: 'sign-out', user: 'premium', run: (app) => pressInSettings(app, app.t('auth.signOut')) },
  { name: 'edit-profile', user: 'premium', run: (app) => app.navigate('EditProfile') },
  ...(['terms', 'guidelines', 'privacy', 'credits'] as const).map((document): Scene => ({
    name: document,
    user: 'empty',
    run: (app) => app.navigate('Legal', { document }),
  })),
  { name: 'premium', user: 'free', run: openPremium },
  { name: 'premium-member', user: 'premium', run: openPremium },
  { name: 'premium-lapsed', user: () => createTestUser({ plan: 'lapsed' }), run: openPremium },
  { name: 'premium-purchased', user: createTestUser, run: subscribe },
  { name: 'premium-cancelled', user: 'free', fakes: { billingOutcome: 'cancel' }, run: subscribe },
  { name: 'premium-failed', user: 'free', fakes: { billingOutcome: 'failure' }, run: subscribe },
  { name: 'premium-error', user: 'free', fakes: { billingOutcome: 'unreachable' }, run: openPremium },
  { name: 'premium-offline', user: 'free', run: (app) => app.setOffline(true).then(() => openPremium(app)) },
  { name: 'delete', user: 'premium', run: (app) => app.navigate('DeleteAccount') },
  {
    name: 'delete-offline',
    user: 'premium',
    run: (app) => app.setOffline(true).then(() => app.navigate('DeleteAccount')),
  },
  {
    name: 'delete-confirm',
    user: 'premium',
    async run(app) {
      await app.navigate('DeleteAccount');
      await app.press(app.t('account.title'));
    },
  },
];
