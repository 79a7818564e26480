import path from 'node:path';
import { analyse } from 'chardet';
import { unzipSync } from 'fflate';
import { decode } from 'iconv-lite';
import { parse } from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { AppError } from '@/domain/common/errors';
import {
  assertImportFileSize,
  MAX_IMPORT_ROW_COUNT,
  MAX_PREAMBLE_ROW_COUNT,
  MAX_WORKBOOK_CONTENT_BYTES,
} from '@/domain/import/limits';
import type { Sheet, SheetRow } from '@/domain/import/types';

const DELIMITERS = [',', ';', '\t', '|'];
/** The encodings of South African files. chardet can rank another one first for a short list. */
const ENCODING_PATTERN = /^(ASCII|UTF-.+|ISO-8859-1|windows-1252)$/;
const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt'];
/** One more than a valid file can have, which is enough to refuse a longer file. */
const MAX_SHEET_ROW_COUNT = MAX_PREAMBLE_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1;

function hasContent(row: SheetRow): boolean {
  return row.cells.some((cell) => cell.trim() !== '');
}

function parseDelimitedText(text: string, delimiter: string): Sheet {
  const sheet: Sheet = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      const row = { rowNumber, cells, hasUnmatchedQuote: errors.length > 0 };
      if (hasContent(row) && sheet.push(row) === MAX_SHEET_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return sheet;
}

/** Returns one sheet per delimiter. Only the right one has a header, whatever precedes it. */
function readTextSheets(content: Buffer): Sheet[] {
  const encoding = analyse(content).find(({ name }) => ENCODING_PATTERN.test(name));
  const text = decode(content, encoding?.name ?? 'utf8').replace(/\r\n?/g, '\n');
  return DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    parseDelimitedText(text, delimiter),
  );
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** Reads only the archive's directory, because a workbook is parsed whole before its rows are counted. */
function assertWorkbookSize(content: Buffer): void {
  let contentBytes = 0;
  unzipSync(content, {
    filter({ originalSize }) {
      contentBytes += originalSize;
      return false;
    },
  });
  if (contentBytes > MAX_WORKBOOK_CONTENT_BYTES) {
    throw new AppError(
      'import.workbook_too_large',
      `contentBytes ${contentBytes} exceeds ${MAX_WORKBOOK_CONTENT_BYTES}`,
    );
  }
}

async function readWorkbookSheets(content: Buffer): Promise<Sheet[]> {
  assertWorkbookSize(content);
  const worksheets = await readWorkbook(content);
  return worksheets.map(({ data }) =>
    data
      .map((values, rowIndex) => ({ rowNumber: rowIndex + 1, cells: values.map(formatCell) }))
      .filter(hasContent),
  );
}

/** Turns the bytes of a CSV or .xlsx file into rows of text. */
export async function readSheets(fileName: string, content: Buffer): Promise<Sheet[]> {
  assertImportFileSize(content.length);
  const extension = path.extname(fileName).toLowerCase();
  if (extension !== '.xlsx' && !TEXT_EXTENSIONS.includes(extension)) {
    throw new AppError('import.unsupported_file', `extension "${extension}" is not supported`);
  }
  try {
    return extension === '.xlsx' ? await readWorkbookSheets(content) : readTextSheets(content);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError('import.unreadable_file', `cannot read the ${extension} file: ${error}`);
  }
}
