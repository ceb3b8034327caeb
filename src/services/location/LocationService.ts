import type { Coordinates } from '@meguricho/domain/geography/coordinates';

/** `undetermined` means that the system can still show its prompt. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Can stay pending for as long as there is no GPS fix, so the caller sets a timeout. */
  getCurrentPosition: () => Promise<Coordinates>;
}
