import { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { getDeviceKey, readStoredValue, writeStoredValue } from '../storage/storedValues';

const PREFERENCES_KEY = getDeviceKey('preferences');

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'ja']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Id of the maps app that Navigate opens; null until the user chooses one. */
  mapsApp: z.string().nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system', mapsApp: null };

export async function readPreferences(store: KeyValueStore): Promise<Preferences> {
  return (await readStoredValue(store, PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(store: KeyValueStore, preferences: Preferences): Promise<void> {
  return writeStoredValue(store, PREFERENCES_KEY, preferences);
}
