import type { Persistence } from 'firebase/auth';

import type { AppServices, FirebaseServices } from '../../src/services/AppServices';
import type { MediaStore } from '../../src/services/media/MediaStore';

/** The services in which a phone and a browser differ. */
export interface PlatformServices extends Pick<
  AppServices,
  'keyValueStore' | 'fileStore' | 'shareSheet' | 'MapView' | 'DatePicker'
> {
  authPersistence: Persistence;
  createMediaStore: (firebase: FirebaseServices, functionsBaseUrl: string) => MediaStore;
}
