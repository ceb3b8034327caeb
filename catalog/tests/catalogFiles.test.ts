import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { spotSchema } from '@meguricho/domain/catalog/spot';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import { getRoute } from '../../tests/support/catalogSpots';
import { getSpotId } from '../lib/catalogIds';
import { readCatalogFiles } from '../lib/readCatalogFiles';
import { formatSnapshot, SNAPSHOT_PATH } from '../lib/snapshotFile';

const files = readCatalogFiles();

describe('the catalogue', () => {
  it('has more than 100 routes, each with sites numbered from 1 without a gap', () => {
    const brokenRoutes = files.routes.filter(
      ({ sites }) => sites.length < 2 || sites.some((site, index) => site.orderNo !== index + 1),
    );

    expect(files.routes.length).toBeGreaterThan(100);
    expect(brokenRoutes).toEqual([]);
  });

  it('has spots in all 47 prefectures', () => {
    expect(new Set(files.spots.map((spot) => spot.prefectureCode)).size).toBe(47);
  });

  it('places every spot in Japan', () => {
    expect(files.spots.filter(({ lat, lng }) => lat < 24 || lat > 46 || lng < 122 || lng > 146)).toEqual([]);
  });

  it('gives every spot a hiragana reading, an English name and a municipality', () => {
    const incompleteSpots = files.spots.filter(
      (spot) => !/^[ぁ-ゖー・ ]+$/.test(spot.nameKana ?? '') || !spot.nameEn || !spot.municipality,
    );

    expect(incompleteSpots).toEqual([]);
  });

  it.each([
    ['temple', /[寺院]$/],
    ['shrine', /(神社|大社|宮)$/],
    ['castle', /城$/],
  ])('classes as %s every spot whose name says so', (category, suffix) => {
    expect(files.spots.filter((spot) => suffix.test(spot.name) && spot.category !== category)).toEqual([]);
  });

  it.each([
    ['shikoku-88', 88],
    ['saigoku-33', 33],
  ])('lists all sites of %s', (routeKey, siteCount) => {
    expect(getRoute(routeKey).siteCount).toBe(siteCount);
  });

  it('known fault 22: counts a temple once when a route lists it twice', () => {
    const { sites, siteCount } = getRoute('kamakura-24-jizo');

    expect(siteCount).toBeLessThan(sites.length);
    expect(siteCount).toBe(new Set(sites.map((site) => site.spotId)).size);
  });

  it('keeps the ids that released apps and stored visits use', () => {
    expect(getSpotId('hokkaido-goryokaku')).toBe('8206200c-d7f6-5f5d-bd76-b040de4f5d69');
  });
});

describe('the bundled snapshot', () => {
  it('is current; run `npm run catalog:build` after changing the files or the search keys', () => {
    expect(readFileSync(SNAPSHOT_PATH, 'utf8') === formatSnapshot(files)).toBe(true);
  });

  it('decodes to the content of the files', () => {
    const { spots, routes } = loadBundledCatalog();

    expect({ spots, routes }).toEqual({
      spots: files.spots.map((spot) => spotSchema.parse(spot)),
      routes: files.routes,
    });
  });
});

describe('reading edited files', () => {
  const directory = mkdtempSync(join(tmpdir(), 'catalog-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function readWithEdit(editedName: string, editText: (text: string) => string | Buffer) {
    for (const name of ['spots.csv', 'routes.csv', 'route_sites.csv']) {
      const text = readFileSync(join(__dirname, '..', name), 'utf8');
      writeFileSync(join(directory, name), name === editedName ? editText(text) : text);
    }
    return readCatalogFiles(directory);
  }

  it('accepts the byte order mark, line ends and empty rows of a spreadsheet program', () => {
    const { routes } = readWithEdit('routes.csv', (text) => `\ufeff${text.replaceAll('\n', '\r\n')},,,\r\n`);

    expect(routes).toEqual(files.routes);
  });

  it('names the row, column and value of a bad cell', () => {
    expect(() => readWithEdit('spots.csv', (text) => text.replace('41.79694', '41.79694N'))).toThrow(
      'spots.csv row 3: lat is "41.79694N"',
    );
  });

  it('rejects a repeated key', () => {
    expect(() =>
      readWithEdit('spots.csv', (text) => text.replace('hokkaido-funadama-shrine', 'hokkaido-goryokaku')),
    ).toThrow('"hokkaido-goryokaku" more than once');
  });

  it('rejects a site whose spot does not exist', () => {
    expect(() => readWithEdit('route_sites.csv', (text) => `${text}shikoku-88,89,,,no-such-spot\n`)).toThrow(
      'spot_key "no-such-spot"',
    );
  });

  it('rejects another encoding', () => {
    expect(() => readWithEdit('routes.csv', (text) => Buffer.from(text, 'utf16le'))).toThrow('not UTF-8');
  });
});
