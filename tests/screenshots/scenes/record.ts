import { decode } from 'jpeg-js';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getDemoVisitId } from '../../../dev/demo/demoIds';
import { DEMO_IMAGE_DIRECTORY } from '../../../dev/demo/images/generateDemoImages';
import { POSITIONS } from '../../../dev/fakes/fakeSettings';
import type { PickImagesResult } from '../../../src/services/images/ImageLibrary';
import type { OpenedApp } from '../../browser/openApp';
import { getSpot } from '../../support/catalogSpots';
import { seedVisit } from '../../support/seedVisit';
import { createTestUser } from '../../support/testUsers';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

/** Offline, so that a saved visit never reaches a shared demo account. */
async function openForm(app: OpenedApp, spotKey: string) {
  await app.setOffline(true);
  await app.navigate('Record', { spotId: getSpot(spotKey).id });
  await app.waitFor(app.t('record.save'));
}

function getAddLabel(
  app: OpenedApp,
  source: 'addFromLibrary' | 'addFromCamera',
  field: 'goshuin' | 'photos.title',
) {
  return app.t(`record.images.${source}`, { title: app.t(`record.${field}`) });
}

/** The demo's goshuin are portrait and its photos landscape. */
function findDemoPhotoPaths(count: number): string[] {
  const photoPaths: string[] = [];
  for (const fileName of readdirSync(DEMO_IMAGE_DIRECTORY).filter((name) => name.includes('thumbnail'))) {
    const filePath = path.join(DEMO_IMAGE_DIRECTORY, fileName);
    const { width, height } = decode(readFileSync(filePath));
    if (width > height) photoPaths.push(filePath);
    if (photoPaths.length === count) break;
  }
  return photoPaths;
}

async function addPhotos(app: OpenedApp, count: number) {
  await app.pickFiles(getAddLabel(app, 'addFromLibrary', 'photos.title'), findDemoPhotoPaths(count));
  await app.waitFor(app.t('record.photos.item', { number: count }));
}

/** For what the browser's picker cannot do: deny access, or return EXIF data. */
async function pickFromLibrary(app: OpenedApp, pickResult: PickImagesResult) {
  await app.page.evaluate((result) => {
    globalThis.devEnvironment.services.imageLibrary.pickImages = async () => result;
  }, pickResult);
  await app.press(getAddLabel(app, 'addFromLibrary', 'photos.title'));
}

async function saveVisit(app: OpenedApp) {
  await app.press(app.t('record.save'));
  await app.waitFor(app.t('record.result.recordAnother'));
}

async function createUserBeforeLastSite() {
  const user = await createTestUser();
  const spotKeys = ['kencho-ji', 'engaku-ji', 'jufuku-ji', 'jochi-ji'].map((name) => `kanagawa-${name}`);
  await Promise.all(spotKeys.map((spotKey) => seedVisit(user, getSpot(spotKey))));
  return user;
}

const openChooser = (app: OpenedApp) => app.navigate('Record');
const openEditor = (app: OpenedApp) =>
  app.navigate('EditVisit', { visitId: getDemoVisitId('demo-haruka', 'kochi-chikurin-ji') });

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
  {
    name: 'form',
    user: 'free',
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('kagawa-zentsu-ji').id });
      await app.pickFiles(getAddLabel(app, 'addFromLibrary', 'goshuin'), 1);
      await addPhotos(app, 2);
      await app.fill(app.t('record.note.label'), 'The passage under the main hall is completely dark.');
      await app.scrollDown(-1000);
    },
  },
  { name: 'form-castle-offline', user: 'premium', run: (app) => openForm(app, 'hyogo-himeji-castle') },
  {
    name: 'form-note-too-long',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await app.fill(app.t('record.note.label'), '南無大師遍照金剛 '.repeat(230));
      await app.scrollDown(2000);
    },
  },
  {
    name: 'form-same-day',
    user: 'empty',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await saveVisit(app);
      await openForm(app, 'kagawa-zentsu-ji');
    },
  },
  {
    name: 'photo-options',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await addPhotos(app, 3);
      await app.press(app.t('record.photos.item', { number: 2 }));
    },
  },
  {
    name: 'photo-limit',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await addPhotos(app, 4);
      await app.press(getAddLabel(app, 'addFromLibrary', 'photos.title'));
    },
  },
  {
    name: 'camera',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await app.press(getAddLabel(app, 'addFromCamera', 'goshuin'));
    },
  },
  {
    name: 'camera-denied',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await app.page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
      });
      await app.press(getAddLabel(app, 'addFromCamera', 'goshuin'));
      await app.waitFor(app.t('record.camera.deniedTitle'));
    },
  },
  {
    name: 'library-denied',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await pickFromLibrary(app, { status: 'denied' });
    },
  },
  {
    name: 'capture-offers',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      const uri = `data:image/jpeg;base64,${readFileSync(findDemoPhotoPaths(1)[0]!, 'base64')}`;
      const image = { uri, captureDate: '2024-05-03', capturePosition: POSITIONS.ryozenji };
      await pickFromLibrary(app, { status: 'picked', images: [image] });
      await app.waitFor(app.t('record.capture.useDate'));
    },
  },
  {
    name: 'draft-restored',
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
    name: 'draft-for-request',
    user: 'empty',
    run: async (app) => {
      await app.setOffline(true);
      await openChooser(app);
      await app.fill(app.t('record.chooser.search'), '木漏れ日地蔵堂');
      await app.press(app.t('spotSearch.requestSpot'));
      await app.press(app.t('spotRequests.pin.useLocation'));
      await app.press(app.t('spotRequests.form.send'));
      await app.waitFor(app.t('record.request.keep'));
    },
  },
  {
    name: 'result',
    user: 'premium',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await saveVisit(app);
    },
  },
  {
    name: 'result-first-visit',
    user: createTestUser,
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('tokushima-ryozen-ji').id });
      await saveVisit(app);
    },
  },
  {
    name: 'result-route-complete',
    user: createUserBeforeLastSite,
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('kanagawa-jomyo-ji').id });
      await saveVisit(app);
    },
  },
  {
    name: 'edit-loading',
    user: 'premium',
    showsLoading: true,
    run: async (app) => {
      await reopenWithoutJournal(app, 'hang');
      await openEditor(app);
    },
  },
  { name: 'edit', user: 'premium', run: openEditor },
  {
    name: 'edit-unsaved',
    user: 'premium',
    run: async (app) => {
      await openEditor(app);
      await app.fill(app.t('record.note.label'), 'Moss garden after rain.');
      await app.press(app.t('common.close'));
    },
  },
  {
    name: 'edit-not-available',
    user: 'empty',
    run: (app) => app.navigate('EditVisit', { visitId: 'deleted' }),
  },
];
