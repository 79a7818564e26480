import { getCalendarDate, getClockTime, type Timestamp } from '@/domain/common/time';
import { encodeCsvRows, UTF16_BYTE_ORDER_MARK, type CsvCell } from '@/domain/exports/csv';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { createFileName } from '../createFileName';
import type { ExportContext } from '../ExportTask';

export type CsvColumn<Row> = [heading: string, getCell: (row: Row) => CsvCell];

interface CsvTable<Row> {
  title: string;
  columns: CsvColumn<Row>[];
  pages: AsyncIterable<Row[]>;
}

/** Returns South African time in the form that Excel reads as a date in every locale. */
export function formatDateTimeCell(timestamp: Timestamp): string {
  return `${getCalendarDate(timestamp)} ${getClockTime(timestamp)}`;
}

async function* encodeTable<Row>({ columns, pages }: CsvTable<Row>): AsyncGenerator<Uint8Array> {
  yield UTF16_BYTE_ORDER_MARK;
  yield encodeCsvRows([columns.map(([heading]) => heading)]);
  for await (const rows of pages) {
    yield encodeCsvRows(rows.map((row) => columns.map(([, getCell]) => getCell(row))));
  }
}

export function createCsv<Row>(
  table: CsvTable<Row>,
  context: ExportContext,
): Promise<ShareableFile> {
  return context.sharing.createCsvFile(
    createFileName(table.title, 'csv', context),
    encodeTable(table),
  );
}
