import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import Papa from 'papaparse';
import type { z } from 'zod';

/** Reads a UTF-8 CSV file with a header row. Throws an error that names the file, row, column and value. */
export function readCsvRows<Row>(
  path: string,
  rowSchema: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>,
): Row[] {
  const fileName = basename(path);
  const text = readFileSync(path, 'utf8').replace(/\r\n?/g, '\n');
  if (text.includes('\ufffd')) throw new Error(`${fileName} is not UTF-8; save it as "CSV UTF-8"`);

  const { data, errors, meta } = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (value) => value.trim().normalize('NFC'),
  });
  const missingColumns = Object.keys(rowSchema.shape).filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${fileName} row 1 must be the header; missing columns: ${missingColumns.join(', ')}`);
  }

  const formatLocation = (rowIndex: number) => `${fileName} row ${rowIndex + 2}`;
  if (errors[0]) throw new Error(`${formatLocation(errors[0].row ?? 0)}: ${errors[0].message}`);

  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;

    const problems = result.error.issues.map(({ path: [column], message }) => {
      return `${String(column)} is "${row[String(column)]}" (${message})`;
    });
    throw new Error(`${formatLocation(rowIndex)}: ${problems.join('; ')}`);
  });
}
