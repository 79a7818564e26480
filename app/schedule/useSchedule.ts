import type { PagedLoadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useToday } from '@/contexts/useNow';
import { getCalendarDate } from '@/domain/common/time';
import { buildScheduleQuery, type SessionOwner } from '@/domain/schedule/queries';
import type { Session } from '@/domain/schedule/types';

/** Sessions from today, cancelled ones included. A copy cached on an earlier day loses its past rows. */
export function useSchedule(owner: SessionOwner): PagedLoadable<Session> {
  const today = useToday();
  const sessionsQuery = usePagedDocuments(buildScheduleQuery(owner, today), {
    isLive: true,
    cacheKey: `schedule/${'cohortId' in owner ? owner.cohortId : owner.facilitatorId}`,
  });
  return mapLoadable(sessionsQuery, (sessions) =>
    sessions.filter((session) => getCalendarDate(session.start) >= today),
  );
}
