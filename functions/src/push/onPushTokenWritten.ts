import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore } from '../firebase';
import { deleteOlderDocuments } from '../firestore/deleteOlderDocuments';
import { TRIGGER_OPTIONS } from '../options';

/**
 * A phone that signs out offline cannot delete its token. When the next account registers that token,
 * the previous account must stop sending notifications to the phone.
 */
export const onPushTokenWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'pushTokens/{pushTokenId}' },
  async ({ data: change }) => {
    const token: unknown = change?.after.get('token');
    if (!change || typeof token !== 'string') return;

    const registrations = firestore.collection('pushTokens').where('token', '==', token);
    await deleteOlderDocuments(registrations, change.after, 'updateTime');
  },
);
