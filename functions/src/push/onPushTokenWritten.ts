import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore } from '../firebase';
import { deleteOlderDocuments } from '../firestore/deleteOlderDocuments';
import { TRIGGER_OPTIONS } from '../options';

/** The next account can sign in before the phone has removed the previous account's registration of this token. */
export const onPushTokenWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'pushTokens/{pushTokenId}' },
  async ({ data: change }) => {
    const token: unknown = change?.after.get('token');
    if (!change || typeof token !== 'string') return;

    const registrations = firestore.collection('pushTokens').where('token', '==', token);
    await deleteOlderDocuments(registrations, change.after, 'updateTime');
  },
);
