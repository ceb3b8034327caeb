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
  // DocumentReference.get() calls Firestore.getAll().
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const results = await Promise.all(
      spies.flatMap((spy) => spy.mock.results.map(({ value }): unknown => value)),
    );
    return results.reduce<number>((sum, result) => sum + getBilledReadCount(result), 0);
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
