import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import { createId } from '@/domain/common/random';
import { MAX_NAME_LENGTH } from '@/domain/common/schemas';
import { getCalendarDate } from '@/domain/common/time';
import type { DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { createUpdateWrites } from '@/domain/people/renameWrites';
import { createCohortAuditEntry, createProgrammeAuditEntry } from './auditEntries';
import { programmeInputSchema } from './schemas';
import type { Cohort, Programme } from './types';

function prepareNewProgramme(
  programme: Programme,
  { now, random }: CommandContext,
): CommandOutcome {
  const year = getCalendarDate(now).slice(0, 4);
  const cohort: Cohort = {
    id: createId(random),
    providerId: programme.providerId,
    programmeId: programme.id,
    programmeTitle: programme.title,
    name: `${programme.title} ${year}`.slice(0, MAX_NAME_LENGTH),
  };
  return {
    writes: [setDocument('programmes', programme), setDocument('cohorts', cohort)],
    auditEntries: [
      createProgrammeAuditEntry('programmes.created', programme),
      createCohortAuditEntry('programmes.cohort_created', cohort),
    ],
  };
}

async function createTitleWrites(
  reader: DocumentReader,
  { id, title }: Programme,
): Promise<Write[]> {
  const writes = await Promise.all(
    (['cohorts', 'enrolments'] as const).map((collection) =>
      createUpdateWrites(
        reader,
        { collection, filters: [['programmeId', '==', id]] },
        { programmeTitle: title },
      ),
    ),
  );
  return writes.flat();
}

/** Creates a programme with a default cohort, or edits one. Issued statements keep their title. */
export const saveProgramme = defineCommand({
  roles: ['admin'],
  inputSchema: programmeInputSchema,
  async execute(input, context) {
    const { actor, reader } = context;
    const storedProgramme = await reader.getDocument('programmes', input.id);
    if (!storedProgramme) {
      return prepareNewProgramme(
        { ...input, providerId: actor.providerId, publishedLessonIds: [], archived: false },
        context,
      );
    }
    const programme = { ...storedProgramme, ...input };
    const isRenamed = programme.title !== storedProgramme.title;
    return {
      writes: [
        updateDocument('programmes', programme.id, input),
        ...(isRenamed ? await createTitleWrites(reader, programme) : []),
      ],
      auditEntries: [createProgrammeAuditEntry('programmes.updated', programme)],
    };
  },
});
