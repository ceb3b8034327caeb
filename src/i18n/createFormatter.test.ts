import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const english = createFormatter('en', createI18n('en').t);
const japanese = createFormatter('ja', createI18n('ja').t);

it('puts the name in the user’s language first', () => {
  const spot = { name: '善通寺', nameEn: 'Zentsū-ji' };

  expect([english.getName(spot), japanese.getName(spot)]).toEqual(['Zentsū-ji', '善通寺']);
});

it('uses the Japanese name when a spot has no English one', () => {
  expect(english.getName({ name: '八幡神社', nameEn: null })).toBe('八幡神社');
});

it('formats a date in each language', () => {
  expect([english.formatDate('2027-01-10'), japanese.formatDate('2027-01-10')]).toEqual([
    '10 January 2027',
    '2027年1月10日',
  ]);
});

it('formats a numeric site label as an official number', () => {
  const site = { spotId: 'a', orderNo: 12, label: '12', labelEn: 'No. 12' };

  expect([english.formatSiteLabel(site), japanese.formatSiteLabel(site)]).toEqual(['No. 12', '第12番']);
});

it.each([
  [42, '40 m'],
  [998, '1.0 km'],
  [3740, '3.7 km'],
  [1_234_000, '1,234 km'],
])('formats %d metres as %s', (distanceMeters, expected) => {
  expect(english.formatDistance(distanceMeters)).toBe(expected);
});
