import { getDemoVisitId } from '../../../dev/demo/demoIds';
import type { OpenedApp } from '../../browser/openApp';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

const openEditor = (app: OpenedApp) =>
  app.navigate('EditVisit', { visitId: getDemoVisitId('demo-haruka', 'kochi-chikurin-ji') });

export const scenes: Scene[] = [
  { name: 'form', user: 'premium', run: openEditor },
  {
    name: 'loading',
    user: 'premium',
    showsLoading: true,
    run: async (app) => {
      await reopenWithoutJournal(app, 'hang');
      await openEditor(app);
    },
  },
  {
    name: 'unsaved',
    user: 'premium',
    run: async (app) => {
      await openEditor(app);
      await app.fill(app.t('record.note.label'), 'Moss garden after rain.');
      await app.press(app.t('common.close'));
    },
  },
  {
    name: 'not-available',
    user: 'empty',
    run: (app) => app.navigate('EditVisit', { visitId: 'deleted' }),
  },
];
