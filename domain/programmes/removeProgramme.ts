import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { hasDocuments, requireDocument } from '@/domain/database/reader';
import { deleteDocument, updateDocument } from '@/domain/database/writes';
import { createCohortAuditEntry, createProgrammeAuditEntry } from './auditEntries';
import { buildProgrammeCohortsQuery } from './queries';

const RECORD_COLLECTIONS = ['enrolments', 'modules', 'sessions'] as const;

/** An archived programme accepts no new enrolments. Its existing enrolments carry on. */
export const setProgrammeArchived = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ programmeId: idSchema, archived: z.boolean() }),
  async execute({ programmeId, archived }, { reader }) {
    const programme = await requireDocument(reader, 'programmes', programmeId);
    const action = archived ? 'programmes.archived' : 'programmes.restored';
    return {
      writes: [updateDocument('programmes', programmeId, { archived })],
      auditEntries: [createProgrammeAuditEntry(action, programme)],
    };
  },
});

export const deleteProgramme = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ programmeId: idSchema }),
  async execute({ programmeId }, { reader }) {
    const programme = await requireDocument(reader, 'programmes', programmeId);
    for (const collection of RECORD_COLLECTIONS) {
      if (
        await hasDocuments(reader, { collection, filters: [['programmeId', '==', programmeId]] })
      ) {
        throw new AppError(
          'programmes.has_records',
          `programmeId ${programmeId} has ${collection}`,
        );
      }
    }
    const cohorts = await reader.listDocuments(buildProgrammeCohortsQuery(programmeId));
    return {
      writes: [
        deleteDocument('programmes', programmeId),
        ...cohorts.map((cohort) => deleteDocument('cohorts', cohort.id)),
      ],
      auditEntries: [
        createProgrammeAuditEntry('programmes.deleted', programme),
        ...cohorts.map((cohort) => createCohortAuditEntry('programmes.cohort_deleted', cohort)),
      ],
    };
  },
});
