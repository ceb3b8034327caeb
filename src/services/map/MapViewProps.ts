import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import type { Viewport } from '@meguricho/domain/map/viewport';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker extends Coordinates {
  /** Must change whenever `view` does: a native marker is rasterised once. */
  key: string;
  accessibilityLabel: string;
  /** Centred on the coordinates. */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The map moves whenever this object's identity changes; the user can pan freely in between. */
  viewport: Viewport;
  markers: readonly MapMarker[];
  isDark: boolean;
  isInteractive?: boolean;
  showsUserLocation?: boolean;
  onViewportChange?: (viewport: Viewport) => void;
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}
