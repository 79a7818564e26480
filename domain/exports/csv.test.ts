import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { encodeCsvRows } from './csv';

function encodeAndParse(rows) {
  const text = Buffer.from(encodeCsvRows(rows)).toString('utf16le');
  return parse<string[]>(text, { delimiter: '\t', newline: '\r\n' }).data.slice(0, -1);
}

describe('encodeCsvRows', () => {
  it.each([
    'Renée',
    'Tšhego',
    'Muḓau',
    "O'Neil",
    '<b>',
    'one\ntwo',
    'a\tb',
    'a;b,"c"',
    '🔧',
    '2027-01-08',
    '07:30',
    '2027-01-08 07:30',
  ])('keeps %j unchanged in one cell', (text) => {
    expect(encodeAndParse([[text, 'next']])).toEqual([[text, 'next']]);
  });

  it.each(['=1+1', '+27 82', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
    'escapes the formula %j',
    (text) => {
      expect(encodeAndParse([[text]])).toEqual([[`'${text}`]]);
    },
  );

  it.each(['0501015800083', '9901015800083', '0'.repeat(64), '12e5', '1/2', '2027-01'])(
    'escapes the numeric text %j',
    (text) => {
      expect(encodeAndParse([[text]])).toEqual([[`'${text}`]]);
    },
  );

  it('writes a number unescaped and null as an empty cell', () => {
    expect(encodeAndParse([[480, null, 0]])).toEqual([['480', '', '0']]);
  });

  it('restores any text when one leading apostrophe is removed', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'"=\t\r\n 0aé') });
    const property = fc.property(textArbitrary, (text) => {
      const [[cell]] = encodeAndParse([[text, 'next']]);
      expect(cell.replace(/^'/, '')).toBe(text);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
