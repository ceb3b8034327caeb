import { getSpot } from '../../support/catalogSpots';
import { seedVisit } from '../../support/seedVisit';
import { createTestUser } from '../../support/testUsers';
import { openForm, saveVisit } from '../recordSteps';
import type { Scene } from '../Scene';

async function createUserBeforeLastSite() {
  const user = await createTestUser();
  const spotKeys = ['kencho-ji', 'engaku-ji', 'jufuku-ji', 'jochi-ji'].map((name) => `kanagawa-${name}`);
  await Promise.all(spotKeys.map((spotKey) => seedVisit(user, getSpot(spotKey))));
  return user;
}

export const scenes: Scene[] = [
  {
    name: 'offline',
    user: 'premium',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await saveVisit(app);
    },
  },
  {
    name: 'first-visit',
    user: createTestUser,
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('tokushima-ryozen-ji').id });
      await saveVisit(app);
    },
  },
  {
    name: 'route-complete',
    user: createUserBeforeLastSite,
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('kanagawa-jomyo-ji').id });
      await saveVisit(app);
    },
  },
];
