import type { Sheet } from '@/domain/import/types';

/** Returns a workbook with one sheet that holds rows, numbered from 1. */
export function buildSheets(...rows: string[][]): Sheet[] {
  return [rows.map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))];
}
