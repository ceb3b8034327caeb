import type { Viewport } from '@meguricho/domain/map/viewport';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../src/services/map/MapViewProps';
import {
  createProjection,
  fitCamera,
  getCoordinatesAt,
  getVisibleViewport,
  type MapCamera,
  type Size,
} from './mapCamera';
import { MapOutlines } from './MapOutlines';

const VIEWPORT_CHANGE_DELAY_MS = 120;
const TAP_TOLERANCE_PX = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

const SURFACE_STYLE: CSSProperties = { position: 'absolute', inset: 0, touchAction: 'none' };
const MARKER_STYLE: CSSProperties = { position: 'absolute', transform: 'translate(-50%, -50%)' };

/** Draws the prefecture outlines under the app's own markers. Drag to pan; scroll or double-click to zoom. */
export function BrowserMapView({ style, ...props }: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      style={[styles.map, style]}
      // A screen that is covered by another one reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
    >
      {size && <MapSurface {...props} size={size} />}
    </View>
  );
}

function MapSurface({
  viewport,
  markers,
  isDark,
  isInteractive = true,
  onViewportChange,
  onPress,
  size,
}: MapViewProps & { size: Size }) {
  const [userMove, setUserMove] = useState<{ viewport: Viewport; camera: MapCamera } | null>(null);
  const dragStart = useRef<{ x: number; y: number; camera: MapCamera } | null>(null);
  const camera = userMove?.viewport === viewport ? userMove.camera : fitCamera(viewport, size);
  const projection = createProjection(camera, size);

  const reportViewport = useEffectEvent(() => onViewportChange?.(getVisibleViewport(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportViewport(), VIEWPORT_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera.lat, camera.lng, camera.scale]);

  function zoomCamera(levelCount: number) {
    setUserMove({ viewport, camera: { ...camera, scale: camera.scale * 2 ** levelCount } });
  }

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStart.current = { x: event.clientX, y: event.clientY, camera };
  }

  function moveDrag({ clientX, clientY }: PointerEvent) {
    const start = dragStart.current;
    if (!start) return;
    const center = getCoordinatesAt(
      createProjection(start.camera, size),
      size.width / 2 - (clientX - start.x),
      size.height / 2 - (clientY - start.y),
    );
    setUserMove({ viewport, camera: { ...center, scale: start.camera.scale } });
  }

  function endDrag({ clientX, clientY, nativeEvent }: PointerEvent) {
    const start = dragStart.current;
    dragStart.current = null;
    if (start && Math.hypot(clientX - start.x, clientY - start.y) <= TAP_TOLERANCE_PX) {
      onPress?.(getCoordinatesAt(projection, nativeEvent.offsetX, nativeEvent.offsetY));
    }
  }

  return (
    <>
      <MapOutlines projection={projection} isDark={isDark} />
      {isInteractive && (
        <div
          style={SURFACE_STYLE}
          onPointerDown={startDrag}
          onPointerMove={moveDrag}
          onPointerUp={endDrag}
          onWheel={({ deltaY }) => zoomCamera(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
          onDoubleClick={() => zoomCamera(1)}
        />
      )}
      {markers.map((marker) => {
        const [left, top] = projection([marker.lng, marker.lat]) ?? [];
        return (
          <div key={marker.key} style={{ ...MARKER_STYLE, left, top }}>
            <Pressable testID="map-marker" aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
              {marker.view}
            </Pressable>
          </div>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
