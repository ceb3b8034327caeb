import { routeSchema } from '@meguricho/domain/catalog/route';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { xor } from 'es-toolkit/array';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { refreshRouteProgress } from '../progress/refreshRouteProgress';
import { hasFieldValues, needsNewTimestamp, parseOrWarn, restoreAsArchived } from './catalogDocuments';

const membershipSchema = routeSchema.pick({ spotIds: true, isArchived: true });

function refreshSpotRouteIds(spotId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const spot = await transaction.get(firestore.doc(`spots/${spotId}`));
    const routes = await transaction.get(
      firestore.collection('routes').where('spotIds', 'array-contains', spotId).select(),
    );
    const routeIds = routes.docs.map((route) => route.id).sort();
    if (spot.exists && !hasFieldValues(spot, { routeIds })) transaction.update(spot.ref, { routeIds });
  });
}

export const onRouteWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'routes/{routeId}' },
  async ({ data, params }) => {
    if (!data) return;
    if (!data.after.exists) return restoreAsArchived(data.before);

    if (parseOrWarn(routeSchema, data.after) && needsNewTimestamp(routeSchema, data)) {
      await data.after.ref.update({ updatedAt: FieldValue.serverTimestamp() });
    }

    const previous = parseSnapshot(membershipSchema, data.before);
    const current = parseSnapshot(membershipSchema, data.after);
    const changedSpotIds = xor(previous?.spotIds ?? [], current?.spotIds ?? []);
    await Promise.all(changedSpotIds.map(refreshSpotRouteIds));
    if (changedSpotIds.length > 0 || previous?.isArchived !== current?.isArchived) {
      await refreshRouteProgress(params.routeId);
    }
  },
);
