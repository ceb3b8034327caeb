import { createCatalog } from '@meguricho/domain/catalog/catalog';
import { searchRoutes } from '@meguricho/domain/search/routeSearch';
import { findResultSite } from '@meguricho/domain/search/siteSearch';
import { searchSpots, type SpotSearchOptions } from '@meguricho/domain/search/spotSearch';
import fc from 'fast-check';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import { buildSpot } from '../../tests/support/builders';
import { getSpot } from '../../tests/support/catalogSpots';

const catalog = loadBundledCatalog();

/** Returns each result as its name and prefecture code, such as `善通寺 37`. */
function search(query: string, options?: SpotSearchOptions): string[] {
  return searchSpots(catalog, query, options).map(({ spot }) => `${spot.name} ${spot.prefectureCode}`);
}

describe('by name', () => {
  it.each(['善通寺', 'ぜんつうじ', 'ｾﾞﾝﾂｳｼﾞ', 'Zentsū-ji', 'zentsuuji', 'zentsu ji', 'Zentsuji Temple'])(
    'known fault 15: finds Zentsū-ji first by %s',
    (query) => {
      expect(search(query)[0]).toBe('善通寺 37');
    },
  );

  it.each([
    ['an old kanji form', '淺草寺', '浅草寺 13'],
    ['an alias', '鹿苑寺', '金閣寺 26'],
    ['the middle of a name', '稲荷大', '伏見稲荷大社 26'],
    ['the last word of a name', 'inari taisha', '伏見稲荷大社 26'],
    ['a translated suffix', 'Kasuga Shrine', '春日大社 29'],
    ['a mistaken suffix', '伏見稲荷神社', '伏見稲荷大社 26'],
    ['a ruin suffix', '姫路城跡', '姫路城 28'],
    ['a mountain name', '五岳山誕生院善通寺', '善通寺 37'],
    ['an appended building', '大阪城天守閣', '大阪城 27'],
    ['words out of order', 'inari fushimi', '伏見稲荷大社 26'],
    ['a typo', 'itsukishima', '厳島神社 34'],
    ['an unknown extra word', 'tenryuji arashiyama', '天龍寺 26'],
  ])('finds a spot by %s', (_description, query, expected) => {
    expect(search(query)[0]).toBe(expected);
  });

  it('finds every tenth spot first by its name, reading and English name when the user stands there', () => {
    const missedNames = catalog.spots
      .filter((_, index) => index % 10 === 0)
      .flatMap((spot) =>
        [spot.name, spot.nameKana, spot.nameEn].filter(
          (name) => searchSpots(catalog, name ?? '', { origin: spot })[0]?.spot !== spot,
        ),
      );

    expect(missedNames).toEqual([]);
  });

  it('known fault 14: keeps the results of きよ while the next kana is composed', () => {
    expect(search('きよm')).toEqual(search('きよ'));
  });

  it.each(['', '  ', '🙏', 'xyzzy', '存在しない寺'])('finds nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'寺山十1 番no.(\\[|きんshi𠮷') }), (query) => {
        expect(search(query).length).toBeLessThanOrEqual(50);
      }),
      { seed: 1 },
    );
  });
});

describe('by name and place', () => {
  it.each([
    ['八坂神社 京都', '八坂神社 26'],
    ['hasedera kamakura', '長谷寺 14'],
    ['Hase-dera in Sakurai City', '長谷寺 29'],
    ['はせでら かまくら', '長谷寺 14'],
    ['鎌倉の長谷寺', '長谷寺 14'],
    ['高知県 大日寺', '大日寺 39'],
    ['kyoto temple', '清水寺 26'],
  ])('finds %s', (query, expected) => {
    expect(search(query)[0]).toBe(expected);
  });

  it('does not offer namesakes from elsewhere when the place has none', () => {
    expect(search('善通寺 青森')).toEqual([]);
  });
});

describe('by route', () => {
  it.each([
    ['四国 12', '焼山寺 36'],
    ['shikoku 12', '焼山寺 36'],
    ['四国第十二番札所', '焼山寺 36'],
    ['Shikoku 88 No. 12', '焼山寺 36'],
    ['temple 12', '焼山寺 36'],
    ['saigoku no. 1', '青岸渡寺 30'],
    ['坂東１３', '浅草寺 13'],
    ['秩父15番 母巣山 少林寺', '少林寺 11'],
    ['安芸国一宮', '厳島神社 34'],
    ['四国八十八ヶ所', '霊山寺 36'],
  ])('finds %s', (query, expected) => {
    expect(search(query)[0]).toBe(expected);
  });

  it('shows a result with the route whose number was asked for', () => {
    const { id } = getSpot('tokyo-senso-ji');

    expect(findResultSite(catalog, id, '坂東 13')?.route.name).toBe('坂東三十三観音');
    expect(findResultSite(catalog, id, '江戸 1')?.route.name).toBe('江戸三十三観音');
  });

  it.each(['しこく', 'Shikoku', 'お遍路', '四国88ヶ所'])(
    'finds the Shikoku 88 route first by %s',
    (query) => {
      expect(searchRoutes(catalog.routes, query)[0]?.nameEn).toBe('Shikoku 88 Temples');
    },
  );
});

describe('ranking', () => {
  it('puts the most popular namesake first when the location is unknown', () => {
    expect(search('清水寺')[0]).toBe('清水寺 26');
  });

  it('puts the nearest namesake first when the location is known', () => {
    expect(search('長谷寺', { origin: { lat: 35.31, lng: 139.55 } })[0]).toBe('長谷寺 14');
  });

  it('puts a better match above a nearer one', () => {
    const origin = getSpot('kagawa-zentsu-ji');
    const serverSpots = [buildSpot({ name: '浅草寺別院', lat: origin.lat, lng: origin.lng })];

    expect(search('浅草寺', { origin, serverSpots }).slice(0, 2)).toEqual(['浅草寺 13', '浅草寺別院 37']);
  });

  it('known fault 14: drops server results that answer an earlier query', () => {
    expect(search('浅草寺', { serverSpots: [buildSpot({ name: '清水観音堂' })] })).not.toContain(
      '清水観音堂 37',
    );
  });

  it('omits an archived spot, also when the server still returns it', () => {
    const spot = buildSpot();

    expect(
      searchSpots(createCatalog([{ ...spot, isArchived: true }], []), spot.name, { serverSpots: [spot] }),
    ).toEqual([]);
  });
});
