import { AppError } from '@/domain/common/errors';
import type { RowError } from './types';

/** Applies mapRow to every row. An AppError that it throws becomes that row's error. */
export function mapRows<Row extends { rowNumber: number }, MappedRow>(
  rows: Row[],
  mapRow: (row: Row) => MappedRow,
): { rows: MappedRow[]; errors: RowError[] } {
  const mappedRows: MappedRow[] = [];
  const errors: RowError[] = [];
  for (const row of rows) {
    try {
      mappedRows.push(mapRow(row));
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      errors.push({ rowNumber: row.rowNumber, code: error.code, params: error.params });
    }
  }
  return { rows: mappedRows, errors };
}
