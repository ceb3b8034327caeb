import type { Viewport } from '@meguricho/domain/map/viewport';
import { useEffect, useRef, useState } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './googleMapStyles';
import type { MapMarker, MapViewProps } from './MapViewProps';

const CAMERA_ANIMATION_MS = 400;
const MARKER_RENDER_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toRegion({ lat, lng, latDelta, lngDelta }: Viewport): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toViewport({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Viewport {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

export function GoogleMapView({
  viewport,
  markers,
  isDark,
  isInteractive = true,
  showsUserLocation = false,
  onViewportChange,
  onPress,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [initialViewport] = useState(viewport);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(viewport), CAMERA_ANIMATION_MS);
  }, [isReady, viewport]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={toRegion(initialViewport)}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // On Android, a tap on a station's label would otherwise not reach `onPress`.
      poiClickEnabled={false}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onViewportChange?.(toViewport(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // A marker's press event bubbles up to the map.
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      style={style}
    >
      {markers.map((marker) => (
        <StaticMarker key={`${marker.key}:${isDark}`} marker={marker} />
      ))}
    </MapView>
  );
}

/** A marker that tracks its view is rasterised on every frame, so tracking stops once the view has rendered. */
function StaticMarker({ marker }: { marker: MapMarker }) {
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.view}
    </Marker>
  );
}
