import type { PagedLoadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { buildOverdueRegistersQuery } from '@/domain/attendance/queries';
import type { CalendarDate } from '@/domain/common/time';
import { buildFacilitatorWeekQuery } from '@/domain/schedule/queries';
import type { Session } from '@/domain/schedule/types';

/** The user's sessions of the coming week and those with an overdue register, in no order. */
export function useFacilitatorSessions(today: CalendarDate): PagedLoadable<Session> {
  const { user } = useSession();
  const weekQuery = useDocuments(buildFacilitatorWeekQuery(user.id, today), {
    isLive: true,
    cacheKey: 'week',
  });
  const overdueQuery = usePagedDocuments(buildOverdueRegistersQuery(today, user.id), {
    isLive: true,
    cacheKey: 'overdue',
  });
  const sessionsQuery = mapLoadable(
    combineLoadables({ week: weekQuery, overdue: overdueQuery }),
    // A week that was cached on an earlier day can hold a session that is now overdue.
    ({ week, overdue }) => [
      ...new Map([...week, ...overdue].map((session) => [session.id, session])).values(),
    ],
  );
  return { ...overdueQuery, ...sessionsQuery };
}
