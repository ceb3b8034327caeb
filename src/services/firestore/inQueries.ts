import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import {
  collection,
  documentId,
  query,
  where,
  type FieldPath,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { countDocuments } from './countDocuments';
import { fetchDocuments } from './fetchDocuments';

/** Firestore allows 30 disjunctions in one query. */
const MAX_IN_VALUE_COUNT = 30;

/** Returns queries that together match the documents of `source` whose `field` is one of `values`. */
export function buildInQueries(source: Query, field: string | FieldPath, values: readonly string[]): Query[] {
  return chunk([...new Set(values)], MAX_IN_VALUE_COUNT).map((valueChunk) =>
    query(source, where(field, 'in', valueChunk)),
  );
}

export async function fetchDocumentsIn(source: Query, field: string | FieldPath, values: readonly string[]) {
  const results = await Promise.all(
    buildInQueries(source, field, values).map((inQuery) => fetchDocuments(inQuery)),
  );
  return results.flat();
}

export async function countDocumentsIn(source: Query, field: string, values: readonly string[]) {
  return sum(await Promise.all(buildInQueries(source, field, values).map(countDocuments)));
}

/** Takes one round trip. The result has no entry for a missing or malformed document. */
export async function fetchDocumentsById<Output extends { id: string }>(
  firestore: Firestore,
  collectionName: 'users' | 'spots',
  schema: z.ZodType<Output>,
  ids: readonly string[],
): Promise<Map<string, Output>> {
  const snapshots = await fetchDocumentsIn(collection(firestore, collectionName), documentId(), ids);
  return new Map(parseSnapshots(schema, snapshots).map((document) => [document.id, document]));
}
