import type { OpenedApp } from '../../browser/openApp';
import { getSpot } from '../../support/catalogSpots';
import { seedVisit } from '../../support/seedVisit';
import { createTestUser } from '../../support/testUsers';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

function openMap(app: OpenedApp): Promise<void> {
  return app.navigate('Tabs', { screen: 'Map' });
}

async function openPins(app: OpenedApp): Promise<void> {
  await openMap(app);
  await app.press(app.t('map.mode.pins'));
}

async function expandShikoku(app: OpenedApp): Promise<void> {
  await openMap(app);
  await app.press(app.t('common.region.shikoku'));
}

async function createSameGroundsUser() {
  const user = await createTestUser();
  await seedVisit(user, getSpot('kagawa-jinne-in'), { note: 'Two temples in one courtyard.' });
  await seedVisit(user, getSpot('kagawa-kannon-ji'));
  return user;
}

export const scenes: Scene[] = [
  { name: 'prefectures', user: 'premium', run: openMap },
  { name: 'prefectures-empty', user: 'empty', run: openMap },
  { name: 'region', user: 'premium', run: expandShikoku },
  {
    name: 'visited-prefecture',
    user: 'premium',
    async run(app) {
      await expandShikoku(app);
      await app.press(/^(Ehime|愛媛県) · \d+$/);
    },
  },
  {
    name: 'unvisited-prefecture',
    user: 'premium',
    async run(app) {
      await expandShikoku(app);
      await app.press(/^(Kagawa|香川県)$/);
    },
  },
  { name: 'pins', user: 'premium', run: openPins },
  { name: 'pins-empty', user: 'empty', run: openPins },
  {
    name: 'same-grounds',
    user: createSameGroundsUser,
    async run(app) {
      await openPins(app);
      await app.press(app.t('map.cluster', { count: 2 }));
    },
  },
  {
    name: 'selected-pin',
    user: createSameGroundsUser,
    async run(app) {
      await openPins(app);
      await app.press(app.t('map.cluster', { count: 2 }));
      await app.press(/^(Jinne-in|神恵院)$/);
    },
  },
  {
    name: 'selected-bookmark',
    user: 'premium',
    async run(app) {
      await openPins(app);
      await app.press(new RegExp(`${app.t('map.pin.bookmarked', { name: '' })}$`));
    },
  },
  {
    name: 'share',
    user: 'premium',
    async run(app) {
      await openMap(app);
      await app.press(app.t('map.share'));
    },
  },
  {
    name: 'offline',
    user: 'premium',
    async run(app) {
      await openMap(app);
      await app.waitFor(app.t('map.prefectureUnit'));
      await app.setOffline(true);
    },
  },
  {
    name: 'loading',
    user: 'free',
    showsLoading: true,
    run: (app) => reopenWithoutJournal(app, 'hang').then(() => openMap(app)),
  },
  { name: 'error', user: 'free', run: (app) => reopenWithoutJournal(app, 'fail').then(() => openMap(app)) },
];
