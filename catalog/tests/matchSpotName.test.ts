import { matchSpotName } from '@meguricho/domain/search/matchSpotName';
import { suggestSpots } from '@meguricho/domain/search/suggestSpots';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';

const catalog = loadBundledCatalog();

it.each([
  ['善通寺', '善通寺', 37],
  ['Zentsuji Temple', '善通寺', 37],
  ['鹿苑寺', '金閣寺', 26],
  ['長谷寺（鎌倉）', '長谷寺', 14],
  ['四国八十八箇所 第12番', '焼山寺', 36],
  ['松江城', '松江城', 32],
])('matches %s exactly', (text, name, prefectureCode) => {
  expect(matchSpotName(catalog, text, null)).toMatchObject([{ name, prefectureCode }]);
});

it.each(['長谷寺', '清水寺', 'Kōfuku-ji', '氷川神社'])(
  'does not choose between the spots called %s',
  (name) => {
    expect(matchSpotName(catalog, name, null).length).toBeGreaterThan(1);
  },
);

it('lists every namesake of a name with a two-letter stem', () => {
  expect(matchSpotName(catalog, 'Kii Castle', null)).toHaveLength(3);
});

it('tells namesakes apart by prefecture', () => {
  expect(matchSpotName(catalog, '長谷寺', 29)).toMatchObject([{ prefectureCode: 29 }]);
});

it('stays ambiguous when the prefecture has several namesakes', () => {
  expect(matchSpotName(catalog, '大日寺', 36).length).toBeGreaterThan(1);
});

it.each([
  ['part of a name', '伏見稲荷大', null],
  ['a name in another prefecture', '伏見稲荷大社', 2],
])('only suggests a spot for %s', (_description, name, prefectureCode) => {
  expect(matchSpotName(catalog, name, prefectureCode)).toEqual([]);
  expect(suggestSpots(catalog, name, prefectureCode)).toMatchObject([{ name: '伏見稲荷大社' }]);
});

it('never resolves the name and prefecture of a spot to another spot', () => {
  const misreadSpots = catalog.spots.filter(
    (spot) => !matchSpotName(catalog, spot.name, spot.prefectureCode).includes(spot),
  );

  expect(misreadSpots).toEqual([]);
});

it('suggests spots in the given prefecture first', () => {
  expect(suggestSpots(catalog, '長谷', 14)[0]).toMatchObject({ prefectureCode: 14 });
});
