import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from './LocationService';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };

export const expoLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async getCurrentPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION)) ??
      // Lower accuracies rely on Wi-Fi and cell towers, which a mountain temple may lack.
      (await getCurrentPositionAsync({ accuracy: Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
