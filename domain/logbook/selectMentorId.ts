import type { Enrolment } from '@/domain/enrolments/types';

/** Returns preferredId while that mentor is assigned, else the first mentor; empty without mentors. */
export function selectMentorId(
  { mentorIds }: Pick<Enrolment, 'mentorIds'>,
  preferredId?: string,
): string {
  return mentorIds.find((mentorId) => mentorId === preferredId) ?? mentorIds[0] ?? '';
}
