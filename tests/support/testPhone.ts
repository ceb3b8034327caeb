import { deleteApp, setLogLevel } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { connectEmulators } from '../../dev/emulators/connectEmulators';
import { EMULATOR_SUITES, getEmulatorFunctionsUrl, LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { addMediaFaults } from '../../dev/fakes/addMediaFaults';
import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import type { AppServices, FirebaseServices } from '../../src/services/AppServices';
import { createFirestoreMediaStore } from '../../src/services/media/FirestoreMediaStore';
import { registerCleanup } from './cleanup';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createTestNetwork, type TestNetwork } from './testNetwork';

const SUITE = EMULATOR_SUITES.test;

export interface TestPhoneOptions {
  /** Signed in before the phone is returned. */
  user?: { email: string; password: string };
  fakes?: Partial<FakeSettings>;
  services?: Partial<AppServices>;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** A killed app runs no more code, so its calls to `target` do nothing and never settle. */
function suspendWhenKilled<Target extends object>(target: Target, isKilled: () => boolean): Target {
  return new Proxy(target, {
    get(_target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => (isKilled() ? new Promise(() => {}) : member(...args));
    },
  });
}

function startAppProcess(
  device: FakeDevice,
  network: TestNetwork,
  ports: Record<keyof FirebaseServices, number>,
) {
  let isKilled = false;
  const keyValueStore = suspendWhenKilled(device.keyValueStore, () => isKilled);
  const fileStore = suspendWhenKilled(device.fileStore, () => isKilled);
  const firebase = connectEmulators({
    appName: device.deviceId,
    projectId: SUITE.projectId,
    host: LOOPBACK_HOST,
    ports,
    persistence: getReactNativePersistence(keyValueStore),
  });
  // The Firestore SDK logs each lost connection, which these tests cause on purpose.
  setLogLevel('silent');

  // Media bypasses this phone's proxies because every phone must trust the same image origin.
  const functionsBaseUrl = getEmulatorFunctionsUrl(SUITE, LOOPBACK_HOST);
  const mediaStore = createFirestoreMediaStore({ auth: firebase.auth, fileStore, functionsBaseUrl });

  const services: AppServices = {
    ...device,
    ...firebase,
    keyValueStore,
    fileStore: {
      ...fileStore,
      downloadFile: (url, path) => network.runRequest(() => fileStore.downloadFile(url, path)),
    },
    mediaStore: addMediaFaults(
      {
        ...mediaStore,
        upload: (localUri, path) => network.runRequest(() => mediaStore.upload(localUri, path)),
        remove: (mediaId) => network.runRequest(() => mediaStore.remove(mediaId)),
      },
      device.fakeSettings,
    ),
  };

  async function kill(): Promise<void> {
    network.resetConnections();
    // deleteApp() waits for Auth to initialise, which needs the storage and starts a 55-minute refresh timer.
    await firebase.auth.authStateReady();
    isKilled = true;
    await deleteApp(firebase.auth.app);
  }

  return { services, kill };
}

/** Returns a phone with its own storage, session and network, connected to the test emulators. */
export async function createTestPhone({ user, fakes, services: overrides }: TestPhoneOptions = {}) {
  const device = createFakeDevice(fakes);
  const network = createTestNetwork();
  const ports = {
    auth: await network.openProxy(SUITE.ports.auth, 'http'),
    firestore: await network.openProxy(SUITE.ports.firestore, 'grpc'),
    functions: await network.openProxy(SUITE.ports.functions, 'http'),
  };

  let appProcess = startAppProcess(device, network, ports);
  registerCleanup(() => {
    // A request that hangs would hold up `kill`.
    network.setMode('offline');
    return appProcess.kill();
  });
  if (user) await signInWithEmailAndPassword(appProcess.services.auth, user.email, user.password);

  const phone = {
    ...device,
    network,
    /** Replaced by `restart`. */
    services: { ...appProcess.services, ...overrides },
    setNetwork: network.setMode,
    setFakes: (changes: Partial<FakeSettings>) => device.fakeSettings.setState(changes),

    /** Kills the app and starts it again with the same storage, session and network mode. */
    async restartProcess(): Promise<void> {
      await appProcess.kill();
      appProcess = startAppProcess(device, network, ports);
      phone.services = { ...appProcess.services, ...overrides };
    },

    /** Like `restartProcess`, and waits until Firebase Auth has restored the session. */
    async restart(): Promise<void> {
      await phone.restartProcess();
      await phone.services.auth.authStateReady();
    },
  };
  return phone;
}
