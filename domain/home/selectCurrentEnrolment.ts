import type { Enrolment } from '@/domain/enrolments/types';

/** Prefers the learner's choice, then the first active enrolment, then the first of any status. */
export function selectCurrentEnrolment(
  enrolments: Enrolment[],
  selectedEnrolmentId: string | null,
): Enrolment | null {
  return (
    enrolments.find((enrolment) => enrolment.id === selectedEnrolmentId) ??
    enrolments.find((enrolment) => enrolment.status === 'active') ??
    enrolments[0] ??
    null
  );
}
