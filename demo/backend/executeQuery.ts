import {
  getFieldValue,
  getTotalOrdering,
  type Cursor,
  type FieldValue,
  type FilterOperator,
  type Ordering,
  type AnyQuery,
} from '@/domain/database/query';

/** Orders values of one type as Firestore does, with null first. */
function compareValues(left: FieldValue, right: FieldValue): number {
  if (left === right) {
    return 0;
  }
  return left === null || (right !== null && left < right) ? -1 : 1;
}

function compareCursors(left: Cursor, right: Cursor, orderings: Ordering[]): number {
  for (const [index, [, direction]] of orderings.entries()) {
    const comparison = compareValues(left[index] ?? null, right[index] ?? null);
    if (comparison !== 0) {
      return direction === 'asc' ? comparison : -comparison;
    }
  }
  return 0;
}

function matchesFilter(
  actual: FieldValue,
  operator: FilterOperator,
  expected: FieldValue | FieldValue[],
): boolean {
  if (operator === '==') {
    return actual === expected;
  }
  if (Array.isArray(expected)) {
    return operator === 'in' && expected.includes(actual);
  }
  if (operator === 'array-contains') {
    return Array.isArray(actual) && actual.includes(expected);
  }
  // As in Firestore, a value of another type (null included) matches no comparison.
  if (typeof actual !== typeof expected) {
    return false;
  }
  const comparison = compareValues(actual, expected);
  if (comparison === 0) {
    return ['<=', '>='].includes(operator);
  }
  return (comparison < 0 ? ['<', '<='] : ['>', '>=']).includes(operator);
}

function filterRows<Row extends { id: string }>(rows: Row[], filters: AnyQuery['filters']): Row[] {
  // From last to first, because the first filter is the providerId, which excludes the fewest rows.
  return filters.reduceRight(
    (matchingRows, [field, operator, value]) =>
      matchingRows.filter((row) => matchesFilter(getFieldValue(row, field), operator, value)),
    rows,
  );
}

export function executeQuery<Row extends { id: string }>(rows: Row[], query: AnyQuery): Row[] {
  const { filters, startAfter, limit } = query;
  const orderings = getTotalOrdering(query);
  return filterRows(rows, filters)
    .map((row) => ({ row, cursor: orderings.map(([field]) => getFieldValue(row, field)) }))
    .filter(({ cursor }) => !startAfter || compareCursors(cursor, startAfter, orderings) > 0)
    .sort((left, right) => compareCursors(left.cursor, right.cursor, orderings))
    .slice(0, limit)
    .map(({ row }) => row);
}
