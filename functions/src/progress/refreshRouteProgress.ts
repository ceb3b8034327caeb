import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { visitSchema } from '@meguricho/domain/visits/visit';

import { firestore } from '../firebase';
import { readRoute } from './readProgressRoutes';
import { refreshProgress } from './refreshProgress';

async function findCompleterIds(routeId: string): Promise<string[]> {
  const { docs } = await firestore
    .collection('progress')
    .where('completedRouteIds', 'array-contains', routeId)
    .select()
    .get();
  return docs.map((progress) => progress.id);
}

async function findVisitorIds(spotId: string): Promise<string[]> {
  const { docs } = await firestore.collection('visits').where('spotId', '==', spotId).select('userId').get();
  return parseSnapshots(visitSchema.pick({ userId: true }), docs).map((visit) => visit.userId);
}

/** Decides again who has completed a route, after its sites changed or it was archived or deleted. */
export async function refreshRouteProgress(routeId: string): Promise<void> {
  const route = await readRoute(routeId);
  // Whoever completes the route now has visited each of its spots, so the visitors of one are enough.
  const lastSpotId = route.spotIds.at(-1);
  const candidateIds = lastSpotId ? await findVisitorIds(lastSpotId) : [];

  for (const userId of new Set([...(await findCompleterIds(routeId)), ...candidateIds])) {
    await refreshProgress(userId, { routes: [route], savedSpot: null });
  }
}
