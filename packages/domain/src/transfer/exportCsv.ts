import Papa from 'papaparse';

import type { Catalog } from '../catalog/catalog';
import { getPrefecture } from '../geography/prefectures';
import type { Visit, VisitContent } from '../visits/visit';

export const EXPORT_CSV_COLUMNS = [
  'date',
  'place',
  'place_en',
  'category',
  'prefecture',
  'note',
  'private',
  'photos',
  'goshuin',
  'spot_id',
  'visit_id',
] as const;
type ExportCsvRow = Record<(typeof EXPORT_CSV_COLUMNS)[number], string | number>;

// Without a byte order mark, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Leading apostrophes are part of the match so that `unescapeCsvText` can always remove exactly one.
// Japanese Excel also evaluates the full-width operators.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** Removes the apostrophe that `formatVisitsCsv` puts before text that a spreadsheet would evaluate. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function formatVisitsCsv(
  visits: readonly (VisitContent & Pick<Visit, 'id'>)[],
  getSpot: Catalog['getSpot'],
): string {
  const rows = visits.map((visit) => {
    const spot = getSpot(visit.spotId);
    const row: ExportCsvRow = {
      date: visit.visitDate,
      place: spot?.name ?? '',
      place_en: spot?.nameEn ?? '',
      category: visit.category,
      prefecture: getPrefecture(visit.prefectureCode).name,
      note: visit.note,
      private: visit.isPrivate ? 'TRUE' : 'FALSE',
      photos: visit.photos.length,
      goshuin: visit.goshuin.length,
      spot_id: visit.spotId,
      visit_id: visit.id,
    };
    return EXPORT_CSV_COLUMNS.map((column) => row[column]);
  });
  return BYTE_ORDER_MARK + Papa.unparse([EXPORT_CSV_COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
