import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission } from '../../src/services/location/LocationService';

export const MEDIA_FAULTS = ['none', 'slow', 'fail', 'refuse'] as const;
export const BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'lapse', 'unreachable'] as const;
export const SOCIAL_SIGN_IN_OUTCOMES = ['success', 'cancel', 'failure'] as const;

export const POSITIONS = {
  ryozenji: { lat: 34.1596, lng: 134.5027 },
  zentsuji: { lat: 34.2262, lng: 133.7762 },
  kyoto: { lat: 35.0037, lng: 135.7785 },
  tokyo: { lat: 35.7118, lng: 139.7965 },
  /** No catalogue spot is within 5 km. */
  tokachi: { lat: 43.25, lng: 143.3 },
} satisfies Record<string, Coordinates>;

/** How the fakes behave. The dev controls, the test phone and the browser tests all change this one object. */
export interface FakeSettings {
  mediaFault: (typeof MEDIA_FAULTS)[number];
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  socialSignInOutcome: (typeof SOCIAL_SIGN_IN_OUTCOMES)[number];
  isPushReachable: boolean;
  /** Dev entry only: bypasses the two settings below. */
  usesDeviceLocation: boolean;
  locationPermission: LocationPermission;
  /** Null means that no GPS fix arrives. */
  position: Coordinates | null;
}

export type FakeSettingsStore = StoreApi<FakeSettings>;

export function createFakeSettingsStore(overrides: Partial<FakeSettings> = {}): FakeSettingsStore {
  return createStore<FakeSettings>(() => ({
    mediaFault: 'none',
    billingOutcome: 'success',
    socialSignInOutcome: 'success',
    isPushReachable: true,
    usesDeviceLocation: false,
    locationPermission: 'granted',
    position: POSITIONS.zentsuji,
    ...overrides,
  }));
}
