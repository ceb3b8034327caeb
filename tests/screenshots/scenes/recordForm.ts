import { decode } from 'jpeg-js';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_IMAGE_DIRECTORY } from '../../../dev/demo/images/generateDemoImages';
import { POSITIONS } from '../../../dev/fakes/fakeSettings';
import type { PickImagesResult } from '../../../src/services/images/ImageLibrary';
import type { OpenedApp } from '../../browser/openApp';
import { getSpot } from '../../support/catalogSpots';
import { openForm, saveVisit } from '../recordSteps';
import type { Scene } from '../Scene';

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

export const scenes: Scene[] = [
  {
    name: 'filled',
    user: 'free',
    run: async (app) => {
      await app.navigate('Record', { spotId: getSpot('kagawa-zentsu-ji').id });
      await app.pickFiles(getAddLabel(app, 'addFromLibrary', 'goshuin'), 1);
      await addPhotos(app, 2);
      await app.fill(app.t('record.note.label'), 'The passage under the main hall is completely dark.');
      await app.scrollDown(-1000);
    },
  },
  { name: 'castle-offline', user: 'premium', run: (app) => openForm(app, 'hyogo-himeji-castle') },
  {
    name: 'note-too-long',
    user: 'free',
    run: async (app) => {
      await openForm(app, 'kagawa-zentsu-ji');
      await app.fill(app.t('record.note.label'), '南無大師遍照金剛 '.repeat(230));
      await app.scrollDown(2000);
    },
  },
  {
    name: 'same-day',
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
];
