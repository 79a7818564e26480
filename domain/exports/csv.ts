import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

/** Excel expects `;` on a computer with a decimal comma, as in Windows' South African settings. */
export type CsvDelimiter = ',' | ';';

/** Without it, Excel does not read a file as UTF-8. */
export const UTF8_BYTE_ORDER_MARK = Uint8Array.of(0xef, 0xbb, 0xbf);

const NEWLINE = '\r\n';

// A spreadsheet that expects the other delimiter starts new cells inside a quoted one.
const FORMULA_START = /(^|[,;\r\n])(?=[ "]*[=+\-@])/g;
// Excel would drop the leading zero of 0501015800083, and turn 1/2 into a date.
const NUMERIC_TEXT = /^\d[\d .,:/eE+-]*$/;
const DATE_OR_TIME = /^(\d{4}-\d\d-\d\d( \d\d:\d\d)?|\d\d:\d\d)$/;
const SHA256_HASH = /^[0-9a-f]{64}$/;

/** Excel reads whatever follows a leading tab as text, and does not display the tab. */
function escapeText(text: string): string {
  const isReadAsNumber =
    NUMERIC_TEXT.test(text) && !DATE_OR_TIME.test(text) && !SHA256_HASH.test(text);
  return (isReadAsNumber ? '\t' : '') + text.replace(FORMULA_START, '$1\t');
}

/** Returns rows as UTF-8, quoted as in RFC 4180. */
export function encodeCsvRows(rows: CsvCell[][], delimiter: CsvDelimiter): Uint8Array {
  const escapedRows = rows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeText(cell) : cell)),
  );
  const text = unparse(escapedRows, {
    delimiter,
    newline: NEWLINE,
    quotes: (cell: CsvCell) => typeof cell === 'string' && /[\t,;]/.test(cell),
  });
  return new TextEncoder().encode(text + NEWLINE);
}
