import { IDENTITY_NUMBER_PATTERN } from '@/domain/people/schemas';
import { createCellError } from './table';

const SOUTH_AFRICAN_ID_LENGTH = 13;
/** Date of birth, sequence, citizenship and two further digits, of which the last is a checksum. */
const SOUTH_AFRICAN_ID_PATTERN = /^\d\d(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])\d{4}[0-2]\d\d$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

function hasLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** A cell in number format drops the zeros that start the ID of anyone born from 2000 to 2009. */
function restoreLeadingZeros(digits: string): string {
  const paddedDigits = digits.padStart(SOUTH_AFRICAN_ID_LENGTH, '0');
  if (SOUTH_AFRICAN_ID_PATTERN.test(paddedDigits) && hasLuhnChecksum(paddedDigits)) {
    return paddedDigits;
  }
  if (digits.length === SOUTH_AFRICAN_ID_LENGTH - 1) {
    throw createCellError('short_identity_number', digits);
  }
  return digits;
}

/** Returns the identity or passport number without the marks that keep it text in Excel. */
export function parseIdentityNumberCell(cell: string): string {
  const text = cell.replace(/^'|^="|"$|[.,]0+$| /g, '');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw createCellError('rounded_identity_number', cell);
  }
  if (!IDENTITY_NUMBER_PATTERN.test(text)) {
    throw createCellError('invalid_identity_number', cell);
  }
  return /^\d{10,12}$/.test(text) ? restoreLeadingZeros(text) : text;
}
