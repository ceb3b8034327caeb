import type * as FirestoreSdk from 'firebase/firestore';

import type { QueryClause } from './hasIndex';
import { createClause, recordQuery, takeUnindexedQueries } from './queryShapes';

// The emulator answers any query, whereas Firestore refuses one without an index.
// This fails every test during which the code builds such a query.

function mockFirestoreSdk() {
  const sdk = jest.requireActual<typeof FirestoreSdk>('firebase/firestore');
  const clausesByConstraint = new WeakMap<object, QueryClause>();

  function recordConstraint<Constraint extends object>(
    constraint: Constraint,
    clause: QueryClause,
  ): Constraint {
    clausesByConstraint.set(constraint, clause);
    return constraint;
  }

  const where: typeof sdk.where = (field, operator, value) =>
    recordConstraint(sdk.where(field, operator, value), createClause(field, operator));

  const orderBy: typeof sdk.orderBy = (field, direction = 'asc') =>
    recordConstraint(sdk.orderBy(field, direction), createClause(field, direction));

  const query = (source: FirestoreSdk.Query, ...constraints: FirestoreSdk.QueryConstraint[]) =>
    recordQuery(
      sdk.query(source, ...constraints),
      source,
      constraints.flatMap((constraint) => clausesByConstraint.get(constraint) ?? []),
    );

  return { ...sdk, __esModule: true, where, orderBy, query };
}

jest.mock('firebase/firestore', () => mockFirestoreSdk());

afterEach(() => {
  const queries = takeUnindexedQueries();
  if (queries.length > 0) throw new Error(`firestore.indexes.json has no index for\n${queries.join('\n')}`);
});
