import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/RowGroup';
import { useInstalledMapsApps } from '../../../hooks/device/useInstalledMapsApps';
import { usePreferences } from '../../../hooks/usePreferences';
import { PreferenceRow } from './PreferenceRow';

const LANGUAGE_VALUES = ['system', 'ja', 'en'] as const;
const THEME_VALUES = ['system', 'light', 'dark'] as const;

export function PreferenceList() {
  const { t } = useTranslation();
  const { language, theme, mapsApp, updatePreferences } = usePreferences();
  const installedMapsApps = useInstalledMapsApps();

  return (
    <RowGroup>
      <PreferenceRow
        icon="language-outline"
        title={t('settings.language.title')}
        options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <PreferenceRow
        icon="contrast-outline"
        title={t('settings.theme.title')}
        options={THEME_VALUES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <PreferenceRow
        icon="navigate-outline"
        title={t('settings.mapsApp.title')}
        options={[
          { value: null, label: t('settings.mapsApp.automatic') },
          ...installedMapsApps.map((value) => ({ value, label: t(`visits.mapsApps.${value}`) })),
        ]}
        value={mapsApp}
        onChange={(value) => updatePreferences({ mapsApp: value })}
      />
    </RowGroup>
  );
}
