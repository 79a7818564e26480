import { createSheets } from '@/demo/sampleData/import';
import { parseLearnerList } from './parseLearnerList';

const HEADER = ['Name', 'Email', 'ID number', 'Start date'];

function parseRow({ name = 'Zanele Dube', email = 'zanele@example.org', id = '', date = '' }) {
  const { rows, errors } = parseLearnerList(createSheets(HEADER, [name, email, id, date]));
  return { learner: rows[0]?.record, errorCode: errors[0]?.code };
}

function buildLearnerRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ['Zanele Dube', `z${index}@example.org`]);
}

describe('columns', () => {
  it.each([
    [
      ['FULL NAME', 'E-mail address *'],
      ['Zanele Dube', 'z@example.org'],
    ],
    [
      ['email', 'learner_name'],
      ['z@example.org', 'Zanele Dube'],
    ],
    [
      ['Surname', 'First name(s)', 'Email'],
      ['Dube', 'Zanele', 'z@example.org'],
    ],
    [
      ['Name', 'Surname', 'Email'],
      ['Zanele', 'Dube', 'z@example.org'],
    ],
    [
      ['Full names', 'Surname', 'Email'],
      ['Zanele', 'Dube', 'z@example.org'],
    ],
    [
      ['Full name', 'Surname', 'Email'],
      ['Zanele Dube', 'Dube', 'z@example.org'],
    ],
    [
      ['Naam', 'Van', 'E-pos'],
      ['Zanele', 'Dube', 'z@example.org'],
    ],
  ])('reads the headings %j', (header, row) => {
    const { rows } = parseLearnerList(createSheets(header, row));
    expect(rows[0]?.record).toMatchObject({ fullName: 'Zanele Dube', email: 'z@example.org' });
  });

  it('prefers "ID number" to an "ID" column of row numbers', () => {
    const sheets = createSheets(['ID', ...HEADER], ['1', 'Zanele', 'z@example.org', 'A01234567']);
    expect(parseLearnerList(sheets).rows[0]?.record.identityNumber).toBe('A01234567');
  });

  it('reports the headings that it does not read', () => {
    const sheets = createSheets(['Name', 'Email', 'Cell'], ['Zanele', 'z@example.org', '082']);
    expect(parseLearnerList(sheets).ignoredHeadings).toEqual(['Cell']);
  });

  it('finds the list on a later sheet', () => {
    const sheets = [...createSheets(['Notes']), ...createSheets(HEADER, ...buildLearnerRows(2))];
    expect(parseLearnerList(sheets).rows).toHaveLength(2);
  });

  it.each([
    [
      'import.missing_learner_header',
      [
        ['Name', 'Cell'],
        ['Zanele', '082'],
      ],
    ],
    ['import.duplicate_column', [['Name', 'Email', 'email'], ['Zanele']]],
    ['import.no_rows', [HEADER]],
    ['import.too_many_rows', [HEADER, ...buildLearnerRows(5001)]],
  ])('refuses a file with %s', (code, rows) => {
    expect(() => parseLearnerList(createSheets(...rows))).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('rows', () => {
  it('accepts exactly 5,000 rows', () => {
    expect(parseLearnerList(createSheets(HEADER, ...buildLearnerRows(5000))).rows).toHaveLength(
      5000,
    );
  });

  it.each(['Renée', 'Tšhego', 'Muḓau', "O'Neil", '<b>=1+1'])('keeps the name %s', (name) => {
    expect(parseRow({ name }).learner?.fullName).toBe(name);
  });

  it('lowercases and trims the email address', () => {
    expect(parseRow({ email: ' Zanele@Example.org\u00a0' }).learner?.email).toBe(
      'zanele@example.org',
    );
  });

  it('names the first row of a repeated email address', () => {
    const sheets = createSheets(HEADER, ['Zanele', 'z@example.org'], ['Zola', 'Z@example.org']);
    expect(parseLearnerList(sheets).errors).toEqual([
      { rowNumber: 3, code: 'import.duplicate_email', params: { firstRowNumber: 2 } },
    ]);
  });

  it.each([
    [{ name: '' }, 'import.missing_name'],
    [{ name: 'Mu?au' }, 'import.damaged_name'],
    [{ email: '' }, 'import.missing_email'],
    [{ email: 'zanele@' }, 'import.invalid_email'],
    [{ id: '9,2022E+12' }, 'import.rounded_identity_number'],
    [{ id: '920220472008' }, 'import.short_identity_number'],
    [{ id: '#####' }, 'import.invalid_identity_number'],
    [{ date: '31/02/2027' }, 'import.invalid_date'],
    [{ date: 'next week' }, 'import.invalid_date'],
    [{ date: '03/25/2027' }, 'import.month_first_date'],
  ])('reports %j as %s', (cells, expectedCode) => {
    expect(parseRow(cells).errorCode).toBe(expectedCode);
  });
});

describe('identity numbers', () => {
  it.each([
    '0101015009083',
    '101015009083',
    '010101 5009 083',
    "'0101015009083",
    '="0101015009083"',
  ])('reads %s with its leading zero', (id) => {
    expect(parseRow({ id }).learner?.identityNumber).toBe('0101015009083');
  });

  it('reads N/A as no number', () => {
    expect(parseRow({ id: 'N/A' }).learner?.identityNumber).toBeNull();
  });
});

describe('start dates', () => {
  it.each([
    '2027-02-01',
    '2027/2/1',
    '20270201',
    '01/02/2027',
    '1.2.27',
    '1-Feb-27',
    '1st February 2027',
    'Monday, 01 February 2027',
    '1 Februarie 2027',
    'Feb 1, 2027',
    '2027/02/01 00:00',
    '2027-01-31T22:00:00.000Z',
    '46419',
  ])('reads %s as 1 February 2027', (date) => {
    expect(parseRow({ date }).learner?.startDate).toBe('2027-02-01');
  });

  it('refuses an ambiguous date when another date in the file has the month first', () => {
    const sheets = createSheets(
      HEADER,
      ['Zanele', 'zanele@example.org', '', '03/04/2027'],
      ['Zola', 'zola@example.org', '', '03/25/2027'],
    );
    expect(parseLearnerList(sheets).errors[0]).toMatchObject({
      rowNumber: 2,
      code: 'import.month_first_date',
    });
  });
});
