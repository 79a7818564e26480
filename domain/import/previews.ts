import { assertModuleCount, findModuleByCode } from '@/domain/authoring/createModule';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { splitIntoBatches } from '@/domain/common/arrays';
import {
  requireDocument,
  restrictReaderToProvider,
  type DocumentReader,
} from '@/domain/database/reader';
import { requireEnrollableCohort } from '@/domain/enrolments/prepareEnrolment';
import { parseLearnerList } from './parseLearnerList';
import { parseModuleList } from './parseModuleList';
import { planLearnerRows } from './planLearnerRows';
import { buildUsersByEmailQuery, MAX_FILTER_VALUE_COUNT } from './queries';
import type { ImportedLearner, ImportedModule, Intake } from './schemas';
import type { ImportPreview, PreviewRow, Sheet } from './types';

export interface PreviewContext {
  /** Reads every provider, because an email address has one account in all of them. */
  database: DocumentReader;
  providerId: string;
}

export async function previewLearners(
  sheets: Sheet[],
  intake: Intake,
  { database, providerId }: PreviewContext,
): Promise<ImportPreview<ImportedLearner>> {
  const list = parseLearnerList(sheets);
  const reader = restrictReaderToProvider(database, providerId);
  const cohort = await requireEnrollableCohort(reader, intake.cohortId);
  const plans = await Promise.all(
    splitIntoBatches(list.rows, MAX_FILTER_VALUE_COUNT).map(async (rows) => {
      const emails = rows.map(({ record }) => record.email);
      const accounts = await database.listDocuments(buildUsersByEmailQuery(emails));
      const users = accounts.filter((user) => user.providerId === providerId);
      const usedEmails = accounts.map(({ email }) => email);
      return planLearnerRows(rows, { intake, cohort, users, usedEmails, reader });
    }),
  );
  return {
    rows: plans.flatMap((plan) => plan.rows),
    errors: [list, ...plans]
      .flatMap(({ errors }) => errors)
      .sort((left, right) => left.rowNumber - right.rowNumber),
    ignoredHeadings: list.ignoredHeadings,
  };
}

export async function previewModules(
  sheets: Sheet[],
  programmeId: string,
  { database, providerId }: PreviewContext,
): Promise<ImportPreview<ImportedModule>> {
  const list = parseModuleList(sheets);
  const reader = restrictReaderToProvider(database, providerId);
  await requireDocument(reader, 'programmes', programmeId);
  const modules = await reader.listDocuments(buildProgrammeModulesQuery(programmeId));
  const rows = list.rows.map((row): PreviewRow<ImportedModule> => ({
    ...row,
    action: findModuleByCode(modules, row.record.moduleCode) ? 'skip' : 'create',
  }));
  assertModuleCount(modules.length + rows.filter(({ action }) => action === 'create').length);
  return { ...list, rows };
}
