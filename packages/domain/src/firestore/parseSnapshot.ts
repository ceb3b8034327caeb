import type { z } from 'zod';

/** The part of a document snapshot that the client SDK and the Admin SDK have in common. */
export interface ReadableSnapshot {
  id: string;
  data: () => Record<string, unknown> | undefined;
}

function isTimestamp(value: unknown): value is { toMillis: () => number } {
  return (
    typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function'
  );
}

/**
 * Parses a document with its id, converting top-level timestamps to epoch milliseconds.
 * Returns null for a missing or malformed document.
 */
export function parseSnapshot<Output>(schema: z.ZodType<Output>, snapshot: ReadableSnapshot): Output | null {
  const data = snapshot.data();
  if (!data) return null;

  const fields = Object.entries(data).map(([name, value]) => [
    name,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return schema.safeParse({ ...Object.fromEntries(fields), id: snapshot.id }).data ?? null;
}

/** Omits malformed documents, so that one of them cannot break a list. */
export function parseSnapshots<Output>(
  schema: z.ZodType<Output>,
  snapshots: readonly ReadableSnapshot[],
): Output[] {
  return snapshots.map((snapshot) => parseSnapshot(schema, snapshot)).filter((document) => document !== null);
}
