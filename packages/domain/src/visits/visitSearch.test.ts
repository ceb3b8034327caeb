import { buildSpot, buildVisitContent } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { EMPTY_VISIT_FILTER, type VisitFilter } from './visitFilter';
import { listVisitYears, searchVisits } from './visitSearch';

const temple = buildSpot({ name: '善通寺', nameKana: 'ぜんつうじ', nameEn: 'Zentsū-ji' });
const castle = buildSpot({ name: '姫路城', nameEn: 'Himeji Castle', category: 'castle', prefectureCode: 28 });
const catalog = createCatalog([temple, castle], []);

const rainyVisit = buildVisitContent(temple, { note: 'Heavy RAIN, ate ｳﾄﾞﾝ', visitDate: '2024-06-01' });
const sunnyVisit = buildVisitContent(temple, { note: 'Sunny', visitDate: '2023-05-01' });
const castleVisit = buildVisitContent(castle, { note: '桜が満開 (rain later)', visitDate: '2023-04-01' });
const visits = [rainyVisit, sunnyVisit, castleVisit];

function search(query: string, filter: Partial<VisitFilter> = {}) {
  return searchVisits(visits, catalog, query, { ...EMPTY_VISIT_FILTER, ...filter });
}

it('returns every visit for a blank query', () => {
  expect(search(' 　')).toEqual(visits);
});

it.each(['善通寺', 'ぜんつう', 'zentsuji', 'Zentsuji Temple', '香川'])('finds a place by "%s"', (query) => {
  expect(search(query)).toEqual([rainyVisit, sunnyVisit]);
});

it.each([
  ['heavy rain', rainyVisit],
  ['ウドン', rainyVisit],
  ['満開', castleVisit],
  ['(', castleVisit],
])('finds a note by "%s"', (query, visit) => {
  expect(search(query)).toEqual([visit]);
});

it('combines a place with a word of the note', () => {
  expect(search('zentsuji rain')).toEqual([rainyVisit]);
});

it('keeps its results while a kana is being composed', () => {
  expect(search('ウドn')).toEqual([rainyVisit]);
});

it('applies the filter together with the query', () => {
  expect(search('rain', { year: 2023 })).toEqual([castleVisit]);
});

it('finds the note of a visit whose spot is not on the device', () => {
  expect(searchVisits(visits, createCatalog([], []), 'sunny', EMPTY_VISIT_FILTER)).toEqual([sunnyVisit]);
});

it('lists each year once, latest first', () => {
  expect(listVisitYears(visits)).toEqual([2024, 2023]);
});
