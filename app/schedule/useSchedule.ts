import type { PagedLoadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useToday } from '@/contexts/useNow';
import { getCalendarDate } from '@/domain/common/time';
import {
  buildPastSessionsQuery,
  buildScheduleQuery,
  type SessionOwner,
} from '@/domain/schedule/queries';
import type { Session } from '@/domain/schedule/types';

export const SCHEDULE_PERIODS = ['upcoming', 'past'] as const;
export type SchedulePeriod = (typeof SCHEDULE_PERIODS)[number];

/** Includes cancelled sessions. An upcoming list that was cached on an earlier day loses its past rows. */
export function useSchedule(
  owner: SessionOwner,
  period: SchedulePeriod = 'upcoming',
): PagedLoadable<Session> {
  const today = useToday();
  const buildQuery = period === 'past' ? buildPastSessionsQuery : buildScheduleQuery;
  const sessionsQuery = usePagedDocuments(buildQuery(owner, today), {
    isLive: true,
    cacheKey: `${period}/${'cohortId' in owner ? owner.cohortId : owner.facilitatorId}`,
  });
  return mapLoadable(sessionsQuery, (sessions) =>
    sessions.filter((session) => period === 'past' || getCalendarDate(session.start) >= today),
  );
}
