import type { ReportForm } from '@meguricho/domain/community/moderationReport';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { sendModerationReport, type ModerationReport } from '../../services/community/moderationReports';

export type ReportTarget = Pick<ModerationReport, 'targetUserId' | 'visitId'>;

/** One mounted form makes one report, however often it is retried. */
export function useSendReport(target: ReportTarget) {
  const { firestore } = useServices();
  const { uid } = useSession();
  const [reportId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (form: ReportForm) =>
      sendModerationReport(firestore, uid, { id: reportId, ...target, ...form }),
  });
}
