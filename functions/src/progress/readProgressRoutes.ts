import { routeSchema } from '@meguricho/domain/catalog/route';
import { parseSnapshot, parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';

import { firestore } from '../firebase';
import type { ProgressRoute } from './deriveAchievements';

const progressRouteSchema = routeSchema.pick({ id: true, spotIds: true, isArchived: true });

export async function readRoutesAtSpots(spotIds: readonly string[]): Promise<ProgressRoute[]> {
  const routes = await firestore
    .collection('routes')
    .where('spotIds', 'array-contains-any', spotIds)
    .select('spotIds', 'isArchived')
    .get();
  return parseSnapshots(progressRouteSchema, routes.docs);
}

/** A deleted route counts as archived. */
export async function readRoute(routeId: string): Promise<ProgressRoute> {
  const route = await firestore.collection('routes').doc(routeId).get();
  return parseSnapshot(progressRouteSchema, route) ?? { id: routeId, spotIds: [], isArchived: true };
}
