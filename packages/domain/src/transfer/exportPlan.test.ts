import {
  buildGoshuin,
  buildImage,
  buildRoute,
  buildSpot,
  buildVisit,
} from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { planExport, type ExportSource } from './exportPlan';

const spot = buildSpot({ name: '善通寺' });
const route = buildRoute([spot.id], { name: '四国八十八箇所' });

function buildPlan(overrides: Partial<ExportSource>) {
  const source = {
    profile: { displayName: 'Aoi' },
    visits: [],
    bookmarks: [],
    stampBooks: [],
    routeCircuits: [],
    catalog: createCatalog([spot], [route]),
    ...overrides,
  };
  return planExport(source, new Date(0));
}

it('names images by visit, date, place and the user’s order', () => {
  const visit = buildVisit({
    spotId: spot.id,
    photos: [buildImage(), buildImage()],
    goshuin: [buildGoshuin()],
  });

  expect(buildPlan({ visits: [visit] }).images.map(({ path }) => path)).toEqual([
    'photos/0001_2024-05-03_善通寺_1.jpg',
    'photos/0001_2024-05-03_善通寺_2.jpg',
    'goshuin/0001_2024-05-03_善通寺_1.jpg',
  ]);
});

it('gives the images of two visits to one place on one day different paths', () => {
  const visits = [1, 2].map(() => buildVisit({ spotId: spot.id, photos: [buildImage()] }));

  expect(new Set(buildPlan({ visits }).images.map(({ path }) => path)).size).toBe(2);
});

it('replaces characters that a file system refuses in a place name', () => {
  const catalog = createCatalog([{ ...spot, name: '../A: "B"?' }], []);
  const visits = [buildVisit({ spotId: spot.id, photos: [buildImage()] })];

  expect(buildPlan({ catalog, visits }).images[0]?.path).toBe('photos/0001_2024-05-03____A___B___1.jpg');
});

it('exports a visit whose spot is not on the device', () => {
  const { json } = buildPlan({ visits: [buildVisit({ spotId: 'unknown' })] });

  expect(JSON.parse(json).visits).toMatchObject([{ spot: { id: 'unknown', prefectureCode: 37 } }]);
});

it('includes bookmarks, stamp books and circuits in the JSON', () => {
  const { json } = buildPlan({
    bookmarks: [{ id: 'bookmark', createdAt: 0, spotId: spot.id }],
    stampBooks: [{ id: 'book', createdAt: 0, name: '納経帳' }],
    routeCircuits: [
      { id: 'circuit', createdAt: 0, routeId: route.id, startDate: '2026-03-01', direction: 'reverse' },
    ],
  });

  expect(JSON.parse(json)).toMatchObject({
    bookmarks: [{ spot: { name: '善通寺' } }],
    stampBooks: [{ id: 'book', name: '納経帳' }],
    routeCircuits: [{ route: { name: '四国八十八箇所' }, startDate: '2026-03-01', direction: 'reverse' }],
  });
});

it('leaves media URLs out of the JSON', () => {
  const visits = [buildVisit({ photos: [buildImage({ url: 'https://media.example/secret' })] })];

  expect(buildPlan({ visits }).json).not.toContain('media.example');
});
