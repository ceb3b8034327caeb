import fc from 'fast-check';

import { toCalendarDate } from '../dates/calendarDate';
import { formatEraDate } from '../dates/japaneseEra';
import {
  DATE_ORDERS,
  findDateQuestion,
  findPossibleOrders,
  getPossibleDates,
  readSpreadsheetDate,
} from './spreadsheetDate';

const TODAY = '2026-10-01';
const read = (text: string) => readSpreadsheetDate(text, TODAY);
const readDates = (text: string) => getPossibleDates(read(text), DATE_ORDERS);

it.each([
  '2024/5/3',
  '2024-05-03',
  '2024.5.3',
  '20240503',
  '2024年5月3日',
  '2024年5月3日（金）',
  '2024年5月3日 金曜日',
  '２０２４／５／３',
  '令和6年5月3日',
  '令和六年五月三日',
  '㋿6年5月3日',
  'R6.5.3',
  'Ｒ０６／０５／０３',
  '3 May 2024',
  '3rd of May 2024',
  '03-May-24',
  'May 3, 2024',
  'Friday, 3 May 2024',
  '2024/05/03 23:30',
  '2024-05-03T23:30:00+09:00',
  '2024年5月3日14時30分',
  '2024年5月3日午前10時',
  '2024年5月3日(金)午後3時',
  '2024/5/3 金',
  '45415',
  '45415.75',
])('reads %s as 3 May 2024', (text) => {
  expect(readDates(text)).toEqual(['2024-05-03']);
});

it.each([
  ['令和元年5月1日', '2019-05-01'],
  ['平成二十三年十月二十日', '2011-10-20'],
  ['H元.5.3', '1989-05-03'],
  ['S63.12.31', '1988-12-31'],
  ['25/12/2023', '2023-12-25'],
  ['12/25/2023', '2023-12-25'],
  ['5/5/2024', '2024-05-05'],
])('reads %s as %s', (text, expectedDate) => {
  expect(readDates(text)).toEqual([expectedDate]);
});

it.each(['', 'spring 2018', '2024/5', '5月3日', '2024/2/30', '2024/13/1', '令和0年5月1日', '6.5.3'])(
  'finds no date in "%s"',
  (text) => {
    expect(readDates(text)).toEqual([]);
  },
);

it('gives both readings when day and month could be either way round', () => {
  expect(readDates('03/05/2024')).toEqual(['2024-05-03', '2024-03-05']);
});

it('takes the order from another date of the file that can only be read one way', () => {
  expect(findPossibleOrders(['03/05/2024', '25/12/2023', 'unreadable'].map(read))).toEqual(['dmy']);
});

it('still asks when the dates of a file disagree about the order', () => {
  const rows = ['25/12/2023', '12/25/2023', '03/05/2024'].map((date) => ({ date, dateReadings: read(date) }));

  const question = findDateQuestion(rows, findPossibleOrders(rows.map(({ dateReadings }) => dateReadings)));

  expect(question?.text).toBe('03/05/2024');
});

it('reads back every era date that the app writes', () => {
  const dates = fc
    .date({ min: new Date(1900, 0, 2), max: new Date(2040, 0, 1), noInvalidDate: true })
    .map(toCalendarDate);
  fc.assert(
    fc.property(dates, (date) => {
      expect(readDates(formatEraDate(date) ?? '')).toEqual([date]);
    }),
    { seed: 1 },
  );
});
