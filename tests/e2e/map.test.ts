import { getSpot } from '../support/catalogSpots';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';
import { openTestApp } from './openTestApp';

it('opens the visits of a prefecture that is tapped on the zoomed map', async () => {
  const user = await createTestUser();
  await seedVisit(user, getSpot('tokushima-ryozen-ji'));
  const app = await openTestApp();
  await app.signIn(user);
  await app.press('Map');
  await app.press('Shikoku, 1 of 4 prefectures');

  await app.page.getByTestId('prefecture-36').click();

  await app.waitFor('1 place');
  expect(await app.page.getByRole('heading', { name: 'Tokushima' }).isVisible()).toBe(true);
});
