import {
  getPrefecture,
  getPrefecturesInRegion,
  getShortPrefectureName,
  PREFECTURES,
  REGIONS,
} from './prefectures';

it('lists the 47 prefectures in the order of their JIS codes', () => {
  expect(PREFECTURES.map(({ code }) => code)).toEqual(Array.from({ length: 47 }, (_, index) => index + 1));
});

it.each(['name', 'nameEn', 'nameKana'] as const)('gives each prefecture its own %s', (field) => {
  expect(new Set(PREFECTURES.map((prefecture) => prefecture[field])).size).toBe(47);
});

it('divides the prefectures into the usual eight regions', () => {
  expect(REGIONS.map((region) => getPrefecturesInRegion(region).length)).toEqual([1, 6, 7, 9, 7, 5, 4, 8]);
});

it.each([
  ['Mie', 'kinki', 24],
  ['Kagawa', 'shikoku', 37],
  ['Okinawa', 'kyushu', 47],
])('puts %s in %s', (nameEn, region, code) => {
  expect(getPrefecture(code)).toMatchObject({ nameEn, region });
});

it.each([0, 48, 1.5])('refuses the code %d', (code) => {
  expect(() => getPrefecture(code)).toThrow(RangeError);
});

it.each([
  [1, '北海道'],
  [13, '東京'],
  [26, '京都'],
  [37, '香川'],
])('shortens the name of prefecture %i to %s', (code, expected) => {
  expect(getShortPrefectureName(getPrefecture(code))).toBe(expected);
});
