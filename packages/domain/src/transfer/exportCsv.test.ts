import fc from 'fast-check';
import Papa from 'papaparse';

import { buildSpot, buildVisit } from '../../../../tests/support/builders';
import type { Visit } from '../visits/visit';
import { EXPORT_CSV_COLUMNS, formatVisitsCsv, unescapeCsvText } from './exportCsv';

const spot = buildSpot({ name: '善通寺', nameEn: 'Zentsū-ji' });

function formatAndParse(overrides: Partial<Visit>) {
  const csv = formatVisitsCsv([buildVisit(overrides)], () => spot);
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0]!;
}

it('starts with a byte order mark and the header, also without visits', () => {
  expect(formatVisitsCsv([], () => spot)).toBe(`\uFEFF${EXPORT_CSV_COLUMNS.join(',')}`);
});

it('writes the place, date, prefecture and privacy of a visit', () => {
  expect(formatAndParse({ visitDate: '2024-05-03', isPrivate: true })).toMatchObject({
    date: '2024-05-03',
    place: '善通寺',
    place_en: 'Zentsū-ji',
    prefecture: '香川県',
    private: 'TRUE',
  });
});

it.each(['=1+1', '+81 90', '-5°C', '@temple', '＝感動', '=A1\nsecond line'])(
  'keeps the note %j as text',
  (note) => {
    expect(formatAndParse({ note }).note).toBe(`'${note}`);
  },
);

it('restores any note exactly', () => {
  const unit = fc.constantFrom("'", '=', '-', '"', ',', '\n', '\r', '\t', ' ', '寺', '𠮷');
  fc.assert(
    fc.property(fc.string({ unit }), (note) => {
      expect(unescapeCsvText(formatAndParse({ note }).note!)).toBe(note);
    }),
    { seed: 1, numRuns: 500 },
  );
});
