import { buildSpot } from '../../../../tests/support/builders';
import { getQuerySearchTokens, getSpotSearchTokens } from './searchTokens';

const spot = buildSpot({
  name: '正八幡神社',
  nameKana: 'しょうはちまんじんじゃ',
  municipality: '松山市',
  prefectureCode: 38,
});

function matchesSpot(query: string): boolean {
  return getQuerySearchTokens(query).some((token) => getSpotSearchTokens(spot).includes(token));
}

it.each(['正八', '正八幡神社', 'しょうはち', 'Shōhachiman Shrine', '正八幡神社 松山', '愛媛県 正八幡神社'])(
  'reaches the spot with the query %s',
  (query) => {
    expect(matchesSpot(query)).toBe(true);
  },
);

it('does not reach the spot with its name and another place', () => {
  expect(matchesSpot('正八幡神社 香川')).toBe(false);
});

it.each(['', '正', 'sh'])('makes no server query for "%s"', (query) => {
  expect(getQuerySearchTokens(query)).toEqual([]);
});

it('stays within the 30 values of an array-contains-any filter', () => {
  const query = Array.from({ length: 40 }, (_, index) => `w${index}`).join(' ');

  expect(getQuerySearchTokens(query).length).toBeLessThanOrEqual(30);
});

it('never cuts a rare kanji between its two UTF-16 units', () => {
  const tokens = getSpotSearchTokens(buildSpot({ name: '八𡈽神社' }));

  expect(tokens.filter((token) => /\p{Surrogate}/u.test(token))).toEqual([]);
});
