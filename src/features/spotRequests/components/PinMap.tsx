import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { fitViewport } from '@meguricho/domain/map/viewport';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpotMarker } from '../../../components/map/SpotMarker';
import { ThemedMapView } from '../../../components/map/ThemedMapView';

const STREET_SPAN_DEGREES = 0.01;

interface PinMapProps {
  /** Null shows all of Japan. */
  center: Coordinates | null;
  pin: Coordinates | null;
  category: SpotCategory;
  /** Makes the map interactive. */
  onPress?: (coordinates: Coordinates) => void;
}

export function PinMap({ center, pin, category, onPress }: PinMapProps) {
  const { t } = useTranslation();
  const viewport = useMemo(() => fitViewport(center ? [center] : [], STREET_SPAN_DEGREES), [center]);
  const marker = pin && {
    ...pin,
    key: category,
    accessibilityLabel: t('spotRequests.pin.label'),
    view: <SpotMarker category={category} variant="visited" />,
  };

  return (
    <ThemedMapView
      viewport={viewport}
      markers={marker ? [marker] : []}
      isInteractive={!!onPress}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
