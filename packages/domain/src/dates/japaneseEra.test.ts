import { formatEraDate } from './japaneseEra';

it.each([
  ['2024-05-03', '令和6年5月3日'],
  ['2020-01-01', '令和2年1月1日'],
  ['2019-05-01', '令和元年5月1日'],
  ['2019-04-30', '平成31年4月30日'],
  ['1989-01-08', '平成元年1月8日'],
  ['1989-01-07', '昭和64年1月7日'],
  ['1926-12-24', '大正15年12月24日'],
  ['1900-01-01', '明治33年1月1日'],
])('formats %s as %s', (date, expected) => {
  expect(formatEraDate(date)).toBe(expected);
});

it('has no era date before Meiji', () => {
  expect(formatEraDate('1867-01-01')).toBeNull();
});
