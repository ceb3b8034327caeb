import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './src/App';
import { NativeDatePicker } from './src/components/datePicker/NativeDatePicker';
import { createFirebaseServices, getFunctionsBaseUrl } from './src/config/firebase';
import { readSettings } from './src/config/settings';
import type { AppServices } from './src/services/AppServices';
import { createSocialSignIn } from './src/services/auth/createSocialSignIn';
import { expoFileStore } from './src/services/files/expoFileStore';
import { expoImageLibrary } from './src/services/images/expoImageLibrary';
import { expoLocation } from './src/services/location/expoLocation';
import { GoogleMapView } from './src/services/map/GoogleMapView';
import { createFirestoreMediaStore } from './src/services/media/FirestoreMediaStore';
import { expoShareSheet } from './src/services/sharing/expoShareSheet';

const settings = readSettings();
const firebase = createFirebaseServices(
  initializeApp(settings.firebase),
  getReactNativePersistence(AsyncStorage),
);

const services: AppServices = {
  ...firebase,
  keyValueStore: AsyncStorage,
  fileStore: expoFileStore,
  mediaStore: createFirestoreMediaStore({
    auth: firebase.auth,
    fileStore: expoFileStore,
    functionsBaseUrl: getFunctionsBaseUrl(settings.firebase.projectId),
  }),
  imageLibrary: expoImageLibrary,
  location: expoLocation,
  shareSheet: expoShareSheet,
  socialSignIn: createSocialSignIn(settings),
  billing: null,
  pushService: null,
  MapView: GoogleMapView,
  DatePicker: NativeDatePicker,
  wikipediaOrigin: settings.wikipediaOrigin,
  supportEmail: settings.supportEmail,
};

registerRootComponent(() => createElement(App, { services }));
