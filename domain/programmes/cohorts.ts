import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { normalizeSearchText } from '@/domain/common/search';
import { hasDocuments, requireDocument, type DocumentReader } from '@/domain/database/reader';
import { deleteDocument, setDocument, type Write } from '@/domain/database/writes';
import { buildFutureSessionsQuery } from '@/domain/people/queries';
import { createUpdateWrites } from '@/domain/people/renameWrites';
import { createCohortAuditEntry } from './auditEntries';
import { buildProgrammeCohortsQuery } from './queries';
import { cohortInputSchema } from './schemas';
import type { Cohort } from './types';

async function listOtherCohorts(reader: DocumentReader, cohort: Cohort): Promise<Cohort[]> {
  const cohorts = await reader.listDocuments(buildProgrammeCohortsQuery(cohort.programmeId));
  return cohorts.filter(({ id }) => id !== cohort.id);
}

async function assertNameUnique(reader: DocumentReader, cohort: Cohort): Promise<void> {
  const otherCohorts = await listOtherCohorts(reader, cohort);
  const normalizedName = normalizeSearchText(cohort.name);
  if (otherCohorts.some(({ name }) => normalizeSearchText(name) === normalizedName)) {
    throw new AppError(
      'programmes.cohort_name_in_use',
      `programmeId ${cohort.programmeId} already has a cohort named ${cohort.name}`,
    );
  }
}

async function createNameWrites(
  { id, name: cohortName }: Cohort,
  { now, reader }: CommandContext,
): Promise<Write[]> {
  const sessionsQuery = buildFutureSessionsQuery('cohortId', id, now.toISOString());
  const writes = await Promise.all([
    ...(['enrolments', 'progressSummaries'] as const).map((collection) =>
      createUpdateWrites(reader, { collection, filters: [['cohortId', '==', id]] }, { cohortName }),
    ),
    createUpdateWrites(reader, sessionsQuery, { cohortName }),
  ]);
  return writes.flat();
}

/** Creates a cohort or renames one. A stored cohort stays in its programme. */
export const saveCohort = defineCommand({
  roles: ['admin'],
  inputSchema: cohortInputSchema,
  async execute({ id, name, ...input }, context) {
    const { reader } = context;
    const storedCohort = await reader.getDocument('cohorts', id);
    const programmeId = storedCohort?.programmeId ?? input.programmeId;
    const { providerId, title } = await requireDocument(reader, 'programmes', programmeId);
    const cohort: Cohort = { id, providerId, programmeId, programmeTitle: title, name };
    await assertNameUnique(reader, cohort);
    const action = storedCohort ? 'programmes.cohort_renamed' : 'programmes.cohort_created';
    return {
      writes: [
        setDocument('cohorts', cohort),
        ...(storedCohort ? await createNameWrites(cohort, context) : []),
      ],
      auditEntries: [createCohortAuditEntry(action, cohort)],
    };
  },
});

export const deleteCohort = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ cohortId: idSchema }),
  async execute({ cohortId }, { reader }) {
    const cohort = await requireDocument(reader, 'cohorts', cohortId);
    const [hasEnrolments, hasSessions, otherCohorts] = await Promise.all([
      hasDocuments(reader, {
        collection: 'enrolments',
        filters: [['cohortIds', 'array-contains', cohortId]],
      }),
      hasDocuments(reader, { collection: 'sessions', filters: [['cohortId', '==', cohortId]] }),
      listOtherCohorts(reader, cohort),
    ]);
    if (hasEnrolments || hasSessions) {
      throw new AppError(
        'programmes.cohort_has_records',
        `cohortId ${cohortId} has enrolments or sessions`,
      );
    }
    if (otherCohorts.length === 0) {
      throw new AppError('programmes.last_cohort', `cohortId ${cohortId} is the only cohort`);
    }
    return {
      writes: [deleteDocument('cohorts', cohortId)],
      auditEntries: [createCohortAuditEntry('programmes.cohort_deleted', cohort)],
    };
  },
});
