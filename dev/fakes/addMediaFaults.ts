import { MediaRefusedError, type MediaStore } from '../../src/services/media/MediaStore';
import type { FakeSettingsStore } from './fakeSettings';

const SLOW_UPLOAD_DELAY_MS = 3_000;

export function addMediaFaults(store: MediaStore, settings: FakeSettingsStore): MediaStore {
  return {
    ...store,
    async upload(localUri, path) {
      const { mediaFault } = settings.getState();
      if (mediaFault === 'fail') throw new Error(`Upload of ${path} failed: mediaFault is "fail"`);
      if (mediaFault === 'refuse')
        throw new MediaRefusedError(`Upload of ${path} refused: mediaFault is "refuse"`);
      if (mediaFault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_UPLOAD_DELAY_MS));
      return store.upload(localUri, path);
    },
  };
}
