import { MAPS_APP_PROBE_URLS, MAPS_APPS, type MapsApp } from '@meguricho/domain/navigation/mapsApps';
import { canOpenURL } from 'expo-linking';

async function isAppInstalled(app: MapsApp): Promise<boolean> {
  // iOS rejects for a scheme that the app does not declare, such as Android's.
  const results = await Promise.allSettled(MAPS_APP_PROBE_URLS[app].map((url) => canOpenURL(url)));
  return results.some((result) => result.status === 'fulfilled' && result.value);
}

export async function listInstalledMapsApps(): Promise<MapsApp[]> {
  const installedFlags = await Promise.all(MAPS_APPS.map(isAppInstalled));
  return MAPS_APPS.filter((_app, index) => installedFlags[index]);
}
