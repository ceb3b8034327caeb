import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions } from 'react-native';

import { createFirestoreMediaStore } from '../../src/services/media/FirestoreMediaStore';
import { BrowserDatePicker } from '../browser/BrowserDatePicker';
import { openBrowserFileStore } from '../browser/browserFileStore';
import { browserKeyValueStore } from '../browser/browserKeyValueStore';
import { BrowserMapView } from '../browser/BrowserMapView';
import { createBrowserShareSheet } from '../browser/browserShareSheet';
import { keepHiddenScreensLaidOut } from '../browser/keepHiddenScreensLaidOut';
import type { PlatformServices } from './PlatformServices';

function applyFontScale(): void {
  Dimensions.get('window').fontScale = globalThis.automationOptions?.fontScale ?? 1;
}

export async function loadPlatformServices(): Promise<PlatformServices> {
  applyFontScale();
  // A resize resets fontScale to 1.
  Dimensions.addEventListener('change', applyFontScale);
  keepHiddenScreensLaidOut();
  const fileStore = await openBrowserFileStore();
  return {
    keyValueStore: browserKeyValueStore,
    fileStore,
    shareSheet: createBrowserShareSheet(fileStore),
    MapView: BrowserMapView,
    DatePicker: BrowserDatePicker,
    authPersistence: browserLocalPersistence,
    createMediaStore: ({ auth }, functionsBaseUrl) =>
      createFirestoreMediaStore({ auth, fileStore, functionsBaseUrl }),
  };
}
