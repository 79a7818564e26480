import { getCalendarDate, getClockTime, type Timestamp } from '@/domain/common/time';
import {
  encodeCsvRows,
  UTF8_BYTE_ORDER_MARK,
  type CsvCell,
  type CsvDelimiter,
} from '@/domain/exports/csv';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { createFileName } from '../createFileName';
import type { ExportContext } from '../ExportTask';

export type CsvColumn<Row> = [heading: string, getCell: (row: Row) => CsvCell];

export interface CsvExportContext extends ExportContext {
  /** Defaults to a comma. */
  delimiter?: CsvDelimiter;
}

interface CsvTable<Row> {
  title: string;
  columns: CsvColumn<Row>[];
  pages: AsyncIterable<Row[]>;
}

/** Returns South African time in the form that Excel reads as a date in every locale. */
export function formatDateTimeCell(timestamp: Timestamp): string {
  return `${getCalendarDate(timestamp)} ${getClockTime(timestamp)}`;
}

async function* encodeTable<Row>(
  { columns, pages }: CsvTable<Row>,
  delimiter: CsvDelimiter,
): AsyncGenerator<Uint8Array> {
  yield UTF8_BYTE_ORDER_MARK;
  yield encodeCsvRows([columns.map(([heading]) => heading)], delimiter);
  for await (const rows of pages) {
    yield encodeCsvRows(
      rows.map((row) => columns.map(([, getCell]) => getCell(row))),
      delimiter,
    );
  }
}

export function createCsv<Row>(
  table: CsvTable<Row>,
  context: CsvExportContext,
): Promise<ShareableFile> {
  return context.sharing.createCsvFile(
    createFileName(table.title, 'csv', context),
    encodeTable(table, context.delimiter ?? ','),
  );
}
