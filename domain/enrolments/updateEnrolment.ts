import { defineCommand } from '@/domain/commands/defineCommand';
import { getCalendarDate } from '@/domain/common/time';
import { hasDocuments, requireDocument, type DocumentReader } from '@/domain/database/reader';
import type { Write } from '@/domain/database/writes';
import { createMentorshipWrite } from '@/domain/logbook/mentorships';
import {
  createEnrolmentAuditEntry,
  createEnrolmentWrites,
  getEnrolmentAuditDetails,
} from './enrolmentWrites';
import { assignMentors, createMentorshipRemovalWrites, resolveMentors } from './mentors';
import { buildPendingMentorshipEntriesQuery } from './queries';
import { updateEnrolmentSchema } from './schemas';
import { moveStartDate } from './statusRules';
import type { Enrolment } from './types';

async function createMentorshipWrites(
  reader: DocumentReader,
  enrolment: Enrolment,
  previousMentorIds: string[],
): Promise<Write[]> {
  const { id, mentorIds } = enrolment;
  const writes = await Promise.all(
    mentorIds.map((mentorId) => createMentorshipWrite(reader, mentorId, enrolment)),
  );
  const removedMentorIds = previousMentorIds.filter((mentorId) => !mentorIds.includes(mentorId));
  for (const mentorId of removedMentorIds) {
    if (!(await hasDocuments(reader, buildPendingMentorshipEntriesQuery(mentorId, id)))) {
      writes.push(...(await createMentorshipRemovalWrites(reader, mentorId, id)));
    }
  }
  return writes;
}

/** A removed mentor still signs the entries sent to them, since they supervised that work. */
export const updateEnrolment = defineCommand({
  roles: ['admin'],
  inputSchema: updateEnrolmentSchema,
  async execute({ enrolmentId, enrolment: { mentorIds, ...fields } }, { now, reader }) {
    const storedEnrolment = await requireDocument(reader, 'enrolments', enrolmentId);
    const changes = moveStartDate(storedEnrolment, fields.startDate, getCalendarDate(now));
    const enrolment = assignMentors(
      { ...storedEnrolment, ...fields, changes },
      await resolveMentors(reader, mentorIds, storedEnrolment.mentors),
    );
    const details = getEnrolmentAuditDetails(enrolment);
    return {
      writes: [
        ...createEnrolmentWrites(enrolment),
        ...(await createMentorshipWrites(reader, enrolment, storedEnrolment.mentorIds)),
      ],
      auditEntries: [createEnrolmentAuditEntry('enrolments.updated', enrolment, details)],
    };
  },
});
