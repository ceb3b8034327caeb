import type { Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { areOnSameGrounds, clusterPins, type PinCluster, type SpotPin } from '@meguricho/domain/map/clusters';
import { fitViewport } from '@meguricho/domain/map/viewport';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../../services/map/MapViewProps';
import { Card } from '../ui/Card';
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
  selectedSpotId?: string;
  onSelectSpot: (spot: Spot) => void;
  onPressMap?: () => void;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** A card that fills the rest of the screen. It frames all the pins whenever their extent changes. */
export function ClusteredSpotMap({
  pins,
  origin = null,
  selectedSpotId,
  onSelectSpot,
  onPressMap,
  children,
}: ClusteredSpotMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { paddingHorizontal, paddingBottom } = useListContentStyle();
  const markersPerRow = (useWindowDimensions().width - 2 * paddingHorizontal) / MIN_TOUCH_SIZE;
  const points: Coordinates[] = pins.map(({ spot }) => spot);
  const camera = useMapCamera(origin ? [origin, ...points] : points);
  const [chooserPins, setChooserPins] = useState<readonly SpotPin[]>([]);
  const clusters = useMemo(
    () => clusterPins(pins, camera.visibleViewport, markersPerRow),
    [pins, camera.visibleViewport, markersPerRow],
  );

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
    const isSelected = spot.id === selectedSpotId;
    return {
      key: `${spot.id}:${spot.category}:${variant}:${isSelected}`,
      lat,
      lng,
      accessibilityLabel: t(`map.pin.${variant}`, { name: format.getName(spot) }),
      view: <SpotMarker category={spot.category} variant={variant} isSelected={isSelected} />,
      onPress: () => onSelectSpot(spot),
    };
  }

  return (
    <Card
      isFlush
      style={[
        styles.card,
        { borderColor: colors.border, marginHorizontal: paddingHorizontal, marginBottom: paddingBottom },
      ]}
    >
      <ThemedMapView
        viewport={camera.targetViewport}
        markers={clusters.map(createMarker)}
        showsUserLocation={origin !== null}
        onViewportChange={camera.reportViewport}
        onPress={onPressMap}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.control, { borderColor: colors.border }]}>
        <IconButton icon="scan-outline" label={t('map.showAllPins')} onPress={camera.showOverview} />
      </View>
      {children}
      <PinChooserSheet pins={chooserPins} onSelectSpot={onSelectSpot} onClose={() => setChooserPins([])} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginTop: SPACING.xs, borderWidth: 1 },
  // Japan runs from the south-west to the north-east, so this corner rarely holds a pin.
  control: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    boxShadow: CARD_SHADOW,
  },
});
