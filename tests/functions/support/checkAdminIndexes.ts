import { Query } from 'firebase-admin/firestore';

import { createClause, recordQuery } from '../../support/indexes/queryShapes';

// Extends the index check of checkClientIndexes.ts to the queries that the functions build.

const { where, orderBy } = Query.prototype;

jest.spyOn(Query.prototype, 'where').mockImplementation(function (this: Query, ...args: unknown[]) {
  const [field, operator] = args;
  return recordQuery(Reflect.apply(where, this, args), this, [createClause(field, String(operator))]);
});

jest.spyOn(Query.prototype, 'orderBy').mockImplementation(function (this: Query, field, direction = 'asc') {
  return recordQuery(orderBy.call(this, field, direction), this, [createClause(field, direction)]);
});
