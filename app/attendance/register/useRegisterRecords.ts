import type { Loadable } from '@/components/Loadable';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useSession } from '@/contexts/SessionContext';
import { areCountsEqual, countStatuses } from '@/domain/attendance/counts';
import { buildRegisterQuery } from '@/domain/attendance/queries';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import type { AttendanceRecord } from '@/domain/attendance/types';
import type { Session } from '@/domain/schedule/types';
import { useReloadWhenOutdated } from './useReloadWhenOutdated';

export function useRegisterRecords(
  sessionId: string,
  sessionQuery: Loadable<Session>,
  hasWaitingMarks: boolean,
): Loadable<AttendanceRecord[]> {
  const { user } = useSession();
  const recordsQuery = useDocuments(buildRegisterQuery(sessionId, user));
  const session = sessionQuery.data;
  const records = recordsQuery.data;

  const isOutdated =
    !!session && !!records && !areCountsEqual(countStatuses(records), session.attendance);
  useReloadWhenOutdated(recordsQuery, isOutdated);

  if (session && !isRegisterTaken(session)) {
    // A register that is not taken has no records, so it opens offline without a cached copy of them.
    return { ...sessionQuery, data: records ?? [] };
  }
  // An empty result that predates the register would show everyone as unmarked.
  return records?.length === 0 && !hasWaitingMarks
    ? { ...recordsQuery, data: undefined }
    : recordsQuery;
}
