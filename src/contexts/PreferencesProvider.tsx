import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { showToast } from '../components/ui/Toast';
import { FormatterContext } from '../hooks/useFormat';
import { PreferencesContext } from '../hooks/usePreferences';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../hooks/useTheme';
import { createFormatter } from '../i18n/createFormatter';
import { createI18n } from '../i18n/createI18n';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  readPreferences,
  writePreferences,
} from '../services/preferences/preferences';
import { useServices } from './ServicesContext';

/** Provides the preferences, and the theme and language that follow from them. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { keyValueStore } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const systemLanguage = useLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const systemTheme = useColorScheme();

  useEffect(() => {
    readPreferences(keyValueStore).then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, [keyValueStore]);

  const current = preferences ?? DEFAULT_PREFERENCES;
  const language = current.language === 'system' ? systemLanguage : current.language;
  const isDark = (current.theme === 'system' ? systemTheme : current.theme) === 'dark';
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(() => createFormatter(language, i18n.t), [language, i18n]);

  const value = useMemo(() => {
    function updatePreferences(changes: Partial<Preferences>) {
      const updated = { ...current, ...changes };
      setPreferences(updated);
      writePreferences(keyValueStore, updated).catch(() => showToast('error', i18n.t('common.saveFailed')));
    }
    return { ...current, updatePreferences };
  }, [current, keyValueStore, i18n]);

  if (!preferences) return null;

  return (
    <PreferencesContext value={value}>
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
        <I18nextProvider i18n={i18n}>
          <FormatterContext value={formatter}>{children}</FormatterContext>
        </I18nextProvider>
      </ThemeContext>
    </PreferencesContext>
  );
}
