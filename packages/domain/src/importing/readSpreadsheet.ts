import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { unescapeCsvText } from '../transfer/exportCsv';
import { parseHeader, type ColumnIndexes, type ColumnName } from './spreadsheetHeader';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;

const DELIMITERS = [',', '\t', ';'];
const MAX_ROWS_ABOVE_HEADER = 50;

/** Any other value makes the visit private, so that an unknown spelling never publishes one. */
const PUBLIC_VALUES = ['', 'false', 'no', 'n', '0', '-', 'public', '公開', 'いいえ'];

export interface SpreadsheetRow {
  /** As a spreadsheet program numbers it, counting title, header and empty rows. */
  rowNumber: number;
  place: string;
  date: string;
  prefecture: string;
  note: string;
  isPrivate: boolean;
  /** Empty unless the file is our own export. */
  spotId: string;
  /** Empty unless the file is our own export. */
  visitId: string;
  /** True when a cell lies beyond the last heading, which an unquoted delimiter causes. */
  hasExtraCells: boolean;
}

export type SpreadsheetError =
  { code: 'tooLarge' | 'tooManyRows' | 'noHeader' | 'noRows' } | { code: 'unclosedQuote'; rowNumber: number };

export type SpreadsheetResult = { rows: SpreadsheetRow[]; error?: never } | { error: SpreadsheetError };

interface Layout {
  delimiter: string;
  headerIndex: number;
  columns: ColumnIndexes;
  columnCount: number;
}

/** The delimiter is the one that splits a row into known headings; a title row would mislead a count of delimiters. */
function findLayout(text: string): Layout | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER });
    for (const [headerIndex, cells] of data.entries()) {
      const columns = parseHeader(cells);
      if (columns) return { delimiter, headerIndex, columns, columnCount: cells.length };
    }
  }
  return null;
}

function isBlank(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function readRow(
  cells: readonly string[],
  rowNumber: number,
  { columns, columnCount }: Layout,
): SpreadsheetRow {
  const readCell = (columnName: ColumnName) => cells[columns[columnName]]?.trim() ?? '';
  const isOwnExport = columns.spotId >= 0;

  return {
    rowNumber,
    place: isOwnExport ? unescapeCsvText(readCell('place')) : readCell('place'),
    date: readCell('date'),
    prefecture: readCell('prefecture'),
    note: isOwnExport ? unescapeCsvText(cells[columns.note] ?? '') : readCell('note'),
    isPrivate: !PUBLIC_VALUES.includes(readCell('isPrivate').normalize('NFKC').toLowerCase()),
    spotId: readCell('spotId'),
    visitId: readCell('visitId'),
    hasExtraCells: !isBlank(cells.slice(columnCount)),
  };
}

/** Reads the data rows of a CSV or TSV file in UTF-8, UTF-16 or Shift_JIS. */
export function readSpreadsheet(bytes: Uint8Array): SpreadsheetResult {
  if (bytes.length > MAX_IMPORT_BYTES) return { error: { code: 'tooLarge' } };

  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' }).replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  if (!layout) return { error: { code: 'noHeader' } };

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  // A quote that is not closed swallows the rows after it.
  const [quoteError] = errors;
  if (quoteError) return { error: { code: 'unclosedQuote', rowNumber: (quoteError.row ?? 0) + 1 } };

  const headerText = data[layout.headerIndex]?.join();
  const rows = data.flatMap((cells, index) =>
    index < layout.headerIndex || isBlank(cells) || cells.join() === headerText
      ? []
      : [readRow(cells, index + 1, layout)],
  );
  if (rows.length === 0) return { error: { code: 'noRows' } };
  if (rows.length > MAX_IMPORT_ROWS) return { error: { code: 'tooManyRows' } };
  return { rows };
}
