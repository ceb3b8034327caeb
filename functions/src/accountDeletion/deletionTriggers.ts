import { FUNCTIONS_REGION } from '@meguricho/domain/firestore/functionsRegion';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { deleteAccount } from './deleteAccount';

export const onDeletionRequestCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'deletionRequests/{userId}', timeoutSeconds: 540 },
  ({ params }) => deleteAccount(params.userId),
);

export const finishPendingDeletions = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every day 03:00', timeZone: 'Asia/Tokyo', timeoutSeconds: 1800 },
  async () => {
    const requests = await firestore.collection('deletionRequests').where('status', '==', 'pending').get();

    // One failing account must not postpone the others.
    const results = await Promise.allSettled(requests.docs.map((request) => deleteAccount(request.id)));
    const errors = results.flatMap((result): unknown[] =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} of ${requests.size} pending deletions failed`);
    }
  },
);
