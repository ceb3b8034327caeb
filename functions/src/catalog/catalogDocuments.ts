import { isDeepStrictEqual } from 'node:util';

import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { Change } from 'firebase-functions/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';

/** Parses an existing document. The console checks nothing, so a malformed one is logged with the cause. */
export function parseOrWarn<Output>(schema: z.ZodType<Output>, snapshot: DocumentSnapshot): Output | null {
  const document = parseSnapshot(schema, snapshot);
  if (!document) {
    const { error } = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
    logger.warn(`${snapshot.ref.path} is malformed and ignored`, { cause: error && z.prettifyError(error) });
  }
  return document;
}

/** Whether a write changed what phones read without advancing `updatedAt`, as an edit in the console does. */
export function needsNewTimestamp(schema: z.ZodType, { before, after }: Change<DocumentSnapshot>): boolean {
  const updatedAt: unknown = after.get('updatedAt');
  if (!(updatedAt instanceof Timestamp)) return true;
  return (
    isDeepStrictEqual(updatedAt, before.get('updatedAt')) &&
    !isDeepStrictEqual(parseSnapshot(schema, before), parseSnapshot(schema, after))
  );
}

/** Phones cannot see a deletion and visits still refer to the document, so it comes back archived. */
export function restoreAsArchived(deleted: DocumentSnapshot): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(deleted.ref)).exists) return;
    transaction.create(deleted.ref, {
      ...deleted.data(),
      isArchived: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

export function hasFieldValues(snapshot: DocumentSnapshot, fields: object): boolean {
  return Object.entries(fields).every(([name, value]) => isDeepStrictEqual(snapshot.get(name), value));
}
