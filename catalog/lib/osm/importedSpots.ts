import { spotSchema } from '@meguricho/domain/catalog/spot';
import { deriveUnbundledSpotFields } from '@meguricho/domain/catalog/spotIndexFields';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { chunk } from 'es-toolkit/array';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { SourcedSpot } from '../readCatalogFiles';
import { writeInBatches, type WriteGroup } from '../writeInBatches';

const SPOTS_PER_REQUEST = 400;

const identifierSchema = z.string().nullable().default(null);
const sourcedSpotSchema = spotSchema.extend({ osmId: identifierSchema, wikidataId: identifierSchema });
const FIELD_MASK = Object.keys(sourcedSpotSchema.shape);

/** Reads the spots that `newSpots` could duplicate: those in the same prefectures, and those with the same ids. */
export async function readExistingSpots(
  firestore: Firestore,
  newSpots: readonly SourcedSpot[],
): Promise<SourcedSpot[]> {
  const spots = firestore.collection('spots');
  const snapshots: DocumentSnapshot[] = [];
  for (const prefectureCode of new Set(newSpots.map((spot) => spot.prefectureCode))) {
    snapshots.push(
      ...(
        await spots
          .where('prefectureCode', '==', prefectureCode)
          .select(...FIELD_MASK)
          .get()
      ).docs,
    );
  }

  // The operator may have moved an imported spot to another prefecture.
  const readIds = new Set(snapshots.map((snapshot) => snapshot.id));
  const references = newSpots.filter((spot) => !readIds.has(spot.id)).map((spot) => spots.doc(spot.id));
  for (const referenceChunk of chunk(references, SPOTS_PER_REQUEST)) {
    snapshots.push(...(await firestore.getAll(...referenceChunk, { fieldMask: FIELD_MASK })));
  }
  return parseSnapshots(sourcedSpotSchema, snapshots);
}

export function writeImportedSpots(
  firestore: Firestore,
  spots: readonly SourcedSpot[],
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  const groups = spots.map((spot): WriteGroup => (batch) => {
    batch.create(firestore.doc(`spots/${spot.id}`), {
      ...deriveUnbundledSpotFields(spot),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
  return writeInBatches(firestore, groups, SPOTS_PER_REQUEST, onProgress);
}
