import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/services/map/MapViewProps';

/** Drive it with `fireEvent(getByTestId('map'), 'press' | 'viewportChange', value)`. */
export function TestMapView({ markers, style }: MapViewProps) {
  return (
    <View testID="map" style={style}>
      {markers.map(({ key, accessibilityLabel, onPress, view }) => (
        <Pressable key={key} testID="map-marker" accessibilityLabel={accessibilityLabel} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}
