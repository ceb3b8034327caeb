import { spotSchema } from '@meguricho/domain/catalog/spot';
import { deriveUnbundledSpotFields } from '@meguricho/domain/catalog/spotIndexFields';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { createSpotRequestActivity } from '../activities/createSpotRequestActivity';
import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { parseOrWarn } from './catalogDocuments';

/** The spot takes the request's id, and any spot fields that the operator added to it, such as `nameKana`. */
function createApprovedSpot(requestReference: DocumentReference): Promise<void> {
  const spotReference = firestore.doc(`spots/${requestReference.id}`);
  return firestore.runTransaction(async (transaction) => {
    const request = await transaction.get(requestReference);
    if (request.get('status') !== 'approved' || (await transaction.get(spotReference)).exists) return;

    const spot = parseOrWarn(spotSchema, request);
    if (!spot) return;
    transaction.create(spotReference, {
      ...deriveUnbundledSpotFields(spot),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

export const onSpotRequestUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'spotRequests/{spotRequestId}' },
  async ({ data, params }) => {
    if (!data) return;
    await createApprovedSpot(data.after.ref);
    await createSpotRequestActivity(params.spotRequestId);
  },
);
