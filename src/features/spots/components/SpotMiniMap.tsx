import type { Spot } from '@meguricho/domain/catalog/spot';
import { fitViewport } from '@meguricho/domain/map/viewport';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotMarker } from '../../../components/map/SpotMarker';
import { ThemedMapView } from '../../../components/map/ThemedMapView';
import { useFormat } from '../../../hooks/useFormat';

/** About 1.5 km. */
const SPAN_DEGREES = 0.015;

/** A still map with square corners, for the top of a flush `Card`. */
export function SpotMiniMap({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const name = useFormat().getName(spot);
  const { lat, lng, category } = spot;
  const viewport = useMemo(() => fitViewport([{ lat, lng }], SPAN_DEGREES), [lat, lng]);
  const view = <SpotMarker category={category} variant="visited" />;

  return (
    <View accessible role="img" aria-label={t('map.miniMap', { name })} style={styles.frame}>
      <ThemedMapView
        viewport={viewport}
        markers={[{ key: category, lat, lng, accessibilityLabel: name, view }]}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so that the native map does not interrupt the screen's scrolling.
  frame: { height: 160, overflow: 'hidden', pointerEvents: 'none' },
});
