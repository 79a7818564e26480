import { emailSchema, nameSchema } from '@/domain/common/schemas';
import { isMonthFirstDate, parseDateCell } from './dateCells';
import { parseIdentityNumberCell } from './identityNumberCells';
import type { ImportedLearner } from './schemas';
import { createCellError, createUniquenessCheck, findTable, parseRows } from './table';
import type { ParsedList, Sheet } from './types';

const HEADINGS = {
  fullName:
    /^((learner|apprentice|student)?(fullnames?|name(and)?surname|surname(and)?name)|learner|apprentice|student|vollenaam|naamenvan)$/,
  firstName: /^(learner|apprentice|student)?((first|given|fore)?names?|naam|voorna(am|me)|igama)$/,
  surname: /^(learner|apprentice|student)?(surname|lastname|familyname|van|isibongo)$/,
  email: /^(learner|apprentice|student)?(email(address)?|epos(adres)?|i?imeyili)$/,
  // "Learner ID" alone is the provider's own reference, unlike "Learner ID number".
  identityNumber:
    /^((learner|apprentice)(?!id$))?(r?sa|national)?((id|identity)(or)?(passport)?|passport|identiteits|inomboloyomazisi)(number|no|nr|nommer)?$/,
  startDate:
    /^((start(ing)?|commencement|enroll?ment)date|start|datestarted|(begin|aanvangs)datum|usukulokuqala)$/,
};

/** What people type in an optional cell for which they have no value. */
const BLANK_CELL_PATTERN = /^(|[-–—]+|n\/?a|none|null|tbc)$/i;

type LearnerCells = Record<keyof typeof HEADINGS, string>;

function joinNames({ fullName, firstName, surname }: LearnerCells): string {
  // South African forms ask for "Full names" beside "Surname", and mean the given names.
  const hasSurname =
    surname === '' || ` ${fullName} `.toLowerCase().includes(` ${surname.toLowerCase()} `);
  if (fullName !== '' && hasSurname) {
    return fullName;
  }
  return `${firstName || fullName} ${surname}`.trim();
}

function parseFullName(cells: LearnerCells): string {
  const fullName = joinNames(cells);
  if (fullName === '') {
    throw createCellError('missing_name');
  }
  // Excel writes "?" for a letter that the file's encoding lacks, such as the ḓ of Muḓau.
  if (/[?\ufffd]/.test(fullName)) {
    throw createCellError('damaged_name', fullName);
  }
  if (!nameSchema.safeParse(fullName).success) {
    throw createCellError('text_too_long', fullName);
  }
  return fullName;
}

function parseEmail(cell: string): string {
  const email = emailSchema.safeParse(cell);
  if (!email.success) {
    throw createCellError(cell === '' ? 'missing_email' : 'invalid_email', cell);
  }
  return email.data;
}

export function parseLearnerList(sheets: Sheet[]): ParsedList<ImportedLearner> {
  const table = findTable(sheets, {
    headings: HEADINGS,
    requiredColumnGroups: [['fullName', 'firstName'], ['email']],
    missingHeaderCode: 'import.missing_learner_header',
  });
  const hasMonthFirstDates = table.rows.some(({ record }) => isMonthFirstDate(record.startDate));
  const assertUniqueEmail = createUniquenessCheck('duplicate_email');
  const assertUniqueIdentityNumber = createUniquenessCheck('duplicate_identity_number');

  return parseRows(table, (cells, rowNumber) => {
    const learner = {
      fullName: parseFullName(cells),
      email: parseEmail(cells.email),
      identityNumber: BLANK_CELL_PATTERN.test(cells.identityNumber)
        ? null
        : parseIdentityNumberCell(cells.identityNumber),
      startDate: BLANK_CELL_PATTERN.test(cells.startDate)
        ? null
        : parseDateCell(cells.startDate, hasMonthFirstDates),
    };
    assertUniqueEmail(learner.email, rowNumber);
    if (learner.identityNumber !== null) {
      assertUniqueIdentityNumber(learner.identityNumber, rowNumber);
    }
    return learner;
  });
}
