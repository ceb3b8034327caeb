import {
  MAX_IMPORT_BYTES,
  readSpreadsheet,
  type SpreadsheetResult,
} from '@meguricho/domain/importing/readSpreadsheet';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileStore } from './FileStore';

/** Resolves to null when the user cancels, and rejects when the file cannot be read. */
export async function pickSpreadsheet(
  fileStore: FileStore,
): Promise<(SpreadsheetResult & { fileName: string }) | null> {
  // No type filter: Android's file providers give CSV files many different MIME types.
  const file = (await getDocumentAsync()).assets?.[0];
  if (!file) return null;

  // Checked before reading, so that a video picked by mistake is not loaded into memory.
  if ((file.size ?? 0) > MAX_IMPORT_BYTES) return { fileName: file.name, error: { code: 'tooLarge' } };
  return { fileName: file.name, ...readSpreadsheet(await fileStore.readBytes(file.uri)) };
}
