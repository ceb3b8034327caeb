import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { NativeDatePicker } from '../../src/components/datePicker/NativeDatePicker';
import { expoFileStore } from '../../src/services/files/expoFileStore';
import { GoogleMapView } from '../../src/services/map/GoogleMapView';
import { expoShareSheet } from '../../src/services/sharing/expoShareSheet';
import { createFakeMediaStore } from '../fakes/fakeMediaStore';
import type { PlatformServices } from './PlatformServices';

export async function loadPlatformServices(): Promise<PlatformServices> {
  return {
    keyValueStore: AsyncStorage,
    fileStore: expoFileStore,
    shareSheet: expoShareSheet,
    MapView: GoogleMapView,
    DatePicker: NativeDatePicker,
    authPersistence: getReactNativePersistence(AsyncStorage),
    createMediaStore: () => createFakeMediaStore(expoFileStore),
  };
}
