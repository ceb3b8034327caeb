import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Text } from '../../../components/ui/Text';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { PinMap } from './PinMap';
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

  return (
    <>
      <RowGroup>
        {pin && (
          <View aria-hidden style={styles.preview}>
            <PinMap center={pin} pin={pin} category={category} />
          </View>
        )}
        <ListRow
          icon="map-outline"
          title={t(pin ? 'spotRequests.pin.move' : 'spotRequests.pin.choose')}
          subtitle={pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
        {status !== 'denied' && (
          <ListRow
            icon="navigate-outline"
            title={t('spotRequests.pin.useLocation')}
            subtitle={t(`spotRequests.pin.status.${status}`)}
            trailing={null}
            onPress={() => (coordinates ? onChange(coordinates) : retry())}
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
          center={pin ?? coordinates}
          category={category}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 150, pointerEvents: 'none' } });
