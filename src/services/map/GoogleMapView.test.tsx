import { JAPAN_VIEWPORT } from '@meguricho/domain/map/viewport';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { DARK_MAP_STYLE } from './googleMapStyles';
import { GoogleMapView } from './GoogleMapView';
import type { MapViewProps } from './MapViewProps';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const marker = { key: 'a', lat: 34, lng: 134, accessibilityLabel: 'Zentsū-ji', view: <View /> };

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<GoogleMapView viewport={JAPAN_VIEWPORT} markers={[marker]} isDark={false} {...props} />);
  return screen.UNSAFE_getByType(MapView);
}

describe('GoogleMapView', () => {
  it('uses the Google provider with the dark style in dark mode', () => {
    expect(renderMap({ isDark: true }).props).toMatchObject({
      provider: 'google',
      customMapStyle: DARK_MAP_STYLE,
    });
  });

  it('known fault 16: stops rasterising a marker once it has rendered', () => {
    renderMap();

    act(() => jest.runAllTimers());

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('reports the viewport after the user moves the map', () => {
    const onViewportChange = jest.fn();
    const region = { latitude: 34, longitude: 134, latitudeDelta: 1, longitudeDelta: 2 };

    fireEvent(renderMap({ onViewportChange }), 'regionChangeComplete', region);

    expect(onViewportChange).toHaveBeenCalledWith({ lat: 34, lng: 134, latDelta: 1, lngDelta: 2 });
  });

  it('does not report a press on a marker as a press on the map', () => {
    const onPress = jest.fn();
    const nativeEvent = { action: 'marker-press', coordinate: { latitude: 34, longitude: 134 } };

    fireEvent(renderMap({ onPress }), 'press', { nativeEvent });

    expect(onPress).not.toHaveBeenCalled();
  });
});
