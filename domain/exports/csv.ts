import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

/**
 * Excel splits a UTF-8 file at Windows' list separator, which is `;` on some South African computers
 * and `,` on others. It splits a UTF-16 file at tabs on all of them.
 */
const DELIMITER = '\t';
const NEWLINE = '\r\n';

export const UTF16_BYTE_ORDER_MARK = Uint8Array.of(0xff, 0xfe);

// A leading apostrophe is escaped too, so that removing one always restores the text.
const FORMULA_START = /^[=+\-@'\s]/;
// Excel would drop the leading zero of 0501015800083, and turn 1/2 into a date.
const NUMERIC_TEXT = /^(?!\d{4}-\d\d-\d\d( \d\d:\d\d)?$|\d\d:\d\d$)\d[\d\s.,:/eE+-]*$/;
const ESCAPED_TEXT = new RegExp(`${FORMULA_START.source}|${NUMERIC_TEXT.source}`);

/** Returns rows as UTF-16LE. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function encodeCsvRows(rows: CsvCell[][]): Uint8Array {
  const options = { delimiter: DELIMITER, newline: NEWLINE, escapeFormulae: ESCAPED_TEXT };
  const text = unparse(rows, options) + NEWLINE;
  const codeUnits = new Uint16Array(text.length).map((_, index) => text.charCodeAt(index));
  return new Uint8Array(codeUnits.buffer);
}
