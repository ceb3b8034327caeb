import type { ReportForm } from '@meguricho/domain/community/moderationReport';
import { doc, type Firestore } from 'firebase/firestore';

import { setDocumentPresence } from '../firestore/setDocumentPresence';

export interface ModerationReport extends ReportForm {
  id: string;
  targetUserId: string;
  /** Null when the report is about the user. */
  visitId: string | null;
}

/** Sending the same `id` again does nothing, so a retry after a lost response leaves one report. */
export function sendModerationReport(firestore: Firestore, uid: string, { id, ...fields }: ModerationReport) {
  return setDocumentPresence(doc(firestore, 'moderationReports', id), true, {
    ...fields,
    userId: uid,
    status: 'pending',
  });
}
