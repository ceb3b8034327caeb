import { openForm } from '../recordSteps';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'restored',
    user: 'empty',
    run: async (app) => {
      await openForm(app, 'tokushima-ryozen-ji');
      await app.fill(app.t('record.note.label'), 'Bought my staff here.');
      await app.press(app.t('common.close'));
      await app.press(app.t('common.tabs.record'));
      await app.waitFor(app.t('record.draft.restored'));
    },
  },
  {
    name: 'for-request',
    user: 'empty',
    run: async (app) => {
      await app.setOffline(true);
      await app.navigate('Record');
      await app.fill(app.t('record.chooser.search'), '木漏れ日地蔵堂');
      await app.press(app.t('spotSearch.requestSpot'));
      await app.press(app.t('spotRequests.pin.useLocation'));
      await app.press(app.t('spotRequests.form.send'));
      await app.waitFor(app.t('record.request.keep'));
    },
  },
  {
    name: 'load-error',
    user: 'empty',
    async run(app) {
      await app.page.evaluate(() => {
        globalThis.devEnvironment.services.keyValueStore.getItem = () =>
          Promise.reject(new Error('getItem failed'));
      });
      await app.navigate('Record');
      await app.waitFor(app.t('common.retry'));
    },
  },
];
