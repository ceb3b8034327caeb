import { getDemoVisitId } from '../../../dev/demo/demoIds';
import type { OpenedApp } from '../../browser/openApp';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

const VISIT_ID = getDemoVisitId('demo-haruka', 'kochi-chikurin-ji');
const PRIVATE_VISIT_ID = getDemoVisitId('demo-haruka', 'wakayama-kongobu-ji', 1);

const openVisit = (app: OpenedApp, visitId = VISIT_ID) => app.navigate('VisitDetail', { visitId });

async function pressInVisit(app: OpenedApp, name: string) {
  await openVisit(app);
  await app.press(name);
}

async function scrollVisit(app: OpenedApp, distance: number) {
  await openVisit(app);
  await app.waitUntilLoaded();
  await app.scrollDown(distance);
}

async function searchJournal(app: OpenedApp, query: string) {
  await app.navigate('JournalSearch');
  await app.fill(app.t('visits.search.field'), query);
}

export const scenes: Scene[] = [
  { name: 'detail', user: 'premium', run: openVisit },
  { name: 'detail-goshuin', user: 'premium', run: (app) => scrollVisit(app, 520) },
  { name: 'detail-end', user: 'premium', run: (app) => scrollVisit(app, 3000) },
  { name: 'detail-private', user: 'premium', run: (app) => openVisit(app, PRIVATE_VISIT_ID) },
  { name: 'detail-other-user', user: 'free', run: openVisit },
  { name: 'detail-not-available', user: 'free', run: (app) => openVisit(app, PRIVATE_VISIT_ID) },
  {
    name: 'detail-loading',
    user: 'empty',
    showsLoading: true,
    run: (app) => app.hangFirestore().then(() => openVisit(app)),
  },
  { name: 'detail-error', user: 'empty', run: (app) => app.setOffline(true).then(() => openVisit(app)) },
  { name: 'delete', user: 'premium', run: (app) => pressInVisit(app, app.t('visits.detail.delete')) },
  {
    name: 'viewer',
    user: 'premium',
    run: (app) => pressInVisit(app, app.t('visits.detail.photo', { number: 2, total: 6 })),
  },
  { name: 'share', user: 'premium', run: (app) => pressInVisit(app, app.t('common.share')) },
  { name: 'navigate', user: 'premium', run: (app) => pressInVisit(app, app.t('visits.detail.navigate')) },
  { name: 'search', user: 'premium', run: (app) => app.navigate('JournalSearch') },
  { name: 'search-results', user: 'premium', run: (app) => searchJournal(app, 'kyoto') },
  {
    name: 'search-prefecture',
    user: 'premium',
    run: (app) => app.navigate('JournalSearch', { prefectureCode: 30 }),
  },
  { name: 'search-no-match', user: 'premium', run: (app) => searchJournal(app, 'snowboard') },
  {
    name: 'search-loading',
    user: 'free',
    showsLoading: true,
    run: (app) => reopenWithoutJournal(app, 'hang').then(() => app.navigate('JournalSearch')),
  },
  {
    name: 'search-error',
    user: 'free',
    run: (app) => reopenWithoutJournal(app, 'fail').then(() => app.navigate('JournalSearch')),
  },
  { name: 'search-empty', user: 'empty', run: (app) => app.navigate('JournalSearch') },
];
