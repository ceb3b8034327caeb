import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { createImportIdGenerator } from '@meguricho/domain/importing/importIds';
import type { ImportRow } from '@meguricho/domain/importing/importReview';
import { createRowMatcher } from '@meguricho/domain/importing/matchRows';
import type { SpreadsheetError, SpreadsheetRow } from '@meguricho/domain/importing/readSpreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { pickSpreadsheet } from '../../../services/files/pickSpreadsheet';

const PROGRESS_INTERVAL_MS = 200;

export type SpreadsheetFile =
  | { status: 'none' }
  | { status: 'matching'; matchedCount: number; rowCount: number }
  | { status: 'refused'; fileName: string; error: SpreadsheetError }
  | { status: 'ready'; fileName: string; rows: readonly ImportRow[] };

function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets the user pick a file, and matches its rows in batches so that the screen can show progress. */
export function useSpreadsheetFile() {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { uid } = useSession();
  const catalog = useCatalog();
  const [file, setFile] = useState<SpreadsheetFile>({ status: 'none' });

  async function matchRows(rows: readonly SpreadsheetRow[]): Promise<ImportRow[]> {
    const matchRow = createRowMatcher(catalog, toCalendarDate(new Date()));
    const createImportId = createImportIdGenerator(uid);
    const importRows: ImportRow[] = [];
    let nextProgressTime = 0;
    for (const row of rows) {
      if (performance.now() >= nextProgressTime) {
        setFile({ status: 'matching', matchedCount: importRows.length, rowCount: rows.length });
        await yieldToRenderer();
        nextProgressTime = performance.now() + PROGRESS_INTERVAL_MS;
      }
      importRows.push({ ...matchRow(row), importId: createImportId(row) });
    }
    return importRows;
  }

  async function chooseFile() {
    const picked = await pickSpreadsheet(fileStore).catch(() =>
      showToast('error', t('importing.errors.unreadable')),
    );
    if (!picked) return;

    const { fileName } = picked;
    if (picked.error) setFile({ status: 'refused', fileName, error: picked.error });
    else setFile({ status: 'ready', fileName, rows: await matchRows(picked.rows) });
  }

  return { file, chooseFile };
}
