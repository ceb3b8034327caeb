import type { OpenedApp } from '../../browser/openApp';
import { getRoute } from '../../support/catalogSpots';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

type Step = (app: OpenedApp) => Promise<unknown>;

function runSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

const openList: Step = (app) => app.navigate('Tabs', { screen: 'Routes' }).then(app.waitUntilSettled);
const hangJournal: Step = (app) => reopenWithoutJournal(app, 'hang');
const failJournal: Step = (app) => reopenWithoutJournal(app, 'fail');
const goOffline: Step = (app) => app.setOffline(true);
const startTicking: Step = (app) => app.press(app.t('routes.tick.start'));
const selectUnvisited: Step = (app) => app.press(app.t('routes.tick.selectUnvisited'));
const selectFirstSite: Step = (app) => app.page.getByRole('checkbox').first().click();
const saveFirstSite: Step = (app) => app.press(app.t('routes.tick.save', { count: 1 }));

function openRoute(routeKey: string): Step {
  return (app) => app.navigate('RouteDetail', { routeId: getRoute(routeKey).id }).then(app.waitUntilSettled);
}

function searchRoutes(query: string): Step {
  return (app) => app.fill(app.t('routes.search'), query);
}

const openShikoku = openRoute('shikoku-88');

export const scenes: Scene[] = [
  { name: 'list-premium', user: 'premium', run: openList },
  { name: 'list-rows', user: 'free', run: runSteps(openList, (app) => app.scrollDown(700)) },
  { name: 'list-new-user', user: 'empty', fakes: { locationPermission: 'undetermined' }, run: openList },
  { name: 'list-search', user: 'premium', run: runSteps(openList, searchRoutes('観音')) },
  { name: 'list-no-match', user: 'free', run: runSteps(openList, searchRoutes('santiago')) },
  {
    name: 'list-filter',
    user: 'free',
    run: runSteps(openList, (app) => app.press(app.t('routes.filter.allKinds'))),
  },
  {
    name: 'list-offline',
    user: 'free',
    fakes: { locationPermission: 'denied' },
    run: runSteps(openList, goOffline),
  },
  { name: 'list-loading', user: 'free', showsLoading: true, run: runSteps(hangJournal, openList) },
  { name: 'list-error', user: 'free', run: runSteps(failJournal, openList) },

  { name: 'detail-shikoku', user: 'premium', run: openShikoku },
  { name: 'detail-sites', user: 'premium', run: runSteps(openShikoku, (app) => app.scrollDown(4150)) },
  { name: 'detail-locked-badge', user: 'free', run: openRoute('kamakura-gozan') },
  { name: 'detail-circuits', user: 'premium', run: openRoute('kyoto-gozan') },
  { name: 'detail-nationwide', user: 'premium', run: openRoute('nihon-100-meijo') },
  { name: 'detail-okinawa', user: 'empty', run: openRoute('ryukyu-hassha') },
  { name: 'detail-town', user: 'empty', run: openRoute('asakusa-nadokoro-shichifukujin') },
  { name: 'detail-repeated-sites', user: 'free', run: openRoute('kamakura-24-jizo') },
  { name: 'detail-offline', user: 'premium', run: runSteps(openRoute('saigoku-33'), goOffline) },
  {
    name: 'detail-not-available',
    user: 'free',
    run: (app) => app.navigate('RouteDetail', { routeId: 'missing' }),
  },
  { name: 'detail-loading', user: 'free', showsLoading: true, run: runSteps(hangJournal, openShikoku) },
  { name: 'detail-error', user: 'free', run: runSteps(failJournal, openShikoku) },
  { name: 'share', user: 'premium', run: runSteps(openShikoku, (app) => app.press(app.t('routes.share'))) },
  {
    name: 'new-circuit',
    user: 'premium',
    run: runSteps(openShikoku, (app) => app.press(app.t('routes.circuit.start'))),
  },

  {
    name: 'tick-selection',
    user: 'premium',
    run: runSteps(openRoute('kamakura-gozan'), startTicking, selectUnvisited),
  },
  {
    name: 'tick-summary',
    user: 'premium',
    run: runSteps(openShikoku, goOffline, startTicking, selectUnvisited, (app) =>
      app.press(app.t('routes.tick.save', { count: 28 })),
    ),
  },
  {
    name: 'tick-same-day',
    user: 'empty',
    run: runSteps(
      openShikoku,
      goOffline,
      startTicking,
      selectFirstSite,
      saveFirstSite,
      (app) => app.press(app.t('common.done')),
      startTicking,
      selectFirstSite,
    ),
  },
];
