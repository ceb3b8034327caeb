import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MiniMap } from '../../../components/map/MiniMap';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Text } from '../../../components/ui/Text';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { PinPickerSheet } from './PinPickerSheet';

interface PinFieldProps {
  pin: Coordinates | null;
  category: SpotCategory;
  hasError: boolean;
  onChange: (pin: Coordinates) => void;
}

/** The pin never defaults to the user's location, because many record a visit later, at home. */
export function PinField({ pin, category, hasError, onChange }: PinFieldProps) {
  const { t } = useTranslation();
  const { status, coordinates, retry } = useCurrentLocation({ shouldRequest: false });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAwaitingLocation = useRef(false);

  // A tap that had to ask for permission or wait for a fix sets the pin once the location arrives.
  useEffect(() => {
    if (!isAwaitingLocation.current || !coordinates) return;
    isAwaitingLocation.current = false;
    onChange(coordinates);
  }, [coordinates, onChange]);

  function pinCurrentLocation() {
    if (coordinates) return onChange(coordinates);
    isAwaitingLocation.current = true;
    retry();
  }

  function openPicker() {
    isAwaitingLocation.current = false;
    setIsPickerOpen(true);
  }

  return (
    <>
      <RowGroup>
        {pin && <MiniMap pin={pin} name={t('spotRequests.pin.label')} category={category} />}
        <ListRow
          icon="map-outline"
          title={t(pin ? 'spotRequests.pin.move' : 'spotRequests.pin.choose')}
          subtitle={pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : undefined}
          onPress={openPicker}
        />
        {status !== 'denied' && (
          <ListRow
            icon="navigate-outline"
            title={t('spotRequests.pin.useLocation')}
            subtitle={t(`spotRequests.pin.status.${status}`)}
            trailing={null}
            onPress={pinCurrentLocation}
          />
        )}
      </RowGroup>
      {hasError && (
        <Text role="alert" variant="caption" color="seal">
          {t('spotRequests.pin.required')}
        </Text>
      )}
      {isPickerOpen && (
        <PinPickerSheet
          initialPin={pin}
          initialCenter={pin ?? coordinates}
          category={category}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
