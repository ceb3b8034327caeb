import type { LocationService } from '../../src/services/location/LocationService';
import type { FakeSettingsStore } from './fakeSettings';

/** The fake user accepts the permission prompt. */
export function createFakeLocation(settings: FakeSettingsStore): LocationService {
  return {
    getPermission: async () => settings.getState().locationPermission,

    async requestPermission() {
      if (settings.getState().locationPermission === 'undetermined') {
        settings.setState({ locationPermission: 'granted' });
      }
      return settings.getState().locationPermission;
    },

    getCurrentPosition: () =>
      new Promise((resolve) => {
        const { position } = settings.getState();
        if (position) resolve(position);
      }),
  };
}
