import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import type { NonEmptyArray } from '@/domain/common/arrays';
import { countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from '@/domain/common/time';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { assertNotCancelled } from './assertNotCancelled';
import { buildLaterSeriesSessionsQuery } from './queries';
import type { Session } from './types';

export const MAX_SERIES_SESSION_COUNT = 53;
export const SERIES_SCOPES = ['single', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** Counts a session on repeatUntil itself. Less than 1 when repeatUntil precedes firstDate. */
export function countWeeklySessions(
  firstDate: CalendarDate,
  repeatUntil: CalendarDate | null,
): number {
  return repeatUntil ? Math.floor(countDaysBetween(firstDate, repeatUntil) / DAYS_PER_WEEK) + 1 : 1;
}

/**
 * Returns the session and, for scope `following`, the later sessions of its series that are neither
 * cancelled nor marked.
 */
export async function loadSessionsInScope(
  reader: DocumentReader,
  sessionId: string,
  scope: SeriesScope,
): Promise<NonEmptyArray<Session>> {
  const session = await requireDocument(reader, 'sessions', sessionId);
  assertNotCancelled(session);
  if (scope === 'single' || !session.seriesId) {
    return [session];
  }
  const laterSessions = await reader.listDocuments(
    buildLaterSeriesSessionsQuery(session.seriesId, session.start),
  );
  return [session, ...laterSessions.filter((later) => !later.cancelled && !isRegisterTaken(later))];
}
