import { createRequiredContext } from '../contexts/createRequiredContext';
import type { Preferences } from '../services/preferences/preferences';

export interface PreferencesValue extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');
