import { DOCUMENT_ID_PATH, hasIndex, type QueryClause, type QueryShape } from './hasIndex';

const shapesByQuery = new WeakMap<object, QueryShape>();
const unindexedQueries = new Set<string>();

/** The only `FieldPath` object that the code uses is the document id. */
export function createClause(field: unknown, operator: string): QueryClause {
  return { fieldPath: typeof field === 'string' ? field : DOCUMENT_ID_PATH, operator };
}

/** Notes that `query` is `source`, a collection or an earlier query, with `clauses` added. */
export function recordQuery<Query extends object>(
  query: Query,
  source: object,
  clauses: QueryClause[],
): Query {
  const sourceShape =
    shapesByQuery.get(source) ?? ('id' in source && { collectionId: String(source.id), clauses: [] });
  if (!sourceShape) throw new TypeError('source must be a collection or a recorded query');

  const shape = { ...sourceShape, clauses: [...sourceShape.clauses, ...clauses] };
  shapesByQuery.set(query, shape);
  if (!hasIndex(shape)) {
    const descriptions = shape.clauses.map(({ fieldPath, operator }) => `${fieldPath} ${operator}`);
    unindexedQueries.add(`${shape.collectionId}: ${descriptions.join(', ')}`);
  }
  return query;
}

/** Returns the queries without an index that were built since the previous call. */
export function takeUnindexedQueries(): string[] {
  const descriptions = [...unindexedQueries];
  unindexedQueries.clear();
  return descriptions;
}
