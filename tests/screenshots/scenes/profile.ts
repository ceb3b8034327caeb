import type { OpenedApp } from '../../browser/openApp';
import { seedBlock } from '../../support/seedCommunity';
import { createTestUser } from '../../support/testUsers';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

const OTHER_USER = { userId: 'demo-kenji' };

const openOwnProfile = (app: OpenedApp) => app.navigate('Tabs', { screen: 'Profile' });

async function scrollOwnProfile(app: OpenedApp) {
  await openOwnProfile(app);
  await app.waitFor(app.t('profile.link.album'));
  await app.scrollDown(640);
}

const openFollowers = (app: OpenedApp) =>
  app.navigate('FollowList', { userId: 'demo-haruka', relation: 'followers' });

async function createBlockingUser() {
  const user = await createTestUser();
  await Promise.all(['demo-goro', 'demo-liam', 'demo-yuki'].map((uid) => seedBlock(user, { uid })));
  return user;
}

export const scenes: Scene[] = [
  { name: 'own', user: 'premium', run: openOwnProfile },
  { name: 'own-visits', user: 'premium', run: scrollOwnProfile },
  { name: 'own-new', user: 'empty', run: openOwnProfile },
  { name: 'own-no-visits', user: 'empty', run: scrollOwnProfile },
  {
    name: 'own-offline',
    user: 'free',
    async run(app) {
      await app.setOffline(true);
      await openOwnProfile(app);
    },
  },
  {
    name: 'own-loading',
    user: 'free',
    showsLoading: true,
    run: (app) => reopenWithoutJournal(app, 'hang').then(() => scrollOwnProfile(app)),
  },
  {
    name: 'own-error',
    user: 'free',
    run: (app) => reopenWithoutJournal(app, 'fail').then(() => scrollOwnProfile(app)),
  },
  { name: 'user', user: 'empty', run: (app) => app.navigate('UserProfile', OTHER_USER) },
  {
    name: 'user-badges',
    user: 'empty',
    async run(app) {
      await app.navigate('UserProfile', OTHER_USER);
      await app.press(/^(See all \d|すべて見る（)/);
    },
  },
  { name: 'user-empty', user: 'premium', run: (app) => app.navigate('UserProfile', { userId: 'demo-yuki' }) },
  {
    name: 'user-loading',
    user: 'premium',
    showsLoading: true,
    async run(app) {
      await app.hangFirestore();
      await app.navigate('UserProfile', OTHER_USER);
    },
  },
  {
    name: 'user-error',
    user: 'premium',
    async run(app) {
      await app.failFirestore();
      await app.navigate('UserProfile', OTHER_USER);
    },
  },
  {
    name: 'user-offline',
    user: 'empty',
    async run(app) {
      await app.navigate('UserProfile', OTHER_USER);
      await app.waitUntilLoaded();
      await app.setOffline(true);
    },
  },
  { name: 'user-unknown', user: 'premium', run: (app) => app.navigate('UserProfile', { userId: 'unknown' }) },
  {
    name: 'user-blocked',
    user: createBlockingUser,
    run: (app) => app.navigate('UserProfile', { userId: 'demo-liam' }),
  },
  {
    name: 'report',
    user: 'premium',
    async run(app) {
      await app.navigate('UserProfile', OTHER_USER);
      await app.press(app.t('community.safetyMenu'));
      await app.press(app.t('community.report.user'));
      await app.press(app.t('community.report.reason.spam'));
    },
  },
  {
    name: 'block-dialog',
    user: 'premium',
    async run(app) {
      await app.navigate('UserProfile', OTHER_USER);
      await app.press(app.t('community.safetyMenu'));
      await app.press(app.t('community.block.action'));
    },
  },
  { name: 'followers', user: 'premium', run: openFollowers },
  {
    name: 'followers-loading',
    user: 'premium',
    showsLoading: true,
    run: (app) => app.hangFirestore().then(() => openFollowers(app)),
  },
  {
    name: 'followers-error',
    user: 'premium',
    run: (app) => app.failFirestore().then(() => openFollowers(app)),
  },
  {
    name: 'followers-offline',
    user: 'premium',
    async run(app) {
      await openFollowers(app);
      await app.waitUntilLoaded();
      await app.setOffline(true);
    },
  },
  {
    name: 'followers-empty',
    user: 'empty',
    run: (app) => app.navigate('FollowList', { userId: 'demo-sora', relation: 'followers' }),
  },
  { name: 'blocked', user: createBlockingUser, run: (app) => app.navigate('BlockedUsers') },
  {
    name: 'blocked-loading',
    user: 'empty',
    showsLoading: true,
    run: (app) => app.hangFirestore().then(() => app.navigate('BlockedUsers')),
  },
  {
    name: 'blocked-error',
    user: 'empty',
    run: (app) => app.failFirestore().then(() => app.navigate('BlockedUsers')),
  },
  {
    name: 'blocked-offline',
    user: createBlockingUser,
    async run(app) {
      await app.navigate('BlockedUsers');
      await app.waitUntilLoaded();
      await app.setOffline(true);
    },
  },
  { name: 'blocked-empty', user: 'empty', run: (app) => app.navigate('BlockedUsers') },
];
