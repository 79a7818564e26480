import { getCalendarDate, type CalendarDate } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';
import { isRegisterDue } from './registerStatus';

/** Returns today's sessions, earliest first, then earlier ones whose register is due, latest first. */
export function selectTodaySessions(sessions: Session[], today: CalendarDate): Session[] {
  const sortedSessions = [...sessions].sort(
    (left, right) => Date.parse(left.start) - Date.parse(right.start),
  );
  const overdueSessions = sortedSessions.filter(
    (session) => getCalendarDate(session.start) < today && isRegisterDue(session),
  );
  return [
    ...sortedSessions.filter(({ start }) => getCalendarDate(start) === today),
    ...overdueSessions.reverse(),
  ];
}

/** Returns the session of today to mark now: the first that has not ended, or else the last that has. */
export function selectSessionToMark(todaySessions: Session[], now: Date): Session | undefined {
  const dueSessions = todaySessions.filter(
    (session) => getCalendarDate(session.start) === getCalendarDate(now) && isRegisterDue(session),
  );
  return dueSessions.find(({ end }) => end > now.toISOString()) ?? dueSessions.at(-1);
}
