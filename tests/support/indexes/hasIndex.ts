import indexConfig from '../../../firestore.indexes.json';

type IndexMode = 'ASCENDING' | 'DESCENDING' | 'CONTAINS';

interface IndexField {
  fieldPath: string;
  mode: IndexMode;
}

/** A `where` operator, or an `orderBy` direction. */
export interface QueryClause {
  fieldPath: string;
  operator: string;
}

export interface QueryShape {
  collectionId: string;
  clauses: QueryClause[];
}

export const DOCUMENT_ID_PATH = '__name__';

const FILTER_MODES: Record<string, IndexMode> = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const SORT_MODES: Record<string, IndexMode> = { asc: 'ASCENDING', desc: 'DESCENDING' };

const getMode = ({ order }: { order?: string; arrayConfig?: string }) => order ?? 'CONTAINS';
const formatField = ({ fieldPath, mode }: { fieldPath: string; mode: string }) => `${fieldPath} ${mode}`;

function selectFields(clauses: QueryClause[], modes: Record<string, IndexMode>): IndexField[] {
  return clauses.flatMap(({ fieldPath, operator }) => {
    const mode = modes[operator];
    return mode ? [{ fieldPath, mode }] : [];
  });
}

/** A range filter sorts by its field, after the explicit `orderBy` clauses. */
function getSortFields(clauses: QueryClause[]): IndexField[] {
  const fields = selectFields(clauses, SORT_MODES);
  for (const { fieldPath, operator } of clauses) {
    if (operator in FILTER_MODES || fields.some((field) => field.fieldPath === fieldPath)) continue;
    fields.push({ fieldPath, mode: fields.at(-1)?.mode ?? 'ASCENDING' });
  }

  // Every index ends with the document id, in the direction of its last field.
  const implicitField = { fieldPath: DOCUMENT_ID_PATH, mode: fields.at(-2)?.mode ?? 'ASCENDING' };
  return fields.filter((field) => formatField(field) !== formatField(implicitField));
}

function hasSingleFieldIndex(collectionId: string, { fieldPath, mode }: IndexField): boolean {
  const overrides = indexConfig.fieldOverrides.filter(
    (override) => override.collectionGroup === collectionId,
  );
  const override =
    overrides.find((candidate) => `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`)) ??
    overrides.find((candidate) => candidate.fieldPath === '*');
  return !override || override.indexes.some((index) => getMode(index) === mode);
}

function hasCompositeIndex(
  collectionId: string,
  filterFields: IndexField[],
  sortFields: IndexField[],
): boolean {
  const formatIndex = (fields: string[]) =>
    [...fields.slice(0, filterFields.length).sort(), ...fields.slice(filterFields.length)].join();
  const expected = formatIndex([...filterFields, ...sortFields].map(formatField));

  return indexConfig.indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collectionId &&
      formatIndex(fields.map((field) => formatField({ ...field, mode: getMode(field) }))) === expected,
  );
}

/** Decides whether firestore.indexes.json serves a query, without relying on the merging of composite indexes. */
export function hasIndex({ collectionId, clauses }: QueryShape): boolean {
  const filterFields = selectFields(clauses, FILTER_MODES).filter(
    (field) => field.fieldPath !== DOCUMENT_ID_PATH,
  );
  const sortFields = getSortFields(clauses);
  const fields = [...filterFields, ...sortFields];

  return sortFields.length === 0 || fields.length === 1
    ? fields.every((field) => hasSingleFieldIndex(collectionId, field))
    : hasCompositeIndex(collectionId, filterFields, sortFields);
}
