import { useSessionDocument } from '@/app/schedule/useSessionDocument';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { listRegisterLearners, type RegisterLearner } from '@/domain/attendance/deviceRegister';
import { buildRosterQuery } from '@/domain/attendance/queries';
import { listRegisterEntries } from '@/domain/attendance/registerEntries';
import type { Session } from '@/domain/schedule/types';
import { useQueuedRegister, type QueuedRegister } from '../useQueuedRegister';
import { useRegisterRecords } from './useRegisterRecords';
import { useReloadWhenOutdated } from './useReloadWhenOutdated';

export interface DeviceRegister {
  session: Session;
  learners: RegisterLearner[];
  queued: QueuedRegister;
}

/** The roster with the server's marks and those in the sync queue. */
export function useRegister(sessionId: string): Loadable<DeviceRegister> {
  const queued = useQueuedRegister(sessionId);
  const sessionQuery = useSessionDocument(sessionId);
  const rosterQuery = useDocuments(
    sessionQuery.data ? buildRosterQuery(sessionQuery.data.cohortId) : null,
  );
  useReloadWhenOutdated(rosterQuery, sessionQuery.data?.registerStatus === 'incomplete');
  const recordsQuery = useRegisterRecords(sessionId, sessionQuery, queued.syncStatus === 'waiting');
  return mapLoadable(
    combineLoadables({ session: sessionQuery, enrolments: rosterQuery, records: recordsQuery }),
    ({ session, enrolments, records }) => ({
      session,
      queued,
      learners: listRegisterLearners(listRegisterEntries(session, enrolments, records), queued),
    }),
  );
}
