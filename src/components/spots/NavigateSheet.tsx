import type { Spot } from '@meguricho/domain/catalog/spot';
import {
  getAppsForMode,
  getDirectionsUrl,
  selectMapsApp,
  TRAVEL_MODES,
  type TravelMode,
} from '@meguricho/domain/navigation/mapsApps';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstalledMapsApps } from '../../hooks/device/useInstalledMapsApps';
import { useFormat } from '../../hooks/useFormat';
import { usePreferences } from '../../hooks/usePreferences';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

interface NavigateSheetProps {
  spot: Spot;
  isVisible: boolean;
  onClose: () => void;
}

export function NavigateSheet({ spot, isVisible, onClose }: NavigateSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mapsApp, updatePreferences } = usePreferences();
  const [mode, setMode] = useState<TravelMode>('driving');
  const apps = getAppsForMode(useInstalledMapsApps(), mode);
  const selectedApp = selectMapsApp(apps, mapsApp);

  async function openDirections() {
    try {
      await openURL(getDirectionsUrl(selectedApp, spot, mode));
      onClose();
    } catch {
      showToast('error', t('visits.navigate.openFailed'));
    }
  }

  const openLabel = selectedApp
    ? t('visits.navigate.openApp', { app: t(`visits.mapsApps.${selectedApp}`) })
    : t('visits.navigate.openWeb');

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('visits.navigate.title', { name: format.getName(spot) })}
      footer={<Button icon="navigate" label={openLabel} onPress={openDirections} />}
    >
      <SegmentedControl
        options={TRAVEL_MODES.map((value) => ({ value, label: t(`visits.navigate.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {selectedApp ? (
        <RowGroup>
          {apps.map((app) => (
            <ListRow
              key={app}
              icon={app === 'apple' || app === 'google' ? 'map-outline' : 'car-outline'}
              title={t(`visits.mapsApps.${app}`)}
              isSelected={app === selectedApp}
              onPress={() => updatePreferences({ mapsApp: app })}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice icon="globe-outline" message={t('visits.navigate.noApp')} />
      )}
      {spot.coordinatePrecision === 'area' && <Notice message={t('visits.navigate.approximate')} />}
    </Sheet>
  );
}
