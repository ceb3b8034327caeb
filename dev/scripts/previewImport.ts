import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { createRowMatcher, resolveRow } from '@meguricho/domain/importing/matchRows';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  readSpreadsheet,
} from '@meguricho/domain/importing/readSpreadsheet';
import { DATE_ORDERS, findPossibleOrders } from '@meguricho/domain/importing/spreadsheetDate';

import { runCommand } from '../../catalog/lib/runCommand';
import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';

const USAGE = `Usage: npm run -s import:preview -- <file> [--date-order ${DATE_ORDERS.join('|')}]`;

const FILE_ERRORS = {
  tooLarge: `the file is larger than ${MAX_IMPORT_MEGABYTES} MB`,
  tooManyRows: `the file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows`,
  noHeader: 'no row has both a place heading and a date heading',
  noRows: 'the file has no rows under its header',
  unclosedQuote: 'a quotation mark is not closed',
};

const PRINTED_STATUSES = {
  matched: 'matched',
  ambiguousPlace: 'ambiguous',
  ambiguousDate: 'ambiguous',
  unmatched: 'unmatched',
  invalid: 'invalid',
};

/** Prints a JSON line for each data row, and to stderr the cause of each invalid row or undecided date. */
function previewImport(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (!filePath || positionals.length > 1 || dateOrder !== values['date-order']) throw new Error(USAGE);

  const result = readSpreadsheet(readFileSync(filePath));
  if (result.error) {
    const location = 'rowNumber' in result.error ? ` in row ${result.error.rowNumber}` : '';
    throw new Error(`${filePath}: ${FILE_ERRORS[result.error.code]}${location}`);
  }

  const today = toCalendarDate(new Date());
  const rows = result.rows.map(createRowMatcher(loadBundledCatalog(), today));
  const dateOrders = dateOrder
    ? [dateOrder]
    : findPossibleOrders(rows.map(({ dateReadings }) => dateReadings));

  for (const row of rows) {
    const resolution = resolveRow(row, dateOrders, today);
    const line = {
      status: PRINTED_STATUSES[resolution.status],
      name: row.spot?.name ?? row.place,
      prefectureCode: row.spot?.prefectureCode ?? row.prefectureCode,
      visitDate: resolution.visitDate,
      note: row.note,
    };
    console.log(JSON.stringify(line));
    if (resolution.status === 'invalid') console.error(`Row ${row.rowNumber}: ${resolution.cause}`);
    if (resolution.status === 'ambiguousDate') {
      console.error(`Row ${row.rowNumber}: date "${row.date}" has several readings; pass --date-order`);
    }
  }
}

void runCommand(() => previewImport(process.argv.slice(2)));
