import type { QueryDocumentSnapshot } from 'firebase/firestore';
import { z } from 'zod';

const fieldSchema = z.string().min(1);

/** Returns the value of `fieldName` in each document, omitting documents where it is not a string. */
export function getStringFields(snapshots: readonly QueryDocumentSnapshot[], fieldName: string): string[] {
  return snapshots.flatMap((snapshot) => fieldSchema.safeParse(snapshot.get(fieldName)).data ?? []);
}
