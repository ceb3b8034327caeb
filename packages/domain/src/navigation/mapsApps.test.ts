import { getAppsForMode, getDirectionsUrl, MAPS_APPS, selectMapsApp } from './mapsApps';

const destination = { name: '寺&社', lat: 34.2251, lng: 133.7741 };

it.each([
  ['apple', 'driving', 'maps://?daddr=34.2251,133.7741&dirflg=d'],
  ['apple', 'transit', 'maps://?daddr=34.2251,133.7741&dirflg=r'],
  [
    'google',
    'walking',
    'https://www.google.com/maps/dir/?api=1&destination=34.2251%2C133.7741&travelmode=walking',
  ],
  ['yahoo', 'driving', 'yjcarnavi://navi/select?lat=34.2251&lon=133.7741&name=%E5%AF%BA%26%E7%A4%BE'],
  ['waze', 'driving', 'waze://?ll=34.2251,133.7741&navigate=yes'],
] as const)('addresses %s by coordinates for %s', (app, mode, expectedUrl) => {
  expect(getDirectionsUrl(app, destination, mode)).toBe(expectedUrl);
});

it('offers no car navigation app for walking', () => {
  expect(getAppsForMode(MAPS_APPS, 'walking')).toEqual(['apple', 'google']);
});

it('selects the preferred app when it is available', () => {
  expect(selectMapsApp(['apple', 'waze'], 'waze')).toBe('waze');
});

it('selects the first app when the preferred one is gone', () => {
  expect(selectMapsApp(['apple', 'google'], 'waze')).toBe('apple');
});
