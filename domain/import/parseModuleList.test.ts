import { createSheets } from '@/demo/sampleData/import';
import { parseModuleList } from './parseModuleList';

const HEADER = ['Module code', 'Title', 'Credits', 'Type'];

it('reads a module', () => {
  const { rows } = parseModuleList(
    createSheets(HEADER, ['B1', 'Brakes', '12,00', 'Practical skills']),
  );
  expect(rows[0]?.record).toEqual({
    moduleCode: 'B1',
    title: 'Brakes',
    credits: 12,
    kind: 'practical',
  });
});

it('takes a missing kind from the module code', () => {
  const { rows } = parseModuleList(createSheets(HEADER, ['671101-000-WM-03', 'Wiring', '8']));
  expect(rows[0]?.record.kind).toBe('workplace');
});

it.each([
  [['', 'Brakes', '8', 'KM'], 'import.missing_code'],
  [['KM-02', '', '8'], 'import.missing_title'],
  [['KM-02', 'Brakes', ''], 'import.missing_credits'],
  [['KM-02', 'Brakes', '7,5'], 'import.invalid_credits'],
  [['B1', 'Brakes', '8'], 'import.invalid_kind'],
  [['km-01', 'Brakes', '8'], 'import.duplicate_code'],
])('reports the row %j as %s', (row, code) => {
  const { errors } = parseModuleList(createSheets(HEADER, ['KM-01', 'Safety', '4'], row));
  expect(errors).toMatchObject([{ rowNumber: 3, code }]);
});
