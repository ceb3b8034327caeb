import { getDemoVisitId } from '../../../dev/demo/demoIds';
import type { OpenedApp } from '../../browser/openApp';
import { getSpot } from '../../support/catalogSpots';
import type { Scene } from '../Scene';

async function openFilter(app: OpenedApp, chipLabels: string[]) {
  await app.press(app.t('timeline.filter'));
  for (const label of chipLabels)
    await app.page.getByRole('dialog').getByLabel(label, { exact: true }).click();
}

async function searchPlace(app: OpenedApp, query: string) {
  await app.navigate('TimelineSearch');
  await app.fill(app.t('timeline.search.field'), query);
}

async function openSpotVisits(app: OpenedApp, spotKey: string) {
  const { name, nameEn } = getSpot(spotKey);
  const title = (app.language === 'en' && nameEn) || name;
  await searchPlace(app, nameEn ?? name);
  await app.page.getByRole('button', { name: title }).first().click();
}

export const scenes: Scene[] = [
  { name: 'all', user: 'premium' },
  { name: 'scrolled', user: 'premium', run: (app) => app.scrollDown(900) },
  { name: 'following', user: 'premium', run: (app) => app.press(app.t('timeline.following')) },
  { name: 'empty', user: 'empty', run: (app) => app.press(app.t('timeline.following')) },
  {
    name: 'loading',
    user: 'premium',
    showsLoading: true,
    async run(app) {
      await app.hangFirestore();
      await app.press(app.t('timeline.following'));
    },
  },
  {
    name: 'error',
    user: 'premium',
    async run(app) {
      await app.failFirestore();
      await app.press(app.t('timeline.following'));
    },
  },
  {
    name: 'offline',
    user: 'free',
    async run(app) {
      await app.setOffline(true);
      await app.navigate('Record', { spotId: getSpot('hyogo-himeji-castle').id });
      await app.press(app.t('record.save'));
      await app.press(app.t('common.done'));
    },
  },
  {
    name: 'filter-sheet',
    user: 'premium',
    run: (app) => openFilter(app, [app.t('common.category.shrine'), app.t('common.region.kinki')]),
  },
  {
    name: 'filtered',
    user: 'premium',
    async run(app) {
      await openFilter(app, [app.t('common.category.shrine'), app.t('common.region.kinki')]);
      await app.press(app.t('community.filter.apply'));
    },
  },
  { name: 'search', user: 'premium', run: (app) => app.navigate('TimelineSearch') },
  { name: 'search-results', user: 'premium', run: (app) => searchPlace(app, 'itsukushima') },
  { name: 'search-visits', user: 'premium', run: (app) => openSpotVisits(app, 'tokushima-ryozen-ji') },
  {
    name: 'search-loading',
    user: 'empty',
    showsLoading: true,
    run: (app) => app.hangFirestore().then(() => openSpotVisits(app, 'tokushima-ryozen-ji')),
  },
  {
    name: 'search-error',
    user: 'empty',
    run: (app) => app.failFirestore().then(() => openSpotVisits(app, 'tokushima-ryozen-ji')),
  },
  {
    name: 'search-offline',
    user: 'empty',
    run: (app) => app.setOffline(true).then(() => searchPlace(app, 'itsukushima')),
  },
  {
    name: 'search-no-visits',
    user: 'premium',
    run: (app) => openSpotVisits(app, 'hokkaido-funadama-shrine'),
  },
  {
    name: 'safety-menu',
    user: 'free',
    async run(app) {
      await app.navigate('VisitDetail', { visitId: getDemoVisitId('demo-haruka', 'tokushima-ryozen-ji') });
      await app.press(app.t('visits.detail.reportOrBlock'));
    },
  },
];
