import { createSpotNameMatcher } from '@meguricho/domain/search/matchSpotName';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';

const catalog = loadBundledCatalog();
const matchSpotName = createSpotNameMatcher(catalog);

it.each([
  ['善通寺', '善通寺', 37],
  ['Zentsuji Temple', '善通寺', 37],
  ['鹿苑寺', '金閣寺', 26],
  ['長谷寺（鎌倉）', '長谷寺', 14],
  ['四国八十八箇所 第12番', '焼山寺', 36],
  ['松江城', '松江城', 32],
])('matches %s exactly', (text, name, prefectureCode) => {
  expect(matchSpotName(text, null)).toMatchObject({ status: 'exact', spot: { name, prefectureCode } });
});

it.each(['長谷寺', '清水寺', 'Kōfuku-ji', '氷川神社'])(
  'does not choose between the spots called %s',
  (name) => {
    expect(matchSpotName(name, null).status).toBe('ambiguous');
  },
);

it('tells namesakes apart by prefecture', () => {
  expect(matchSpotName('長谷寺', 29)).toMatchObject({ status: 'exact', spot: { prefectureCode: 29 } });
});

it('stays ambiguous when the prefecture has several namesakes', () => {
  expect(matchSpotName('大日寺', 36).status).toBe('ambiguous');
});

it.each([
  ['part of a name', '伏見稲荷大', null],
  ['a name in another prefecture', '伏見稲荷大社', 2],
])('only suggests a spot for %s', (_description, name, prefectureCode) => {
  expect(matchSpotName(name, prefectureCode)).toMatchObject({
    status: 'none',
    candidates: [{ name: '伏見稲荷大社' }],
  });
});

it('never resolves the name and prefecture of a spot to another spot', () => {
  const misreadSpots = catalog.spots.filter((spot) => {
    const match = matchSpotName(spot.name, spot.prefectureCode);
    return match.status === 'exact' ? match.spot !== spot : !match.candidates.includes(spot);
  });

  expect(misreadSpots).toEqual([]);
});
