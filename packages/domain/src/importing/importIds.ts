import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import type { SpreadsheetRow } from './readSpreadsheet';

const IMPORT_NAMESPACE = parseUuid('6f1d3c52-8a47-4b9e-b2d6-0c5e7a91f438');

/**
 * Returns a function to call for each row of one file, in order. A row's visit id depends only on the user and
 * the row's text, so two phones that import the same file write the same visits, even while both are offline.
 */
export function createImportIdGenerator(uid: string): (row: SpreadsheetRow) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ visitId, place, prefecture, date, note }) => {
    const rowKey = JSON.stringify(visitId ? [visitId] : [place, prefecture, date, note]);
    const occurrence = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrence + 1);
    return createNameBasedUuid(`${uid}/${rowKey}/${occurrence}`, IMPORT_NAMESPACE);
  };
}

/** The id of a deleted visit can never be used again, so a row that is imported again takes the next in a fixed chain. */
export function skipDeletedIds(importId: string, isVisitDeleted: (visitId: string) => boolean): string {
  return isVisitDeleted(importId)
    ? skipDeletedIds(createNameBasedUuid(importId, IMPORT_NAMESPACE), isVisitDeleted)
    : importId;
}
