import { useSessionDocument } from '@/app/schedule/useSessionDocument';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useSession } from '@/contexts/SessionContext';
import { listRegisterLearners, type RegisterLearner } from '@/domain/attendance/deviceRegister';
import { buildRegisterQuery, buildRosterQuery } from '@/domain/attendance/queries';
import { listRegisterEntries } from '@/domain/attendance/registerEntries';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import type { AttendanceRecord } from '@/domain/attendance/types';
import type { Session } from '@/domain/schedule/types';
import { useQueuedRegister, type QueuedRegister } from '../useQueuedRegister';

export interface DeviceRegister {
  session: Session;
  learners: RegisterLearner[];
  queued: QueuedRegister;
}

function useRecords(
  sessionId: string,
  sessionQuery: Loadable<Session>,
  queued: QueuedRegister,
): Loadable<AttendanceRecord[]> {
  const { user } = useSession();
  const recordsQuery = useDocuments(buildRegisterQuery(sessionId, user), { isLive: true });
  if (sessionQuery.data && !isRegisterTaken(sessionQuery.data)) {
    // A register that is not taken has no records, so it opens offline without a cached copy of them.
    return { ...sessionQuery, data: recordsQuery.data ?? [] };
  }
  // A taken register has records, so an empty result predates it and would show everyone unmarked.
  const isOutdated = recordsQuery.data?.length === 0 && queued.syncStatus !== 'waiting';
  return isOutdated ? { ...recordsQuery, data: undefined } : recordsQuery;
}

/** The roster with the server's marks and those in the sync queue. */
export function useRegister(sessionId: string): Loadable<DeviceRegister> {
  const queued = useQueuedRegister(sessionId);
  const sessionQuery = useSessionDocument(sessionId);
  const rosterQuery = useDocuments(
    sessionQuery.data ? buildRosterQuery(sessionQuery.data.cohortId) : null,
    { isLive: true },
  );
  const recordsQuery = useRecords(sessionId, sessionQuery, queued);
  return mapLoadable(
    combineLoadables({ session: sessionQuery, enrolments: rosterQuery, records: recordsQuery }),
    ({ session, enrolments, records }) => ({
      session,
      queued,
      learners: listRegisterLearners(listRegisterEntries(session, enrolments, records), queued),
    }),
  );
}
