import { parseOverpassResponse } from '../lib/osm/overpassResponse';
import { convertElements, skipDuplicates } from '../lib/osm/planImport';
import { readCatalogFiles } from '../lib/readCatalogFiles';

const existingSpots = readCatalogFiles().spots;
const SHRINE_TAGS = { amenity: 'place_of_worship', religion: 'shinto', name: '若宮神社' };
const TEMPLE_TAGS = { amenity: 'place_of_worship', religion: 'buddhist' };
const IN_KAGAWA = { lat: 34.25, lon: 133.95 };
const AT_ZENTSUJI = { lat: 34.2255, lon: 133.7745 };

function buildNode(fields: object = {}) {
  return { type: 'node', id: 1, ...IN_KAGAWA, tags: SHRINE_TAGS, ...fields };
}

function planImport(elements: object[], prefectureCode: number | null = null) {
  const candidates = convertElements(parseOverpassResponse(JSON.stringify({ elements })), prefectureCode);
  return skipDuplicates(candidates, existingSpots);
}

it('converts a node with its reading, English name, article and prefecture', () => {
  const tags = {
    ...SHRINE_TAGS,
    'name:ja-Hira': 'わかみやじんじゃ',
    'name:en': 'Wakamiya',
    wikipedia: 'ja:若宮神社 (香川)',
  };

  expect(planImport([buildNode({ tags })]).spots).toMatchObject([
    {
      name: '若宮神社',
      nameKana: 'わかみやじんじゃ',
      nameEn: 'Wakamiya',
      wikiTitle: '若宮神社 (香川)',
      category: 'shrine',
      prefectureCode: 37,
      osmId: 'node/1',
    },
  ]);
});

it('takes the centre of a way from its nodes when it has no center', () => {
  const { spots } = planImport([
    { type: 'way', id: 1, nodes: [2, 3], tags: SHRINE_TAGS },
    { type: 'node', id: 2, lat: 34.2, lon: 133.9 },
    { type: 'node', id: 3, lat: 34.3, lon: 134 },
  ]);

  expect(spots).toMatchObject([{ lat: 34.25, lng: 133.95 }]);
});

it.each([
  ['unnamed', buildNode({ tags: TEMPLE_TAGS })],
  ['generic name', buildNode({ tags: { ...TEMPLE_TAGS, name: '本堂' } })],
  ['part of a castle', buildNode({ tags: { historic: 'castle', name: '巽櫓' } })],
  ['not a shrine, temple or castle', buildNode({ tags: { ...SHRINE_TAGS, religion: 'christian' } })],
  ['no coordinates', { type: 'way', id: 1, nodes: [2], tags: SHRINE_TAGS }],
  ['outside Japan', buildNode({ lat: 21.3, lon: -157.8 })],
  ['duplicate', buildNode({ ...AT_ZENTSUJI, tags: { ...TEMPLE_TAGS, name: '五岳山善通寺 金堂' } })],
])('skips an element and reports "%s"', (reason, element) => {
  expect(planImport([element])).toMatchObject({ spots: [], skipped: [{ reason }] });
});

it('skips an element far outside the given prefecture', () => {
  expect(planImport([buildNode()], 13).skipped).toMatchObject([{ reason: 'outside the prefecture' }]);
});

it('adds one spot for the node and the outline of one shrine', () => {
  const outline = { type: 'way', id: 1, center: { lat: 34.2502, lon: 133.95 }, tags: SHRINE_TAGS };

  expect(planImport([buildNode(), outline]).spots).toHaveLength(1);
});

it('adds namesakes in neighbouring villages', () => {
  expect(planImport([buildNode(), buildNode({ id: 2, lat: 34.256 })]).spots).toHaveLength(2);
});

it('adds a sub-temple that shares the coordinates of an existing spot', () => {
  expect(
    planImport([buildNode({ ...AT_ZENTSUJI, tags: { ...TEMPLE_TAGS, name: '観智院' } })]).spots,
  ).toHaveLength(1);
});

it('rejects a response that Overpass cut short', () => {
  const json = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' });

  expect(() => parseOverpassResponse(json)).toThrow('incomplete');
});

it('rejects JSON that is not an Overpass response', () => {
  expect(() => parseOverpassResponse('{"type":"FeatureCollection"}')).toThrow('at elements');
});
