import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../device/useIsOnline';
import type { SyncStatus } from './useJournal';

/** Returns one line on the entries that are being sent or are waiting, or null when there is none. */
export function useSyncProgressText({
  pendingCount,
  isSyncing,
  hasSyncFailed,
  upload,
}: SyncStatus): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (pendingCount === 0) return null;
  // Retries run in the background while offline, and must not make the text flicker.
  const isProbablyFailing = (!isOnline || hasSyncFailed) && !upload?.uploadedCount;
  if (!isSyncing || isProbablyFailing) return t('sync.pendingCount', { count: pendingCount });
  if (upload) return t('sync.uploading', { number: upload.uploadedCount + 1, total: upload.totalCount });
  return t('sync.sending', { count: pendingCount });
}
