import { getSpot } from '../support/catalogSpots';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';
import { openTestApp } from './openTestApp';

it('finds a visit by place, likes it, follows its author and sees it in Following', async () => {
  const author = await createTestUser({ displayName: 'Botan' });
  await seedVisit(author, getSpot('hokkaido-hakodate-hachimangu'), { note: 'Snow on the steps.' });
  const app = await openTestApp();
  await app.signIn(await createTestUser());

  await app.press('Search visits');
  await app.fill('Shrine, temple or castle', 'hakodate hachiman');
  await app.press('Hakodate Hachimangū');
  await app.page.getByRole('button', { name: 'Botan’s profile' }).first().click();
  await app.waitFor('Follow');
  await app.waitUntilLoaded();
  await app.press('Like, 0 likes');
  await app.press('Follow');
  await app.waitFor('Followers 1');
  await app.navigate('Tabs', { screen: 'Timeline' });
  await app.page.getByRole('tab', { name: 'Following' }).click();

  await app.waitFor('Snow on the steps.');
  await app.waitFor('Unlike, 1 like');
});
