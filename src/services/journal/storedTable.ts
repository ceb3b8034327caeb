import { chunk } from 'es-toolkit/array';
import type { z } from 'zod';

import type { KeyValueStore } from '../storage/KeyValueStore';
import { parseStoredValue } from '../storage/storedValues';

/** Bounds the JavaScript time between two frames while thousands of rows are parsed. */
const READ_CHUNK_SIZE = 250;

export interface MalformedValue {
  key: string;
  json: string;
}

/** Rows stored one key each and mirrored in memory. The mirror changes only after the store has. */
export interface StoredTable<Row> {
  rows: ReadonlyMap<string, Row>;
  /** Resolves to the values that fail the schema, and leaves them in the store. */
  load: (allKeys: readonly string[]) => Promise<MalformedValue[]>;
  put: (rows: readonly Row[]) => Promise<void>;
  remove: (ids: readonly string[]) => Promise<void>;
}

interface StoredTableOptions<Row> {
  keyPrefix: string;
  schema: z.ZodType<Row>;
  getId: (row: Row) => string;
  /** Called before the mirror changes. */
  onChange?: (id: string) => void;
}

export function createStoredTable<Row>(
  store: KeyValueStore,
  { keyPrefix, schema, getId, onChange }: StoredTableOptions<Row>,
): StoredTable<Row> {
  const rows = new Map<string, Row>();

  function setRow(row: Row) {
    const id = getId(row);
    onChange?.(id);
    rows.set(id, row);
  }

  return {
    rows,

    async load(allKeys) {
      const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
      const malformedValues: MalformedValue[] = [];
      for (const keyChunk of chunk(keys, READ_CHUNK_SIZE)) {
        for (const [key, json] of await store.multiGet(keyChunk)) {
          const row = parseStoredValue(schema, json);
          if (row !== null) setRow(row);
          else if (json !== null) malformedValues.push({ key, json });
        }
      }
      return malformedValues;
    },

    async put(newRows) {
      if (newRows.length === 0) return;
      await store.multiSet(newRows.map((row) => [keyPrefix + getId(row), JSON.stringify(row)]));
      newRows.forEach(setRow);
    },

    async remove(ids) {
      const storedIds = ids.filter((id) => rows.has(id));
      if (storedIds.length === 0) return;
      await store.multiRemove(storedIds.map((id) => keyPrefix + id));
      for (const id of storedIds) {
        onChange?.(id);
        rows.delete(id);
      }
    },
  };
}
