import type { QueryKey } from '@tanstack/react-query';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { getNextCursor, PAGE_SIZE, type Cursor, type Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';

/** The query key starts with the collection, which is how a write finds the queries to refresh. */
export interface CachedQueryOptions<Data> {
  queryKey: [CollectionName, ...QueryKey];
  queryFn(): Promise<Data>;
  meta: typeof PERSISTED_QUERY_META;
}

export interface PagedQueryOptions<Row> extends Omit<CachedQueryOptions<Row[]>, 'queryFn'> {
  queryFn(context: { pageParam: Cursor | null }): Promise<Row[]>;
  initialPageParam: Cursor | null;
  getNextPageParam(rows: Row[]): Cursor | undefined;
}

const PERSISTED_QUERY_META = { isPersisted: true };

export function createDocumentOptions<Collection extends CollectionName>(
  reader: DocumentReader,
  collection: Collection,
  id: string,
): CachedQueryOptions<DocumentOf<Collection> | null> {
  return {
    queryKey: [collection, 'document', id],
    queryFn: () => reader.getDocument(collection, id),
    meta: PERSISTED_QUERY_META,
  };
}

export function createListOptions<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
  cacheKey?: string,
): CachedQueryOptions<DocumentOf<Collection>[]> {
  return {
    queryKey: [query.collection, 'list', cacheKey ?? query],
    queryFn: () => reader.listDocuments(query),
    meta: PERSISTED_QUERY_META,
  };
}

export function getFirstPageQuery<Collection extends CollectionName>(
  query: Query<Collection>,
): Query<Collection> {
  return { limit: PAGE_SIZE, ...query };
}

export function createPagedOptions<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
  cacheKey?: string,
): PagedQueryOptions<DocumentOf<Collection>> {
  const pageQuery = getFirstPageQuery(query);
  return {
    queryKey: [query.collection, 'pages', cacheKey ?? query],
    queryFn: ({ pageParam }) =>
      reader.listDocuments({ ...pageQuery, startAfter: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (rows) => getNextCursor(pageQuery, rows),
    meta: PERSISTED_QUERY_META,
  };
}

export function createCountOptions<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
  cacheKey?: string,
): CachedQueryOptions<number> {
  return {
    queryKey: [query.collection, 'count', cacheKey ?? query],
    queryFn: () => reader.countDocuments(query),
    meta: PERSISTED_QUERY_META,
  };
}
