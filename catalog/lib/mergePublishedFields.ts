import { isDeepStrictEqual } from 'node:util';

export type Fields = Record<string, unknown>;

export interface FieldMerge {
  /** The fields to write to the document. */
  changes: Fields;
  /** The fields that the files and the console changed to different values. The console's value stays. */
  conflictingFields: string[];
  /** The baseline for the next merge. */
  published: Fields;
}

/** Three-way merge of the values in the files, the values last published and the values now in Firestore. */
export function mergePublishedFields(incoming: Fields, published: Fields, current: Fields): FieldMerge {
  const merge: FieldMerge = { changes: {}, conflictingFields: [], published: { ...incoming } };
  for (const [field, value] of Object.entries(incoming)) {
    if (isDeepStrictEqual(value, published[field]) || isDeepStrictEqual(value, current[field])) continue;

    if (isDeepStrictEqual(current[field], published[field])) {
      merge.changes[field] = value;
    } else {
      merge.conflictingFields.push(field);
      merge.published[field] = published[field];
    }
  }
  return merge;
}
