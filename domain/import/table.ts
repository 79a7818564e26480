import { AppError } from '@/domain/common/errors';
import { normalizeSearchText } from '@/domain/common/search';
import { assertImportRowCount, MAX_PREAMBLE_ROW_COUNT } from './limits';
import { mapRows } from './mapRows';
import type { NumberedRecord, ParsedList, Sheet, SheetRow } from './types';

export interface TableFormat<Column extends string> {
  /** Matches each column's headings as normalizeHeading returns them. */
  headings: Record<Column, RegExp>;
  /** The header must contain a column from each group. */
  requiredColumnGroups: NoInfer<Column>[][];
  missingHeaderCode: `import.${string}`;
}

export interface Table<Column extends string> {
  /** A cell is an empty string when it is blank or its column is absent. */
  rows: NumberedRecord<Record<Column, string>>[];
  ignoredHeadings: string[];
}

const MAX_QUOTED_VALUE_LENGTH = 60;
/** What Excel writes to a CSV file for a failed formula. In a workbook, such a cell reads as blank. */
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/\d]+[!?])$/;

/** Reduces "E-mail address (work) *" to "emailaddress". */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading.slice(0, 100)).replace(/\(.*\)|[^a-z\d]/g, '');
}

function normalizeCell(cell = ''): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim()
    .replace(FORMULA_ERROR_PATTERN, '');
}

function findColumnIndexes<Column extends string>(
  row: SheetRow,
  format: TableFormat<Column>,
): Map<Column, number> {
  const rowHeadings = row.cells.map(normalizeHeading);
  const columns = Object.keys(format.headings) as Column[];
  return new Map(
    columns.map((column) => {
      // The longest match is the most specific: "ID number" rather than "ID".
      const [heading] = rowHeadings
        .filter((rowHeading) => format.headings[column].test(rowHeading))
        .sort((left, right) => right.length - left.length);
      return [column, heading ? rowHeadings.indexOf(heading) : -1];
    }),
  );
}

function isHeader<Column extends string>(row: SheetRow, format: TableFormat<Column>): boolean {
  const indexByColumn = findColumnIndexes(row, format);
  return format.requiredColumnGroups.every((columns) =>
    columns.some((column) => indexByColumn.get(column) !== -1),
  );
}

function getIgnoredHeadings(header: SheetRow, usedIndexes: number[]): string[] {
  const usedHeadings = usedIndexes
    .flatMap((index) => header.cells[index] ?? [])
    .map(normalizeHeading);
  const ignoredHeadings = header.cells
    .filter((_, index) => !usedIndexes.includes(index))
    .map((cell) => normalizeCell(cell).slice(0, MAX_QUOTED_VALUE_LENGTH))
    .filter((heading) => heading !== '');
  const repeatedHeading = ignoredHeadings.find((heading) =>
    usedHeadings.includes(normalizeHeading(heading)),
  );
  if (repeatedHeading) {
    throw createCellError('duplicate_column', repeatedHeading);
  }
  return ignoredHeadings;
}

function assertQuotesMatch(rows: SheetRow[]): void {
  const rowNumber = rows.find((row) => row.hasUnmatchedQuote)?.rowNumber;
  if (rowNumber !== undefined) {
    throw new AppError('import.unmatched_quote', `row ${rowNumber} has an unmatched quote`, {
      rowNumber,
    });
  }
}

function readTable<Column extends string>(
  header: SheetRow,
  followingRows: SheetRow[],
  format: TableFormat<Column>,
): Table<Column> {
  assertImportRowCount(followingRows.length);
  assertQuotesMatch([header, ...followingRows]);
  // Lists that were pasted together, or printed in pages, repeat their header.
  const dataRows = followingRows.filter((row) => row.cells.join() !== header.cells.join());
  if (dataRows.length === 0) {
    throw new AppError('import.no_rows', `no rows follow the header in row ${header.rowNumber}`);
  }
  const indexByColumn = findColumnIndexes(header, format);
  return {
    ignoredHeadings: getIgnoredHeadings(header, [...indexByColumn.values()]),
    rows: dataRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      record: Object.fromEntries(
        [...indexByColumn].map(([column, index]) => [column, normalizeCell(cells[index])]),
      ) as Record<Column, string>,
    })),
  };
}

/** Reads the table below the first row, in any of the sheets, that has the format's headings. */
export function findTable<Column extends string>(
  sheets: Sheet[],
  format: TableFormat<Column>,
): Table<Column> {
  for (const sheet of sheets) {
    const header = sheet.slice(0, MAX_PREAMBLE_ROW_COUNT).find((row) => isHeader(row, format));
    if (header) {
      return readTable(header, sheet.slice(sheet.indexOf(header) + 1), format);
    }
  }
  throw new AppError(format.missingHeaderCode, 'no sheet has a row with the required headings');
}

export function createCellError(name: string, cell = ''): AppError {
  // The message omits the value, which can be an identity number.
  return new AppError(`import.${name}`, `a cell was refused as ${name}`, {
    value: cell.slice(0, MAX_QUOTED_VALUE_LENGTH),
  });
}

/** Returns a check that refuses a value that it has already seen, naming the earlier row. */
export function createUniquenessCheck(
  errorName: string,
): (value: string, rowNumber: number) => void {
  const rowNumberByValue = new Map<string, number>();
  return (value, rowNumber) => {
    const firstRowNumber = rowNumberByValue.get(value);
    if (firstRowNumber !== undefined) {
      throw new AppError(`import.${errorName}`, `row ${rowNumber} repeats row ${firstRowNumber}`, {
        firstRowNumber,
      });
    }
    rowNumberByValue.set(value, rowNumber);
  };
}

export function parseRows<Column extends string, Fields>(
  { rows, ignoredHeadings }: Table<Column>,
  parseRow: (cells: Record<Column, string>, rowNumber: number) => Fields,
): ParsedList<Fields> {
  return {
    ...mapRows(rows, ({ rowNumber, record }) => ({
      rowNumber,
      record: parseRow(record, rowNumber),
    })),
    ignoredHeadings,
  };
}
