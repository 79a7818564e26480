import type { DocumentReader } from '@/domain/database/reader';
import { buildMentorshipsQuery } from '@/domain/signOff/queries';
import { buildMentorEnrolmentsQuery, buildPendingMentorshipEntriesQuery } from './queries';

export interface MentorAssignment {
  enrolmentId: string;
  learnerName: string;
  /** Empty for a former apprentice. */
  workplace: string;
  pendingEntryCount: number;
}

/**
 * A mentor's current apprentices, and former ones whose entries the mentor has still to sign.
 * Entries are counted and not read, because a mentor who has left can have months of them.
 */
export async function listMentorAssignments(
  reader: DocumentReader,
  mentorId: string,
): Promise<MentorAssignment[]> {
  const [mentorships, openEnrolments] = await Promise.all([
    reader.listDocuments(buildMentorshipsQuery(mentorId)),
    reader.listDocuments(buildMentorEnrolmentsQuery(mentorId)),
  ]);
  const formerMentorships = mentorships.filter(
    ({ enrolmentId }) => !openEnrolments.some(({ id }) => id === enrolmentId),
  );

  async function readAssignment(
    enrolmentId: string,
    learnerName: string,
    workplace = '',
  ): Promise<MentorAssignment> {
    const query = buildPendingMentorshipEntriesQuery(mentorId, enrolmentId);
    return {
      enrolmentId,
      learnerName,
      workplace,
      pendingEntryCount: await reader.countDocuments(query),
    };
  }

  const [currentAssignments, formerAssignments] = await Promise.all([
    Promise.all(
      openEnrolments.map(({ id, learnerName, workplace }) =>
        readAssignment(id, learnerName, workplace),
      ),
    ),
    Promise.all(
      formerMentorships.map(({ enrolmentId, learnerName }) =>
        readAssignment(enrolmentId, learnerName),
      ),
    ),
  ]);
  return [
    ...currentAssignments,
    ...formerAssignments.filter(({ pendingEntryCount }) => pendingEntryCount > 0),
  ];
}
