import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';

import type { AppServices } from '../../src/services/AppServices';
import { expoImageLibrary } from '../../src/services/images/expoImageLibrary';
import { expoLocation } from '../../src/services/location/expoLocation';
import type { LocationService } from '../../src/services/location/LocationService';
import type { MediaStore } from '../../src/services/media/MediaStore';
import { connectEmulators } from '../emulators/connectEmulators';
import {
  EMULATOR_SUITES,
  getDemoImageBaseUrl,
  getEmulatorFunctionsUrl,
  LOOPBACK_HOST,
} from '../emulators/emulatorSuites';
import { addMediaFaults } from '../fakes/addMediaFaults';
import { createEmulatorSocialSignIn } from '../fakes/emulatorSocialSignIn';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakePushService, type FakePushService } from '../fakes/fakePushService';
import { createFakeSettingsStore, type FakeSettingsStore } from '../fakes/fakeSettings';

export interface DevEnvironment {
  services: AppServices;
  fakeSettings: FakeSettingsStore;
  pushService: FakePushService;
  isAutomated: boolean;
  signIn: (email: string, password: string) => Promise<void>;
  disconnectFirestore: () => Promise<void>;
}

function trustDemoImages(store: MediaStore, baseUrl: string): MediaStore {
  return { ...store, isTrustedUrl: (url) => url.startsWith(`${baseUrl}/`) || store.isTrustedUrl(url) };
}

function createSwitchableLocation(settings: FakeSettingsStore): LocationService {
  const fakeLocation = createFakeLocation(settings);
  const getService = () => (settings.getState().usesDeviceLocation ? expoLocation : fakeLocation);
  return {
    getPermission: () => getService().getPermission(),
    requestPermission: () => getService().requestPermission(),
    getCurrentPosition: () => getService().getCurrentPosition(),
  };
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  // Loaded on demand because the native map throws when a browser imports it.
  const { loadPlatformServices } = await (Platform.OS === 'web'
    ? import('./browserServices')
    : import('./phoneServices'));
  const { authPersistence, createMediaStore, ...platform } = await loadPlatformServices();

  const { suiteName = 'dev', deviceId = 'developer', fakes } = globalThis.automationOptions ?? {};
  const suite = EMULATOR_SUITES[suiteName];
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
  const firebase = connectEmulators({ ...suite, appName: suite.name, host, persistence: authPersistence });

  const fakeSettings = createFakeSettingsStore(fakes);
  const pushService = createFakePushService(`token-${deviceId}`, fakeSettings);
  const mediaStore = createMediaStore(firebase, getEmulatorFunctionsUrl(suite, host));
  const socialProviders = Platform.OS === 'android' ? (['google'] as const) : (['apple', 'google'] as const);

  globalThis.devEnvironment = {
    services: {
      ...firebase,
      ...platform,
      mediaStore: addMediaFaults(trustDemoImages(mediaStore, getDemoImageBaseUrl(suite, host)), fakeSettings),
      imageLibrary: expoImageLibrary,
      location: createSwitchableLocation(fakeSettings),
      socialSignIn: createEmulatorSocialSignIn(socialProviders, deviceId, fakeSettings),
      billing: createFakeBilling(platform.keyValueStore, fakeSettings),
      pushService,
      wikipediaOrigin: process.env.EXPO_PUBLIC_WIKIPEDIA_ORIGIN ?? 'https://ja.wikipedia.org',
      supportEmail: 'support@example.com',
    },
    fakeSettings,
    pushService,
    isAutomated: globalThis.automationOptions !== undefined,
    async signIn(email, password) {
      await signOut(firebase.auth);
      await signInWithEmailAndPassword(firebase.auth, email, password);
    },
    disconnectFirestore: () => disableNetwork(firebase.firestore),
  };
  return globalThis.devEnvironment;
}
