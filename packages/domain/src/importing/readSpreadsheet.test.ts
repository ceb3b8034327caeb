import Encoding from 'encoding-japanese';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, readSpreadsheet } from './readSpreadsheet';

const JAPANESE_CSV = '参拝日,寺社名,メモ\r\n2024/5/3,霊山寺,発願\r\n';
const JAPANESE_ROWS = { rows: [{ date: '2024/5/3', place: '霊山寺', note: '発願' }] };

const readText = (text: string) => readSpreadsheet(Buffer.from(text));

it.each([
  ['UTF-8', Buffer.from(JAPANESE_CSV)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${JAPANESE_CSV}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${JAPANESE_CSV}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${JAPANESE_CSV}`, 'utf16le').swap16()],
  ['Shift_JIS', Buffer.from(Encoding.convert(Encoding.stringToCode(JAPANESE_CSV), 'SJIS', 'UNICODE'))],
])('reads %s', (_encoding, bytes) => {
  expect(readSpreadsheet(bytes)).toMatchObject(JAPANESE_ROWS);
});

it.each([',', '\t', ';'])('reads cells that are separated by %j', (delimiter) => {
  expect(readText(JAPANESE_CSV.replaceAll(',', delimiter))).toMatchObject(JAPANESE_ROWS);
});

it('finds the columns in any order and letter case', () => {
  const result = readText('NOTES,Visit Date (y/m/d), place ,Prefecture\nRain,2024/5/3,Ryozenji,Tokushima');

  expect(result).toMatchObject({
    rows: [{ note: 'Rain', date: '2024/5/3', place: 'Ryozenji', prefecture: 'Tokushima' }],
  });
});

it('reads the leftmost of two note columns', () => {
  expect(readText('参拝日,寺社名,メモ,Remarks\n2024/5/3,霊山寺,発願,checked')).toMatchObject(JAPANESE_ROWS);
});

it('reads the name and not the address when a file has both 場所 and 寺社名', () => {
  expect(readText('場所,参拝日,寺社名,メモ\n鳴門市,2024/5/3,霊山寺,発願')).toMatchObject(JAPANESE_ROWS);
});

it('skips a title and empty rows, and numbers rows as a spreadsheet does', () => {
  const result = readText('Temples, shrines, castles\n\nPlace;Date\n;\nRyozenji;2024/5/3\n\n');

  expect(result).toMatchObject({ rows: [{ place: 'Ryozenji', rowNumber: 5 }] });
});

it('treats an unknown value in the private column as private', () => {
  const result = readText('Place,Date,Private\na,1,FALSE\nb,1,\nc,1,WAHR');

  expect(result).toMatchObject({ rows: [{ isPrivate: false }, { isPrivate: false }, { isPrivate: true }] });
});

it('marks a row that an unquoted comma has split', () => {
  expect(readText('Place,Date,Note\nRyozenji,2024/5/3,wet, cold')).toMatchObject({
    rows: [{ hasExtraCells: true }],
  });
});

it.each([
  ['noHeader', 'Ryozenji,2024/5/3'],
  ['noHeader', ''],
  ['noRows', 'Place,Date\n\n'],
  ['tooManyRows', `Place,Date\n${'a,1\n'.repeat(MAX_IMPORT_ROWS + 1)}`],
  ['tooLarge', ' '.repeat(MAX_IMPORT_BYTES + 1)],
])('refuses a file as %s', (code, text) => {
  expect(readText(text).error).toEqual({ code });
});

it('names the row of a quotation mark that is not closed', () => {
  const result = readText('Place,Date,Note\na,1,fine\nb,1,"open\nc,1,lost');

  expect(result.error).toEqual({ code: 'unclosedQuote', rowNumber: 3 });
});
