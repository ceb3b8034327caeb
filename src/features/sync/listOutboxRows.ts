import {
  getEntryKey,
  type OutboxEntry,
  type Refusal,
  type UnreadableEntry,
} from '../../services/journal/outboxEntries';

type SectionKey = 'refusedSection' | 'pendingSection';

export type OutboxRow =
  | { type: 'heading'; key: SectionKey }
  | { type: 'unreadable'; key: string; entry: UnreadableEntry }
  | { type: 'refused'; key: string; entry: OutboxEntry; refusal: Refusal }
  | { type: 'pending'; key: string; entry: OutboxEntry; isFirst: boolean; isLast: boolean };

function prependHeading(key: SectionKey, rows: OutboxRow[]): OutboxRow[] {
  return rows.length > 0 ? [{ type: 'heading', key }, ...rows] : [];
}

/** Returns the entries that need the user's attention, then those that are waiting, oldest first. */
export function listOutboxRows(
  outbox: readonly OutboxEntry[],
  unreadableEntries: readonly UnreadableEntry[],
): OutboxRow[] {
  const entries = [...outbox].sort((a, b) => a.queuedAt - b.queuedAt);
  const unreadableRows = unreadableEntries.map((entry): OutboxRow => ({
    type: 'unreadable',
    key: entry.id,
    entry,
  }));
  const refusedRows = entries.flatMap((entry): OutboxRow[] =>
    entry.refusal ? [{ type: 'refused', key: getEntryKey(entry), entry, refusal: entry.refusal }] : [],
  );
  const pendingEntries = entries.filter((entry) => !entry.refusal);
  const pendingRows = pendingEntries.map((entry, index): OutboxRow => ({
    type: 'pending',
    key: getEntryKey(entry),
    entry,
    isFirst: index === 0,
    isLast: index === pendingEntries.length - 1,
  }));

  return [
    ...prependHeading('refusedSection', [...unreadableRows, ...refusedRows]),
    ...prependHeading('pendingSection', pendingRows),
  ];
}
