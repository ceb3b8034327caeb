import type { Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { areOnSameGrounds, clusterPins, type PinCluster, type SpotPin } from '@meguricho/domain/map/clusters';
import { fitViewport } from '@meguricho/domain/map/viewport';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { MapMarker } from '../../services/map/MapViewProps';
import { IconButton } from '../ui/IconButton';
import { PinChooserSheet } from './PinChooserSheet';
import { ClusterMarker, SpotMarker } from './SpotMarker';
import { ThemedMapView } from './ThemedMapView';
import { useMapCamera } from './useMapCamera';

interface ClusteredSpotMapProps {
  /** One for each spot. Memoise it: the pins are clustered again whenever the array changes. */
  pins: readonly SpotPin[];
  /** The user's position, which is marked and framed together with the pins. */
  origin?: Coordinates | null;
  onSelectSpot: (spot: Spot) => void;
  onPressMap?: () => void;
}

/** Fills its parent, and frames all the pins whenever their extent changes. */
export function ClusteredSpotMap({ pins, origin = null, onSelectSpot, onPressMap }: ClusteredSpotMapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const points: Coordinates[] = pins.map(({ spot }) => spot);
  const camera = useMapCamera(origin ? [origin, ...points] : points);
  const [chooserPins, setChooserPins] = useState<readonly SpotPin[]>([]);
  const clusters = useMemo(() => clusterPins(pins, camera.visibleViewport), [pins, camera.visibleViewport]);

  function openCluster(cluster: PinCluster) {
    const spots = cluster.pins.map(({ spot }) => spot);
    if (areOnSameGrounds(spots)) setChooserPins(cluster.pins);
    else camera.moveTo(fitViewport(spots, 0));
  }

  function createMarker(cluster: PinCluster): MapMarker {
    const { lat, lng } = cluster;
    const [{ spot, variant }] = cluster.pins;
    const pinCount = cluster.pins.length;
    if (pinCount > 1) {
      return {
        key: `${spot.id}:${pinCount}`,
        lat,
        lng,
        accessibilityLabel: t('map.cluster', { count: pinCount }),
        view: <ClusterMarker pinCount={pinCount} />,
        onPress: () => openCluster(cluster),
      };
    }
    return {
      key: `${spot.id}:${spot.category}:${variant}`,
      lat,
      lng,
      accessibilityLabel: t(`map.pin.${variant}`, { name: format.getName(spot) }),
      view: <SpotMarker category={spot.category} variant={variant} />,
      onPress: () => onSelectSpot(spot),
    };
  }

  return (
    <View style={styles.container}>
      <ThemedMapView
        viewport={camera.targetViewport}
        markers={clusters.map(createMarker)}
        showsUserLocation={origin !== null}
        onViewportChange={camera.reportViewport}
        onPress={onPressMap}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.control}>
        <IconButton icon="scan-outline" label={t('map.showAllPins')} onPress={camera.showOverview} />
      </View>
      <PinChooserSheet pins={chooserPins} onSelectSpot={onSelectSpot} onClose={() => setChooserPins([])} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  control: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.full,
    boxShadow: CARD_SHADOW,
  },
});
