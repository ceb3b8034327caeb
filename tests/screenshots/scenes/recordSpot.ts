import { POSITIONS } from '../../../dev/fakes/fakeSettings';
import type { OpenedApp } from '../../browser/openApp';
import type { Scene } from '../Scene';

const openChooser = (app: OpenedApp) => app.navigate('Record');

export const scenes: Scene[] = [
  { name: 'nearby', user: 'premium', run: openChooser },
  { name: 'nearest', user: 'empty', fakes: { position: POSITIONS.tokachi }, run: openChooser },
  { name: 'locating', user: 'empty', fakes: { position: null }, showsLoading: true, run: openChooser },
  { name: 'location-denied', user: 'empty', fakes: { locationPermission: 'denied' }, run: openChooser },
  {
    name: 'search',
    user: 'premium',
    run: async (app) => {
      await openChooser(app);
      await app.fill(app.t('record.chooser.search'), 'kokubun');
    },
  },
  {
    name: 'from-photo',
    user: 'empty',
    run: async (app) => {
      await openChooser(app);
      await app.pickFiles(app.t('record.chooser.fromPhoto'), 1);
      await app.waitFor(app.t('record.chooser.whereWasThis'));
    },
  },
];
