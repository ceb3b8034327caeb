import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { z } from 'zod';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { firestore } from '../firebase';
import { createActivityOnce } from './createActivityOnce';

const decidedRequestSchema = z.object({
  userId: z.string().min(1),
  name: z.string().min(1),
  status: z.enum(['approved', 'rejected']),
});

/** Tells the requester of the operator's decision. An approval is announced only once its spot exists. */
export async function createSpotRequestActivity(spotRequestId: string): Promise<void> {
  const snapshot = await firestore.collection('spotRequests').doc(spotRequestId).get();
  const request = parseSnapshot(decidedRequestSchema, snapshot);
  if (!request) return;

  const isApproved = request.status === 'approved';
  if (isApproved && !(await firestore.collection('spots').doc(spotRequestId).get()).exists) return;

  const kind = isApproved ? 'spotRequestApproved' : 'spotRequestRejected';
  await runAccountTransaction([request.userId], (transaction) =>
    createActivityOnce(transaction, {
      id: `${kind}_${spotRequestId}`,
      userId: request.userId,
      kind,
      spotRequestId,
      spotId: isApproved ? spotRequestId : null,
      spotName: request.name,
    }),
  );
}
