import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<'land' | 'park' | 'water' | 'road' | 'highway' | 'label' | 'border', string>;

function createMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.border }] },
    // Google's own place icons would be mistaken for the app's pins.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: palette.highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: palette.border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: '#F6F3EB',
  park: '#DFE8D3',
  water: '#C9DAE6',
  road: '#FFFFFF',
  highway: '#F5E6B3',
  label: '#6B6350',
  border: '#BDB5A1',
});

export const DARK_MAP_STYLE = createMapStyle({
  land: '#22334F',
  park: '#24413F',
  water: '#0F1828',
  road: '#34466A',
  highway: '#55607A',
  label: '#AEB6C6',
  border: '#71809B',
});
