import type { Spot } from '../catalog/spot';

export const MAPS_APPS = ['apple', 'google', 'yahoo', 'waze'] as const;
export type MapsApp = (typeof MAPS_APPS)[number];

export const TRAVEL_MODES = ['driving', 'walking', 'transit'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export type Destination = Pick<Spot, 'name' | 'lat' | 'lng'>;

/** An app is installed when the phone can open one of its URLs. The app config must declare each scheme. */
export const MAPS_APP_PROBE_URLS: Record<MapsApp, readonly string[]> = {
  apple: ['maps://'],
  google: ['comgooglemaps://', 'google.navigation:q=0,0'],
  yahoo: ['yjcarnavi://navi/select'],
  waze: ['waze://'],
};

const CAR_ONLY_APPS: readonly MapsApp[] = ['yahoo', 'waze'];
const APPLE_DIRECTION_FLAGS: Record<TravelMode, string> = { driving: 'd', walking: 'w', transit: 'r' };

export function getAppsForMode(apps: readonly MapsApp[], mode: TravelMode): MapsApp[] {
  return apps.filter((app) => mode === 'driving' || !CAR_ONLY_APPS.includes(app));
}

/** Returns null when `apps` is empty, which stands for directions on the web. */
export function selectMapsApp(apps: readonly MapsApp[], preferredApp: string | null): MapsApp | null {
  return apps.find((app) => app === preferredApp) ?? apps[0] ?? null;
}

/** Directions start at the current location and go by coordinates, because many places share a name. */
export function getDirectionsUrl(
  app: MapsApp | null,
  { name, lat, lng }: Destination,
  mode: TravelMode,
): string {
  switch (app) {
    case 'apple':
      return `maps://?daddr=${lat},${lng}&dirflg=${APPLE_DIRECTION_FLAGS[mode]}`;
    case 'yahoo':
      return `yjcarnavi://navi/select?lat=${lat}&lon=${lng}&name=${encodeURIComponent(name)}`;
    case 'waze':
      return `waze://?ll=${lat},${lng}&navigate=yes`;
    // This URL opens Google Maps on both platforms where it is installed, and the browser where it is not.
    case 'google':
    case null:
      return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=${mode}`;
  }
}
