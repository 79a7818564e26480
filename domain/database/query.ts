import type { CollectionName, DocumentOf } from './collections';

export type FieldName<Collection extends CollectionName> = keyof DocumentOf<Collection> & string;
export type FieldValue = string | number | boolean | null;
export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

type FieldFilter<Field> = [
  field: Field,
  operator: FilterOperator,
  value: FieldValue | FieldValue[],
];
export type Filter<Collection extends CollectionName> = FieldFilter<FieldName<Collection>>;
export type Ordering<Field = string> = [field: Field, direction: 'asc' | 'desc'];

/** The values of the last row of a page, one for each ordering of getTotalOrdering. */
export type Cursor = FieldValue[];

interface QueryDefinition<Collection, Field> {
  collection: Collection;
  filters: FieldFilter<Field>[];
  /** Must start with the field of a range filter, as Firestore requires. */
  orderBy?: Ordering<Field>[];
  limit?: number;
  startAfter?: Cursor;
  /**
   * Runs a command's query outside its transaction, so that it blocks no other command. Safe only
   * after the command has read a document that every competing command writes.
   */
  isUnlocked?: boolean;
}

/**
 * A query as plain data. It names no provider: the app's database and a command's reader add the
 * signed-in user's providerId to every query.
 */
export type Query<Collection extends CollectionName> = QueryDefinition<
  Collection,
  NoInfer<FieldName<Collection>>
>;
export type AnyQuery = QueryDefinition<CollectionName, string>;

/** Firestore's name for the document id in an ordering. */
export const DOCUMENT_ID_FIELD = '__name__';
export const PAGE_SIZE = 30;

/** Appends the document id to the query's ordering, so that a cursor never skips tied rows. */
export function getTotalOrdering(query: AnyQuery): Ordering[] {
  const orderings = query.orderBy ?? [];
  return [...orderings, [DOCUMENT_ID_FIELD, orderings.at(-1)?.[1] ?? 'asc']];
}

export function getFieldValue(document: { id: string }, field: string): FieldValue {
  return field === DOCUMENT_ID_FIELD ? document.id : Reflect.get(document, field);
}

/** Returns the cursor of the page after rows, or undefined when rows is not a full page. */
export function getNextCursor(query: AnyQuery, rows: { id: string }[]): Cursor | undefined {
  const lastRow = rows.at(-1);
  if (!lastRow || rows.length !== query.limit) {
    return undefined;
  }
  return getTotalOrdering(query).map(([field]) => getFieldValue(lastRow, field));
}

export function restrictQueryToProvider<Collection extends CollectionName>(
  query: Query<Collection>,
  providerId: string,
): Query<Collection> {
  return { ...query, filters: [['providerId', '==', providerId], ...query.filters] };
}
