import { AppError } from '@/domain/common/errors';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
/** Uncompressed. A list of MAX_IMPORT_ROW_COUNT rows and 50 columns takes about half of it. */
export const MAX_WORKBOOK_CONTENT_BYTES = 25 * 1024 * 1024;
/** Non-empty rows that may precede the data: titles, notes and the header. */
export const MAX_PREAMBLE_ROW_COUNT = 30;

export function assertImportFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new AppError(
      'import.file_too_large',
      `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_FILE_BYTES}`,
    );
  }
}

export function assertImportRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new AppError('import.too_many_rows', `rowCount exceeds ${MAX_IMPORT_ROW_COUNT}`);
  }
}
/** Allows for sending the largest file on a slow connection, and looking up all of its rows. */
export const PREVIEW_TIMEOUT_MS = 120_000;
