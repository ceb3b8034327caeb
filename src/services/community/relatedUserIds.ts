import type { Query } from 'firebase/firestore';

import { countDocuments } from '../firestore/countDocuments';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { getStringFields } from '../firestore/getStringFields';
import { countDocumentsIn } from '../firestore/inQueries';

async function hasExactValues(source: Query, field: string, values: readonly string[]): Promise<boolean> {
  const counts = await Promise.all([countDocuments(source), countDocumentsIn(source, field, values)]);
  return counts.every((count) => count === values.length);
}

/**
 * Resolves to the user id in `field` of each document in `relations`, which has one document per user.
 * When `storedUserIds` is still right, counts confirm it and no document is read.
 */
export async function fetchRelatedUserIds(
  relations: Query,
  field: string,
  storedUserIds: readonly string[],
): Promise<readonly string[]> {
  if (storedUserIds.length > 0 && (await hasExactValues(relations, field, storedUserIds)))
    return storedUserIds;
  return getStringFields(await fetchDocuments(relations), field);
}
