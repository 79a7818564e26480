import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { BUILDER_BY_NAME, CASES_BY_BUILDER_NAME, listQueryCases } from './support/queryCases';

// The emulator runs a query without its index, so only these tests find a missing one.
const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const queries = Object.keys(CASES_BY_BUILDER_NAME)
  .flatMap(listQueryCases)
  .map(({ query }) => query);

function isRangeFilter([, operator]) {
  return ['<', '<=', '>', '>='].includes(operator);
}

function getRequiredIndex({ collection, filters, orderBy = [] }) {
  const equalityFields = filters
    .filter((filter) => !isRangeFilter(filter))
    .sort(([leftField], [rightField]) => leftField.localeCompare(rightField, 'en'))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const orderedFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const fields = [...equalityFields, ...orderedFields];
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

function subtractIndexes(leftIndexes, rightIndexes) {
  return leftIndexes.filter(
    (left) => !rightIndexes.some((right) => isDeepStrictEqual(left, right)),
  );
}

// Firestore creates single-field indexes itself.
const requiredIndexes = queries.map(getRequiredIndex).filter((index) => index.fields.length > 1);

describe('the query cases', () => {
  it('cover every query builder', () => {
    expect(Object.keys(CASES_BY_BUILDER_NAME).sort()).toEqual(Object.keys(BUILDER_BY_NAME).sort());
  });

  it.each(['app', 'contexts', 'domain', 'functions/src', 'services'])(
    'miss no ordered query in %s, because only a queries.ts defines one',
    (directory) => {
      const paths = readdirSync(directory, { recursive: true })
        .map((path) => `${directory}/${path}`)
        .filter((path) => /\.tsx?$/.test(path) && !/^domain\/\w+.queries\.ts$|\.test\./.test(path));
      expect(paths.filter((path) => readFileSync(path, 'utf8').includes('orderBy: '))).toEqual([]);
    },
  );

  it('order first by the field of each range filter', () => {
    const invalidQueries = queries.filter(({ filters, orderBy }) =>
      filters.filter(isRangeFilter).some(([field]) => field !== orderBy?.[0][0]),
    );
    expect(invalidQueries).toEqual([]);
  });
});

describe('firestore.indexes.json', () => {
  it('has the composite index of every query', () => {
    expect(subtractIndexes(requiredIndexes, indexes)).toEqual([]);
  });

  it('has no index that no query uses', () => {
    expect(subtractIndexes(indexes, requiredIndexes)).toEqual([]);
  });

  it('exempts no field that a query uses', () => {
    const queriedFields = queries.flatMap(({ collection, filters, orderBy = [] }) =>
      [...filters, ...orderBy].map(([field]) => `${collection}.${field}`),
    );
    const exemptFields = fieldOverrides.map(
      (field) => `${field.collectionGroup}.${field.fieldPath}`,
    );
    expect(exemptFields.filter((field) => queriedFields.includes(field))).toEqual([]);
  });
});
