import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import type { OpenedApp } from '../../browser/openApp';
import { adminFirestore } from '../../support/admin';
import { createTestUser } from '../../support/testUsers';
import type { Scene } from '../Scene';

async function search(app: OpenedApp, query: string) {
  await app.navigate('Record');
  await app.fill(app.t('record.chooser.search'), query);
}

function openForm(app: OpenedApp, name = '善通寺 観智院') {
  return app.navigate('RequestSpot', { name, spotRequestId: randomUUID() });
}

async function openFormWithPin(app: OpenedApp) {
  await openForm(app);
  await app.press(app.t('spotRequests.pin.status.located'));
}

async function createApprovedRequester() {
  const user = await createTestUser();
  await setDoc(doc(adminFirestore, 'spotRequests', randomUUID()), {
    userId: user.uid,
    name: '木熊野神社',
    category: 'shrine',
    lat: 34.2357,
    lng: 133.7669,
    prefectureCode: 37,
    status: 'approved',
    createdAt: serverTimestamp(),
  });
  return user;
}

export const scenes: Scene[] = [
  { name: 'search-results', user: 'premium', run: (app) => search(app, '大日寺') },
  { name: 'search-empty', user: 'empty', run: (app) => search(app, '星ヶ森遥拝所') },
  {
    name: 'search-offline',
    user: 'empty',
    run: async (app) => {
      await app.failFirestore();
      await app.setOffline(true);
      await search(app, 'shikoku 12');
      await app.waitFor(app.t('spotSearch.deviceOnly'));
    },
  },
  {
    name: 'form-invalid',
    user: 'empty',
    run: async (app) => {
      await openForm(app, '');
      await app.press(app.t('spotRequests.form.send'));
    },
  },
  {
    name: 'form-filled',
    user: 'empty',
    run: async (app) => {
      await openFormWithPin(app);
      await app.scrollDown(600);
    },
  },
  {
    name: 'pin-picker',
    user: 'empty',
    run: async (app) => {
      await openFormWithPin(app);
      await app.press(app.t('spotRequests.pin.move'));
    },
  },
  { name: 'list', user: 'premium', run: (app) => app.navigate('SpotRequests') },
  { name: 'list-approved', user: createApprovedRequester, run: (app) => app.navigate('SpotRequests') },
  { name: 'list-empty', user: 'empty', run: (app) => app.navigate('SpotRequests') },
  {
    name: 'list-loading',
    user: 'empty',
    showsLoading: true,
    run: async (app) => {
      await app.hangFirestore();
      await app.navigate('SpotRequests');
    },
  },
  {
    name: 'list-error',
    user: 'empty',
    run: async (app) => {
      await app.failFirestore();
      await app.navigate('SpotRequests');
      await app.waitFor(app.t('common.retry'));
    },
  },
  {
    name: 'list-offline',
    user: 'empty',
    run: async (app) => {
      await app.setOffline(true);
      await openFormWithPin(app);
      await app.press(app.t('spotRequests.form.send'));
      await app.page.getByLabel(app.t('spotRequests.form.send')).waitFor({ state: 'detached' });
      await app.navigate('SpotRequests');
    },
  },
];
