// Usage: npm run --silent import:preview -- FILE
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { i18n } from '@/config/i18n';
import { AppError, type ErrorDetails } from '@/domain/common/errors';
import { parseLearnerList } from '@/domain/import/parseLearnerList';
import { readSheets } from '@/functions/src/import/readSheets';

import { runScript } from './runScript';

function formatError({ code, params }: ErrorDetails): string {
  return i18n.t(code.replace('.', '.errors.'), { replace: params, defaultValue: code });
}

function printJson(value: object): void {
  console.log(JSON.stringify(value, null, 2));
}

runScript(async () => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error('Usage: npm run --silent import:preview -- FILE');

  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  try {
    const { rows, errors } = parseLearnerList(await readSheets(filePath, content));
    printJson({
      rows: rows.map(({ record }) => record),
      errors: errors.map((error) => ({ rowNumber: error.rowNumber, message: formatError(error) })),
    });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    printJson({ rows: [], errors: [{ rowNumber: null, message: formatError(error) }] });
    process.exitCode = 1;
  }
});
