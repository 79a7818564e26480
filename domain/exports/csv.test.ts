import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { encodeCsvRows } from './csv';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'"=-,;\r\n 0aé') });

function encodeAsText(rows, delimiter) {
  return Buffer.from(encodeCsvRows(rows, delimiter)).toString('utf8');
}

function encodeAndParse(rows) {
  const text = encodeAsText(rows, ',');
  return parse<string[]>(text, { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);
}

describe('encodeCsvRows', () => {
  it.each([
    [',', 'Renée,480,"a ""b"", c"\r\n'],
    [';', 'Renée;480;"a ""b"", c"\r\n'],
  ])('quotes as in RFC 4180 with the delimiter %s', (delimiter, expectedText) => {
    expect(encodeAsText([['Renée', 480, 'a "b", c']], delimiter)).toBe(expectedText);
  });

  it.each([
    'Tšhego',
    'Muḓau',
    "O'Neil",
    "'n Rat",
    '<b>',
    'one\ntwo',
    'a\tb',
    'a;b,"c"',
    '🔧',
    '2027-01-08',
    '07:30',
    '2027-01-08 07:30',
    '0'.repeat(64),
  ])('keeps %j unchanged in one cell', (text) => {
    expect(encodeAndParse([[text, 'next']])).toEqual([[text, 'next']]);
  });

  it.each(['=1+1', '+27 82', '-2+3', '@SUM(A1)', ' =1', '=1+1\nsecond line'])(
    'escapes the formula %j',
    (text) => {
      expect(encodeAsText([[text]], ',')).toBe(`"\t${text}"\r\n`);
    },
  );

  it.each(['0501015800083', '9901015800083', '12e5', '1/2', '2027-01'])(
    'escapes the numeric text %j',
    (text) => {
      expect(encodeAsText([[text]], ',')).toBe(`"\t${text}"\r\n`);
    },
  );

  it('writes a number unescaped and null as an empty cell', () => {
    expect(encodeAndParse([[480, null, 0]])).toEqual([['480', '', '0']]);
  });

  it('starts no formula after either delimiter or a line break', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(encodeAsText([['first', text]], ',')).not.toMatch(/[,;\r\n]"*[=-]/);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('adds nothing but tabs to any text', () => {
    const property = fc.property(textArbitrary, (text) => {
      const [[cell]] = encodeAndParse([[text, 'next']]);
      expect(cell.replaceAll('\t', '')).toBe(text);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
