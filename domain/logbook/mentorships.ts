import type { DocumentReader } from '@/domain/database/reader';
import { setDocument, type Write } from '@/domain/database/writes';
import type { Enrolment } from '@/domain/enrolments/types';
import { getTrainingRecordFields } from '@/domain/progress/summaries';

export function getMentorshipId(mentorId: string, enrolmentId: string): string {
  return `${mentorId}_${enrolmentId}`;
}

/** Creates the mentorship if it is missing, and adds addedMinutes to the hours that it signed. */
export async function createMentorshipWrite(
  reader: DocumentReader,
  mentorId: string,
  enrolment: Enrolment,
  addedMinutes = 0,
): Promise<Write> {
  const id = getMentorshipId(mentorId, enrolment.id);
  const mentorship = await reader.getDocument('mentorships', id);
  return setDocument('mentorships', {
    ...getTrainingRecordFields(enrolment),
    id,
    mentorId,
    approvedMinutes: (mentorship?.approvedMinutes ?? 0) + addedMinutes,
  });
}
