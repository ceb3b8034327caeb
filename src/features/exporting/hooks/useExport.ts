import type { ExportSource } from '@meguricho/domain/transfer/exportPlan';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useJournal } from '../../../hooks/journal/useJournal';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import {
  ExportCancelledError,
  writeExportArchive,
  type ExportProgress,
} from '../../../services/exporting/writeExportArchive';

export function useExport(source: ExportSource) {
  const { t } = useTranslation();
  const { fileStore, mediaStore, shareSheet } = useServices();
  const { uid } = useSession();
  const { getVisits } = useJournal();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  const exportMutation = useMutation({
    // Runs in one scope are serial, so a cancelled export's clean-up cannot remove the next one's file.
    scope: { id: 'export' },
    mutationFn: (signal: AbortSignal) =>
      writeExportArchive({ fileStore, mediaStore, uid, source, getVisits, signal, onProgress: setProgress }),
  });
  const { isPending: isRunning, error } = exportMutation;

  const shareMutation = useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile(uri, 'application/zip'),
    onError: () => showToast('error', t('exporting.done.shareFailed')),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  useLeaveGuard(isRunning, {
    title: t('exporting.running.stopTitle'),
    confirmLabel: t('exporting.running.stop'),
    cancelLabel: t('exporting.running.keepGoing'),
  });

  function startExport() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setProgress(null);
    exportMutation.mutate(abortControllerRef.current.signal);
  }

  return {
    isRunning,
    progress,
    archive: exportMutation.data,
    hasFailed: error !== null && !(error instanceof ExportCancelledError),
    isSharing: shareMutation.isPending,
    startExport,
    cancelExport: () => abortControllerRef.current?.abort(),
    shareArchive: shareMutation.mutate,
  };
}
