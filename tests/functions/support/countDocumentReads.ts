import { mock } from 'node:test';

import {
  type AggregateField,
  type AggregateQuerySnapshot,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

const INDEX_ENTRIES_PER_READ = 1000;

function getBilledReadCount(result: unknown): number {
  if (Array.isArray(result)) return result.length;
  if (result instanceof QuerySnapshot) return Math.max(1, result.size);
  if (result instanceof DocumentSnapshot) return 1;
  const { count } = (result as AggregateQuerySnapshot<{ count: AggregateField<number> }>).data();
  return Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ));
}

/** Returns the number of reads that Firestore would bill for the Admin SDK calls of `operation`. */
export async function countDocumentReads(operation: () => Promise<unknown>): Promise<number> {
  // Node's mocks also work in the benchmark, which runs outside Jest. DocumentReference.get() calls Firestore.getAll().
  const spies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const results = await Promise.all(
      spies.flatMap((spy) => spy.mock.calls.map(({ result }): unknown => result)),
    );
    return results.reduce<number>((sum, result) => sum + getBilledReadCount(result), 0);
  } finally {
    for (const spy of spies) spy.mock.restore();
  }
}
