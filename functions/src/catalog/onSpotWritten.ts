import { spotSchema, type Spot } from '@meguricho/domain/catalog/spot';
import { deriveSpotIndexFields } from '@meguricho/domain/catalog/spotIndexFields';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import { chunk } from 'es-toolkit/array';
import { FieldValue, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { hasFieldValues, needsNewTimestamp, parseOrWarn, restoreAsArchived } from './catalogDocuments';

const VISITS_PER_TRANSACTION = 200;

const storedSpotSchema = spotSchema.extend({
  isBundled: z.boolean().default(false),
  routeIds: z.array(z.string()).default([]),
});

function deriveFields(spot: z.infer<typeof storedSpotSchema>) {
  return {
    ...deriveSpotIndexFields(spot),
    // A query omits a document that lacks one of its fields, so the defaults are stored.
    popularity: spot.popularity,
    routeIds: spot.routeIds,
    // Every site of a route must be available offline.
    isBundled: spot.isBundled || spot.routeIds.length > 0,
  };
}

function refreshDerivedFields(reference: DocumentReference): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const spot = parseSnapshot(storedSpotSchema, await transaction.get(reference));
    if (spot)
      transaction.update(reference, { ...deriveFields(spot), updatedAt: FieldValue.serverTimestamp() });
  });
}

/** Copies the spot's current fields to its visits. The visit trigger then recomputes each owner's progress. */
async function refreshVisits(spotReference: DocumentReference): Promise<void> {
  const visits = await firestore.collection('visits').where('spotId', '==', spotReference.id).select().get();
  for (const visitChunk of chunk(visits.docs, VISITS_PER_TRANSACTION)) {
    await firestore.runTransaction(async (transaction) => {
      const spot = parseSnapshot(spotSchema, await transaction.get(spotReference));
      if (!spot) return;

      const spotFields = getVisitSpotFields(spot);
      for (const visit of await transaction.getAll(...visitChunk.map(({ ref }) => ref))) {
        if (visit.get('spotId') !== spot.id || hasFieldValues(visit, spotFields)) continue;
        transaction.update(visit.ref, { ...spotFields, updatedAt: FieldValue.serverTimestamp() });
      }
    });
  }
}

function affectsVisits(before: DocumentSnapshot, spot: Spot): boolean {
  const previous = parseSnapshot(spotSchema, before);
  return (
    before.exists && (previous?.category !== spot.category || previous.prefectureCode !== spot.prefectureCode)
  );
}

export const onSpotWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'spots/{spotId}' },
  async ({ data }) => {
    if (!data) return;
    if (!data.after.exists) return restoreAsArchived(data.before);

    const spot = parseOrWarn(storedSpotSchema, data.after);
    if (!spot) return;

    if (needsNewTimestamp(storedSpotSchema, data) || !hasFieldValues(data.after, deriveFields(spot))) {
      await refreshDerivedFields(data.after.ref);
    }
    if (affectsVisits(data.before, spot)) await refreshVisits(data.after.ref);
  },
);
