import { isDeepStrictEqual } from 'node:util';

import { createCatalog } from '@meguricho/domain/catalog/catalog';
import type { Route, RouteSite } from '@meguricho/domain/catalog/route';
import { deriveRouteSiteFields } from '@meguricho/domain/catalog/routeSites';
import { deriveSpotIndexFields } from '@meguricho/domain/catalog/spotIndexFields';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { mergePublishedFields, type Fields } from './mergePublishedFields';
import { readCatalogFiles, type CatalogFiles } from './readCatalogFiles';
import { writeInBatches, type WriteGroup } from './writeInBatches';

const SPOTS_PER_BATCH = 400;
const ROUTES_PER_BATCH = 10;

export interface PublishReport {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  conflicts: { path: string; fields: string[] }[];
}

interface DocumentSource {
  reference: DocumentReference;
  /** The values in the files. */
  fields: Fields;
  /** Written with a new document, so that its trigger has nothing to change. Triggers maintain them afterwards. */
  deriveFields: () => Fields;
  /** Present for a route. */
  sites?: RouteSite[];
}

function listSpotSources(firestore: Firestore, { spots, routes }: CatalogFiles): DocumentSource[] {
  const catalog = createCatalog(spots, routes);
  return spots.map((spot) => {
    const { id, ...fields } = spot;
    return {
      reference: firestore.doc(`spots/${id}`),
      fields: { ...fields, isBundled: true },
      deriveFields: () => ({
        ...deriveSpotIndexFields(spot),
        routeIds: catalog
          .getRoutesForSpot(id)
          .map((route) => route.id)
          .sort(),
      }),
    };
  });
}

function toRouteSource(firestore: Firestore, route: Route): DocumentSource {
  const { id, spotIds, siteCount, ...fields } = route;
  return {
    reference: firestore.doc(`routes/${id}`),
    fields,
    deriveFields: () => ({ spotIds, siteCount }),
    sites: route.sites,
  };
}

function replaceSites(
  batch: WriteBatch,
  sites: RouteSite[],
  route: DocumentReference,
  existing: DocumentReference[],
) {
  const siteIds = new Set(sites.map((site) => String(site.orderNo)));
  for (const reference of existing.filter(({ id }) => !siteIds.has(id))) batch.delete(reference);
  for (const site of sites) batch.set(route.collection('routeSites').doc(String(site.orderNo)), site);
}

function planCreate(source: DocumentSource, updatedAt: Timestamp | FieldValue): WriteGroup {
  const { reference, fields, sites } = source;
  return (batch) => {
    batch.create(reference, {
      ...fields,
      ...source.deriveFields(),
      updatedAt,
      publishedJson: JSON.stringify(fields),
    });
    if (sites) replaceSites(batch, sites, reference, []);
  };
}

/** Returns null when the document needs no write. */
async function planUpdate(
  { reference, fields, sites }: DocumentSource,
  snapshot: DocumentSnapshot,
  report: PublishReport,
): Promise<WriteGroup | null> {
  const lastPublished: Fields = JSON.parse(snapshot.get('publishedJson') ?? '{}');
  const { changes, conflictingFields, published } = mergePublishedFields(
    fields,
    lastPublished,
    snapshot.data() ?? {},
  );
  if (conflictingFields.length > 0)
    report.conflicts.push({ path: reference.path, fields: conflictingFields });
  if (isDeepStrictEqual(published, lastPublished)) return null;

  const changedSites = 'sites' in changes ? sites : undefined;
  const existingSites = changedSites ? await reference.collection('routeSites').listDocuments() : [];
  const update = {
    ...changes,
    ...(changedSites && deriveRouteSiteFields(changedSites)),
    updatedAt: FieldValue.serverTimestamp(),
    publishedJson: JSON.stringify(published),
  };
  return (batch) => {
    // The precondition fails the batch if the console changed the document after it was read.
    batch.update(reference, update, { lastUpdateTime: snapshot.updateTime });
    if (changedSites) replaceSites(batch, changedSites, reference, existingSites);
  };
}

/** Loads the catalogue files into Firestore. Repeatable: a field that was edited in the console keeps its value. */
export async function publishCatalog(
  firestore: Firestore,
  files: CatalogFiles = readCatalogFiles(),
): Promise<PublishReport> {
  const report: PublishReport = { createdCount: 0, updatedCount: 0, unchangedCount: 0, conflicts: [] };

  // The first publication equals the snapshot that the app bundles, so it is dated 1970 and no phone downloads it.
  // Routes are written last: while there is none, the first publication has not finished.
  const isFirstPublication = (await firestore.collection('routes').limit(1).get()).empty;
  const createdAt = isFirstPublication ? new Timestamp(0, 0) : FieldValue.serverTimestamp();

  async function publishDocuments(sources: DocumentSource[], documentsPerBatch: number): Promise<void> {
    if (sources.length === 0) return;
    const snapshots = await firestore.getAll(...sources.map((source) => source.reference));
    const groups: WriteGroup[] = [];
    for (const [index, source] of sources.entries()) {
      const snapshot = snapshots[index];
      const group = snapshot?.exists
        ? await planUpdate(source, snapshot, report)
        : planCreate(source, createdAt);
      if (group) groups.push(group);

      if (!snapshot?.exists) report.createdCount += 1;
      else if (group) report.updatedCount += 1;
      else report.unchangedCount += 1;
    }
    await writeInBatches(firestore, groups, documentsPerBatch);
  }

  await publishDocuments(listSpotSources(firestore, files), SPOTS_PER_BATCH);
  await publishDocuments(
    files.routes.map((route) => toRouteSource(firestore, route)),
    ROUTES_PER_BATCH,
  );
  return report;
}
