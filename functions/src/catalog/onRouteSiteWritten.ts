import { isDeepStrictEqual } from 'node:util';

import { routeSchema, routeSiteSchema, type RouteSite } from '@meguricho/domain/catalog/route';
import { deriveRouteSiteFields } from '@meguricho/domain/catalog/routeSites';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';
import { TRIGGER_OPTIONS } from '../options';
import { hasFieldValues, parseOrWarn } from './catalogDocuments';

const storedSiteSchema = routeSiteSchema.extend({ spotId: z.string().regex(/^[\w-]+$/) });

/** Omits a site whose `spotId` is mistyped, which would make the route impossible to complete. */
async function readValidSites(transaction: Transaction, route: DocumentReference): Promise<RouteSite[]> {
  const { docs } = await transaction.get(route.collection('routeSites'));
  const sites = docs.flatMap((snapshot) => parseOrWarn(storedSiteSchema, snapshot) ?? []);
  if (sites.length === 0) return [];

  const spots = await firestore.getAll(...sites.map((site) => firestore.doc(`spots/${site.spotId}`)));
  const missingIds = spots.filter((spot) => !spot.exists).map((spot) => spot.id);
  if (missingIds.length > 0) logger.warn(`${route.path} lists spotIds that do not exist`, { missingIds });
  return sites.filter((site) => !missingIds.includes(site.spotId));
}

/** The publish script writes a route together with its sites, which then need no rereading of the whole route. */
async function isAlreadyListed(route: DocumentReference, site: DocumentSnapshot): Promise<boolean> {
  const listedSites = parseSnapshot(routeSchema, await route.get())?.sites ?? [];
  const parsedSite = parseSnapshot(routeSiteSchema, site);
  return listedSites.some((listedSite) => isDeepStrictEqual(listedSite, parsedSite));
}

export const onRouteSiteWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'routes/{routeId}/routeSites/{siteId}' },
  async ({ data, params }) => {
    const reference = firestore.doc(`routes/${params.routeId}`);
    if (data && !data.before.exists && (await isAlreadyListed(reference, data.after))) return;

    await firestore.runTransaction(async (transaction) => {
      const route = await transaction.get(reference);
      if (!route.exists) return;

      const siteFields = deriveRouteSiteFields(await readValidSites(transaction, reference));
      if (hasFieldValues(route, siteFields)) return;
      transaction.update(reference, { ...siteFields, updatedAt: FieldValue.serverTimestamp() });
    });
  },
);
