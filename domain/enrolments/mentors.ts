import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import type { PersonReference } from '@/domain/common/types';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { deleteDocument, type Write } from '@/domain/database/writes';
import { getMentorshipId } from '@/domain/logbook/mentorships';
import type { Enrolment } from './types';

export async function requireActiveMentor(
  reader: DocumentReader,
  mentorId: string,
): Promise<PersonReference> {
  const { id, fullName, role, active } = await requireDocument(reader, 'users', mentorId);
  if (role !== 'mentor' || !active) {
    throw new AppError('enrolments.mentor_unavailable', `userId ${id} is not an active mentor`, {
      name: fullName,
    });
  }
  return { id, fullName };
}

/** A mentor in assignedMentors is accepted even when they have since been deactivated. */
export function resolveMentors(
  reader: DocumentReader,
  mentorIds: string[],
  assignedMentors: PersonReference[] = [],
): Promise<PersonReference[]> {
  return Promise.all(
    removeDuplicates(mentorIds).map(
      (mentorId) =>
        assignedMentors.find((mentor) => mentor.id === mentorId) ??
        requireActiveMentor(reader, mentorId),
    ),
  );
}

export function assignMentors(enrolment: Enrolment, mentors: PersonReference[]): Enrolment {
  return { ...enrolment, mentors, mentorIds: mentors.map((mentor) => mentor.id) };
}

/** A former mentor keeps an apprentice in their list only if they signed hours for them. */
export async function createMentorshipRemovalWrites(
  reader: DocumentReader,
  mentorId: string,
  enrolmentId: string,
): Promise<Write[]> {
  const id = getMentorshipId(mentorId, enrolmentId);
  const mentorship = await reader.getDocument('mentorships', id);
  return mentorship?.approvedMinutes === 0 ? [deleteDocument('mentorships', id)] : [];
}
