import { randomUUID } from 'node:crypto';

import { createEmulatorSocialSignIn } from '../../dev/fakes/emulatorSocialSignIn';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { createFakeSettingsStore, type FakeSettings } from '../../dev/fakes/fakeSettings';
import type { ShareSheet } from '../../src/services/sharing/ShareSheet';
import { createFakeImageLibrary } from './fakeImageLibrary';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns the services that do not involve Firebase. They outlive a restart of the app. */
export function createFakeDevice(initialFakes?: Partial<FakeSettings>) {
  const deviceId = randomUUID();
  const fakeSettings = createFakeSettingsStore(initialFakes);
  const keyValueStore = createMemoryKeyValueStore();
  const fileStore = createMemoryFileStore();
  return {
    deviceId,
    fakeSettings,
    keyValueStore,
    fileStore,
    imageLibrary: createFakeImageLibrary(fileStore),
    location: createFakeLocation(fakeSettings),
    shareSheet: { shareFile: jest.fn<Promise<void>, Parameters<ShareSheet['shareFile']>>(async () => {}) },
    socialSignIn: createEmulatorSocialSignIn(['apple', 'google'], deviceId, fakeSettings),
    billing: createFakeBilling(createMemoryKeyValueStore(), fakeSettings),
    pushService: createFakePushService(`token-${deviceId}`, fakeSettings),
    MapView: () => null,
    DatePicker: () => null,
    // `fetch` refuses port 9 without opening a connection. A test of History passes its own mock's origin.
    wikipediaOrigin: 'http://127.0.0.1:9',
    supportEmail: 'support@example.com',
  };
}
