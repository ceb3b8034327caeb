import { randomUUID } from 'node:crypto';

import { openTestApp } from './openTestApp';

it('signs up, records a visit offline with photos and a goshuin, sees the progress, and syncs', async () => {
  const app = await openTestApp();
  await app.press('New here? Create an account');
  await app.fill('E-mail', `${randomUUID()}@example.com`);
  await app.page.getByLabel('Password', { exact: true }).last().fill('a long password');
  await app.press('Create account');
  await app.fill('Display name', 'Aoi');
  await app.press('Get started');

  await app.press('Record a visit');
  await app.press(/^Zentsū-ji, Temple/);
  await app.pickFiles('Goshuin: add from library', 1);
  await app.pickFiles('Photos: add from library', 2);
  await app.waitFor('Photo 2');
  await app.setOffline(true);
  await app.press('Save visit');

  await app.waitFor('1/47 coloured in');
  await app.waitFor('1/88');
  await app.press('Done');
  await app.press('Map');
  await app.waitFor('Map of Japan. 1 of 47 prefectures visited. Kagawa');
  await app.press('Pins');
  await app.waitFor('Zentsū-ji, visited');
  await app.press('Profile');
  await app.waitFor('Beginner · Level 1');
  await app.waitFor('Pending');

  await app.setOffline(false);
  await app.navigate('SyncStatus');
  await app.find('Everything is synced').waitFor({ timeout: 60_000 });
  // The Timeline tab keeps its pending card until it is selected.
  await app.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
  await app.find('Pending').waitFor({ state: 'hidden' });
});
