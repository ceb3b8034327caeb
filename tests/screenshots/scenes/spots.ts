import type { Route } from 'playwright-core';

import { POSITIONS } from '../../../dev/fakes/fakeSettings';
import type { OpenedApp } from '../../browser/openApp';
import { getSpot } from '../../support/catalogSpots';
import { WIKIPEDIA_PAGES } from '../../support/wikipediaPages';
import { createJournalScenes } from '../journalScenes';
import type { Scene } from '../Scene';

const ZENTSUJI = 'kagawa-zentsu-ji';
const CHIKURINJI = 'kochi-chikurin-ji';
const WITHOUT_ARTICLE = 'hokkaido-tenyu-ji';
const IN_KYOTO = { position: POSITIONS.kyoto };

const openSpot = (app: OpenedApp, spotKey: string) =>
  app.navigate('SpotDetail', { spotId: getSpot(spotKey).id });
const openUnknownSpot = (app: OpenedApp) => app.navigate('SpotDetail', { spotId: 'unknown' });
const openNearby = (app: OpenedApp) => app.navigate('Nearby');
const openBookmarks = (app: OpenedApp) => app.navigate('Bookmarks');

async function showMap(app: OpenedApp) {
  await app.waitUntilLoaded();
  await app.press(app.t('spots.view.map'));
}

async function openHistory(app: OpenedApp, spotKey: string, answerWikipedia: (route: Route) => unknown) {
  await app.page.route(/page\/summary/, answerWikipedia);
  await app.navigate('SpotHistory', { spotId: getSpot(spotKey).id });
}

function sendArticle(route: Route) {
  return route.fulfill({ json: WIKIPEDIA_PAGES.善通寺, headers: { 'access-control-allow-origin': '*' } });
}

export const scenes: Scene[] = [
  { name: 'detail', user: 'premium', run: (app) => openSpot(app, ZENTSUJI) },
  { name: 'detail-visited', user: 'premium', run: (app) => openSpot(app, CHIKURINJI) },
  {
    name: 'detail-visits',
    user: 'premium',
    async run(app) {
      await openSpot(app, CHIKURINJI);
      await app.waitUntilLoaded();
      await app.scrollDown(620);
    },
  },
  { name: 'detail-approximate', user: 'free', run: (app) => openSpot(app, WITHOUT_ARTICLE) },
  {
    name: 'detail-offline',
    user: 'free',
    run: (app) => app.setOffline(true).then(() => openSpot(app, ZENTSUJI)),
  },
  {
    name: 'detail-loading',
    user: 'empty',
    showsLoading: true,
    run: (app) => app.hangFirestore().then(() => openUnknownSpot(app)),
  },
  { name: 'detail-error', user: 'empty', run: (app) => app.failFirestore().then(() => openUnknownSpot(app)) },
  { name: 'detail-not-available', user: 'empty', run: openUnknownSpot },
  { name: 'history', user: 'empty', run: (app) => openHistory(app, ZENTSUJI, sendArticle) },
  {
    name: 'history-loading',
    user: 'empty',
    showsLoading: true,
    run: (app) => openHistory(app, ZENTSUJI, () => {}),
  },
  {
    name: 'history-error',
    user: 'empty',
    run: (app) => openHistory(app, ZENTSUJI, (route) => route.abort()),
  },
  { name: 'history-empty', user: 'empty', run: (app) => openHistory(app, WITHOUT_ARTICLE, sendArticle) },
  { name: 'nearby', user: 'premium', fakes: IN_KYOTO, run: openNearby },
  {
    name: 'nearby-map',
    user: 'premium',
    fakes: IN_KYOTO,
    run: (app) => openNearby(app).then(() => showMap(app)),
  },
  { name: 'nearby-offline', user: 'free', run: (app) => app.setOffline(true).then(() => openNearby(app)) },
  { name: 'nearby-none-in-range', user: 'empty', fakes: { position: POSITIONS.tokachi }, run: openNearby },
  { name: 'nearby-denied', user: 'empty', fakes: { locationPermission: 'denied' }, run: openNearby },
  { name: 'nearby-loading', user: 'empty', fakes: { position: null }, showsLoading: true, run: openNearby },
  { name: 'nearby-no-fix', user: 'empty', fakes: { position: null }, run: openNearby },
  ...createJournalScenes('bookmarks', openBookmarks),
  { name: 'bookmarks-map', user: 'premium', run: (app) => openBookmarks(app).then(() => showMap(app)) },
  { name: 'bookmarks-empty', user: 'empty', run: openBookmarks },
];
