import type { OpenedApp } from '../../browser/openApp';
import { createTestUser } from '../../support/testUsers';
import { createJournalScenes } from '../journalScenes';
import type { Scene } from '../Scene';

const openStatistics = (app: OpenedApp) => app.navigate('Statistics');

export const scenes: Scene[] = [
  ...createJournalScenes('charts', openStatistics),
  {
    name: 'categories',
    user: 'premium',
    async run(app) {
      await openStatistics(app);
      await app.waitUntilLoaded();
      await app.scrollDown(600);
    },
  },
  { name: 'free', user: 'free', run: openStatistics },
  { name: 'empty', user: () => createTestUser({ plan: 'premium' }), run: openStatistics },
];
