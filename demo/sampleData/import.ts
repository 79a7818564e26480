import type { Sheet } from '@/domain/import/types';
import { sampleModules } from './modules';
import { sampleLearners } from './users';

/** Returns a workbook with one sheet that holds rows, numbered from 1. */
export function createSheets(...rows: string[][]): Sheet[] {
  return [rows.map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))];
}

export const sampleLearnerSheets = createSheets(
  ['New intake'],
  ['Name', 'Email', 'ID number', 'Overall size'],
  ['Zanele Dube', 'zanele@example.org', '0501010000001', '34'],
  ['Tšhego Molefe', 'tshego@example.org', '0402020000002', '38'],
  [sampleLearners.sipho.fullName, sampleLearners.sipho.email, '', '40'],
  ['Daniël Venter', 'daniel.example.org', '', '42'],
  ['Rendani Muḓau', 'rendani@example.org', '', '36'],
  ['Aisha Patel', 'aisha@example.org', '', '32'],
);

export const sampleModuleSheets = createSheets(
  ['Code', 'Title', 'Credits'],
  ...Object.values(sampleModules)
    .slice(0, 1)
    .map(({ moduleCode, title, credits }) => [moduleCode, title, String(credits)]),
  ['KM-21', 'Air-conditioning principles', '6'],
  ['PM-21', 'Service air-conditioning systems', '8'],
  ['PM-22', 'Align wheels and axles', ''],
  ['WM-21', 'Roadside breakdown work', '12'],
);
