import type { OpenedApp } from '../browser/openApp';
import { reopenWithoutJournal } from './reopenWithoutJournal';
import type { Scene } from './Scene';

/** Returns the states that every screen built from the user's own visits has. `open` shows the screen. */
export function createJournalScenes(screenName: string, open: (app: OpenedApp) => Promise<void>): Scene[] {
  return [
    { name: screenName, user: 'premium', run: open },
    {
      name: `${screenName}-offline`,
      user: 'premium',
      async run(app) {
        await open(app);
        await app.waitUntilLoaded();
        await app.setOffline(true);
      },
    },
    {
      name: `${screenName}-loading`,
      user: 'premium',
      showsLoading: true,
      run: (app) => reopenWithoutJournal(app, 'hang').then(() => open(app)),
    },
    {
      name: `${screenName}-error`,
      user: 'premium',
      async run(app) {
        await reopenWithoutJournal(app, 'fail');
        await open(app);
        await app.waitFor(app.t('common.retry'));
      },
    },
  ];
}
