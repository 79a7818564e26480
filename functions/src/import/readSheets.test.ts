import { readFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { MAX_IMPORT_FILE_BYTES, MAX_WORKBOOK_CONTENT_BYTES } from '@/domain/import/limits';
import { parseLearnerList } from '@/domain/import/parseLearnerList';
import { readSheets } from './readSheets';

const CLEAN_CSV = `Name,Email,ID number,Start date
Renée Botha,renee@example.org,0101015009083,2027-02-01
Tšhego Molefe,tshego@example.org,,
`;
const EXPECTED_LEARNERS = [
  {
    fullName: 'Renée Botha',
    email: 'renee@example.org',
    identityNumber: '0101015009083',
    startDate: '2027-02-01',
  },
  { fullName: 'Tšhego Molefe', email: 'tshego@example.org', identityNumber: null, startDate: null },
];

async function parseFile(fileName: string, content: Buffer | string) {
  return parseLearnerList(await readSheets(fileName, Buffer.from(content)));
}

it.each([
  ['commas', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  [
    'a title that has another delimiter',
    `Intake, Group A, 2027\n${CLEAN_CSV.replaceAll(',', ';')}`,
  ],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')],
  ['a failed formula in an optional cell', CLEAN_CSV.replace(',,', ',#N/A,#REF!')],
  [
    'other usual headings',
    CLEAN_CSV.replace(/.*/, 'Surname and name,Learner e-mail,Learner ID number,Date started'),
  ],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
  ['Windows-1252', encode(CLEAN_CSV, 'windows-1252')],
  ['UTF-16 and tabs', encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16')],
])('reads a CSV file with %s', async (_, content) => {
  const { rows } = await parseFile('LIST.CSV', content);
  expect(rows.map(({ record }) => record)).toEqual(EXPECTED_LEARNERS);
});

it('reads a workbook with a title, a date cell and an identity number in number format', async () => {
  const content = readFileSync(path.join(__dirname, 'fixtures', 'learners.xlsx'));
  expect((await parseFile('learners.xlsx', content)).rows).toEqual([
    { rowNumber: 5, record: EXPECTED_LEARNERS[0] },
    { rowNumber: 7, record: EXPECTED_LEARNERS[1] },
  ]);
});

it('reports a failed formula in the name column as a missing name', async () => {
  const { errors } = await parseFile('list.csv', 'Name,Email\n#N/A,zanele@example.org');
  expect(errors).toMatchObject([{ rowNumber: 2, code: 'import.missing_name' }]);
});

it('does not read a Learner ID column as identity numbers', async () => {
  const list = await parseFile(
    'list.csv',
    'Learner ID,Name,Email\nL20417,Zanele,zanele@example.org',
  );
  expect(list.ignoredHeadings).toEqual(['Learner ID']);
});

it('counts title and empty rows in row numbers', async () => {
  const { errors } = await parseFile('list.csv', 'Intake\n\nName;Email\n\nZanele;');
  expect(errors).toMatchObject([{ rowNumber: 5, code: 'import.missing_email' }]);
});

it.each([
  ['import.file_too_large', 'list.csv', 'a'.repeat(MAX_IMPORT_FILE_BYTES + 1)],
  ['import.too_many_rows', 'list.csv', `Name,Email\n${'a,b\n'.repeat(100_000)}`],
  ['import.unmatched_quote', 'list.csv', CLEAN_CSV.replace('2027', '"2027')],
  ['import.missing_learner_header', 'list.csv', ''],
  ['import.unsupported_file', 'list.xls', CLEAN_CSV],
  ['import.unreadable_file', 'list.xlsx', CLEAN_CSV],
])('refuses a file with %s', async (code, fileName, content) => {
  await expect(parseFile(fileName, content)).rejects.toMatchObject({ code });
});

it('refuses a workbook by its uncompressed size without parsing it', async () => {
  const content = zipSync({ 'sheet1.xml': new Uint8Array(MAX_WORKBOOK_CONTENT_BYTES + 1) });
  await expect(parseFile('list.xlsx', Buffer.from(content))).rejects.toMatchObject({
    code: 'import.workbook_too_large',
  });
});
