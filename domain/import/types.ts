import type { ErrorDetails } from '@/domain/common/errors';

export interface SheetRow {
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: number;
  cells: string[];
  /** In a CSV file, such a row has absorbed the rows that follow it. */
  hasUnmatchedQuote?: boolean;
}

/** The non-empty rows of one worksheet. */
export type Sheet = SheetRow[];

export interface RowError extends ErrorDetails {
  rowNumber: number;
}

export interface NumberedRecord<Fields> {
  rowNumber: number;
  record: Fields;
}

export interface ParsedList<Fields> {
  rows: NumberedRecord<Fields>[];
  errors: RowError[];
  /** Headings of the columns that the import does not read. */
  ignoredHeadings: string[];
}

/** `enrol` is for a learner who already has an account; `skip` for a row that is already imported. */
export type RowAction = 'create' | 'enrol' | 'skip';

export interface PreviewRow<Fields> extends NumberedRecord<Fields> {
  action: RowAction;
}

export interface ImportPreview<Fields> extends ParsedList<Fields> {
  rows: PreviewRow<Fields>[];
}

export interface BatchResult {
  importedCount: number;
  skippedCount: number;
  /** Rows that the preview accepted and that a later change has made invalid. */
  errors: RowError[];
}
