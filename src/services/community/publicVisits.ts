import { spotSchema } from '@meguricho/domain/catalog/spot';
import type { PublicVisit } from '@meguricho/domain/community/publicVisit';
import type { VisitScope } from '@meguricho/domain/community/visitScope';
import { parseSnapshot, parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { visitSchema, type Visit } from '@meguricho/domain/visits/visit';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';

import { fetchDocumentsById } from '../firestore/inQueries';
import { isPermissionDenied } from '../firestore/isPermissionDenied';
import { runWithTimeout } from '../runWithTimeout';
import { fetchLikedVisitIds } from './likes';
import { fetchPageDocuments, getNextCursor, PAGE_SIZE, type Page, type PageCursor } from './paging';
import { fetchUsers } from './users';
import { buildVisitQueries, mergeVisitResults } from './visitQueries';

export interface VisitViewer {
  firestore: Firestore;
  uid: string;
  isSpotOnDevice: (spotId: string) => boolean;
}

/** Omits a visit whose author has been deleted. */
export async function fetchCardDetails(
  { firestore, uid, isSpotOnDevice }: VisitViewer,
  visits: readonly Visit[],
  storedLikedIds: readonly string[] = [],
): Promise<PublicVisit[]> {
  const authorIds = visits.map((visit) => visit.userId);
  const visitIds = visits.map((visit) => visit.id);
  const missingSpotIds = visits.map((visit) => visit.spotId).filter((spotId) => !isSpotOnDevice(spotId));

  const [authorsById, likedVisitIds, spotsById] = await Promise.all([
    fetchUsers(firestore, authorIds),
    fetchLikedVisitIds(firestore, uid, visitIds, storedLikedIds),
    fetchDocumentsById(firestore, 'spots', spotSchema, missingSpotIds),
  ]);

  return visits.flatMap((visit) => {
    const author = authorsById.get(visit.userId);
    if (!author) return [];
    return {
      ...visit,
      author,
      spot: spotsById.get(visit.spotId) ?? null,
      isLiked: likedVisitIds.has(visit.id),
    };
  });
}

/** Takes two sequential round trips, however many `userIds` the scope has, and a third when a stored like is gone. */
export async function fetchVisitPage(
  viewer: VisitViewer,
  scope: VisitScope,
  cursor: PageCursor | null,
  storedLikedIds?: readonly string[],
): Promise<Page<PublicVisit>> {
  const results = await Promise.all(
    buildVisitQueries(viewer.firestore, scope).map((visits) => fetchPageDocuments(visits, cursor)),
  );
  const snapshots = mergeVisitResults(results).slice(0, PAGE_SIZE);
  return {
    items: await fetchCardDetails(viewer, parseSnapshots(visitSchema, snapshots), storedLikedIds),
    nextCursor: getNextCursor(snapshots),
  };
}

async function fetchVisit(firestore: Firestore, visitId: string): Promise<Visit | null> {
  try {
    return parseSnapshot(
      visitSchema,
      await runWithTimeout(getDocFromServer(doc(firestore, 'visits', visitId))),
    );
  } catch (error) {
    // The rules deny reading another user's private visit.
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

/** Resolves to null for a deleted, private or malformed visit. */
export async function fetchPublicVisit(viewer: VisitViewer, visitId: string): Promise<PublicVisit | null> {
  const visit = await fetchVisit(viewer.firestore, visitId);
  if (!visit || visit.isPrivate) return null;

  const [publicVisit] = await fetchCardDetails(viewer, [visit]);
  return publicVisit ?? null;
}
