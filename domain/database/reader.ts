import { AppError } from '@/domain/common/errors';
import type { CollectionName, DocumentOf } from './collections';
import { getNextCursor, restrictQueryToProvider, type Query } from './query';

export interface DocumentReader {
  getDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ): Promise<DocumentOf<Collection> | null>;
  listDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
  ): Promise<DocumentOf<Collection>[]>;
  countDocuments<Collection extends CollectionName>(query: Query<Collection>): Promise<number>;
}

const BULK_PAGE_SIZE = 500;

export async function requireDocument<Collection extends CollectionName>(
  reader: DocumentReader,
  collection: Collection,
  id: string,
): Promise<DocumentOf<Collection>> {
  const document = await reader.getDocument(collection, id);
  if (!document) {
    throw new AppError('common.not_found', `document ${collection}/${id} does not exist`);
  }
  return document;
}

export async function hasDocuments<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
): Promise<boolean> {
  const rows = await reader.listDocuments({ ...query, limit: 1 });
  return rows.length > 0;
}

/** Yields every row that matches query, whatever its limit, in non-empty pages. */
export async function* iteratePages<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
  pageSize = BULK_PAGE_SIZE,
): AsyncGenerator<DocumentOf<Collection>[]> {
  let startAfter = query.startAfter;
  do {
    const pageQuery = { ...query, limit: pageSize, startAfter };
    const rows = await reader.listDocuments(pageQuery);
    if (rows.length > 0) {
      yield rows;
    }
    startAfter = getNextCursor(pageQuery, rows);
  } while (startAfter);
}

/**
 * Returns a reader of one provider's documents. Another provider's document is an error and not
 * null, because a command that found null would create a document over it.
 */
export function restrictReaderToProvider(
  reader: DocumentReader,
  providerId: string,
): DocumentReader {
  return {
    async getDocument(collection, id) {
      const document = await reader.getDocument(collection, id);
      if (document && document.providerId !== providerId) {
        throw new AppError(
          'common.not_found',
          `document ${collection}/${id} does not exist for providerId ${providerId}`,
        );
      }
      return document;
    },
    listDocuments: (query) => reader.listDocuments(restrictQueryToProvider(query, providerId)),
    countDocuments: (query) => reader.countDocuments(restrictQueryToProvider(query, providerId)),
  };
}
