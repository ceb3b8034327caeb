import type { OpenedApp } from '../../browser/openApp';
import { createJournalScenes } from '../journalScenes';
import type { Scene } from '../Scene';

const openExport = (app: OpenedApp) => app.navigate('Export');

/** After `allowedCount` downloads, the rest hang or fail. */
async function startExport(app: OpenedApp, allowedCount = Infinity, fault?: 'hang' | 'fail'): Promise<void> {
  let requestCount = 0;
  await app.page.route(/\.full\.jpg$/, (route) => {
    requestCount += 1;
    if (requestCount <= allowedCount) return route.fallback();
    return fault === 'fail' ? route.abort() : undefined;
  });
  await openExport(app);
  await app.press(app.t('exporting.start'));
}

export const scenes: Scene[] = [
  ...createJournalScenes('overview', openExport),
  { name: 'empty', user: 'empty', run: openExport },
  {
    name: 'running',
    user: 'free',
    async run(app) {
      await startExport(app, 12, 'hang');
      await app.waitFor(app.t('exporting.running.progress', { processedCount: 12, totalCount: 33 }));
    },
  },
  {
    name: 'done',
    user: 'premium',
    run: (app) => startExport(app).then(() => app.waitFor(app.t('exporting.done.share'))),
  },
  {
    name: 'incomplete',
    user: 'free',
    run: (app) => startExport(app, 28, 'fail').then(() => app.waitFor(app.t('exporting.done.again'))),
  },
];
