import { sumBy } from '@/domain/common/arrays';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import { iteratePages } from '@/domain/database/reader';
import type { ExportContext } from './ExportTask';

/** Yields every row of each query in pages, and reports the progress over all of them. */
export async function* readRecordPages<Collection extends CollectionName>(
  queries: Query<Collection>[],
  { reader, reportProgress }: ExportContext,
): AsyncGenerator<DocumentOf<Collection>[]> {
  const rowCounts = await Promise.all(queries.map((query) => reader.countDocuments(query)));
  const totalCount = sumBy(rowCounts, (rowCount) => rowCount);
  let completedCount = 0;
  reportProgress({ completedCount, totalCount });
  for (const query of queries) {
    for await (const rows of iteratePages(reader, query)) {
      completedCount = Math.min(completedCount + rows.length, totalCount);
      reportProgress({ completedCount, totalCount });
      yield rows;
    }
  }
}

export async function readRecords<Collection extends CollectionName>(
  query: Query<Collection>,
  context: ExportContext,
): Promise<DocumentOf<Collection>[]> {
  const records: DocumentOf<Collection>[] = [];
  for await (const rows of readRecordPages([query], context)) {
    records.push(...rows);
  }
  return records;
}
