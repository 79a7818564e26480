import { getCalendarDate } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Session } from '@/domain/schedule/types';

/** Returns the enrolments that were active in the session's cohort on the session's date. */
export function selectRoster(
  enrolments: Enrolment[],
  session: Pick<Session, 'cohortId' | 'start'>,
): Enrolment[] {
  const sessionDate = getCalendarDate(session.start);
  return enrolments.filter(({ changes }) => {
    const effectiveChange = changes.filter((change) => change.date <= sessionDate).at(-1);
    return effectiveChange?.status === 'active' && effectiveChange.cohortId === session.cohortId;
  });
}
