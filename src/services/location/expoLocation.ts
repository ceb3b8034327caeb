import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type PermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationPermission, LocationService } from './LocationService';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };

const POSITION_OPTIONS = {
  // Lower accuracies rely on Wi-Fi and cell towers, which a mountain temple may lack.
  accuracy: Accuracy.High,
  // Declining Android's dialog returns the app to the foreground, which looks for the position and opens it again.
  mayShowUserSettingsDialog: false,
};

/** Android reports an expired "Only this time" grant as `denied`, although it would prompt again. */
function toPermission({ granted, canAskAgain }: PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const expoLocation: LocationService = {
  getPermission: async () => toPermission(await getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),

  async getCurrentPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION)) ?? (await getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
