import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { fitViewport } from '@meguricho/domain/map/viewport';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SpotMarker } from './SpotMarker';
import { ThemedMapView } from './ThemedMapView';

/** About 1 km. */
const SPAN_DEGREES = 0.01;

interface SinglePinMapProps {
  /** The map moves whenever this object changes. Null shows all of Japan. */
  center: Coordinates | null;
  pin: Coordinates | null;
  pinLabel: string;
  category: SpotCategory;
  /** Makes the map interactive. */
  onPress?: (coordinates: Coordinates) => void;
}

/** Fills its parent. */
export const SinglePinMap = memo(function SinglePinMap({
  center,
  pin,
  pinLabel,
  category,
  onPress,
}: SinglePinMapProps) {
  const viewport = useMemo(() => fitViewport(center ? [center] : [], SPAN_DEGREES), [center]);
  const marker = pin && {
    key: category,
    lat: pin.lat,
    lng: pin.lng,
    accessibilityLabel: pinLabel,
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
});
