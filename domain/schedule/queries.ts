import {
  addCalendarDays,
  createTimestamp,
  type CalendarDate,
  type Timestamp,
} from '@/domain/common/time';
import type { Filter, Query } from '@/domain/database/query';

/** The security rules let a learner list sessions by cohortId, and a facilitator by facilitatorId. */
export type SessionOwner = { cohortId: string } | { facilitatorId: string };

export const PREFETCH_DAY_COUNT = 7;
export const NEXT_SESSION_COUNT = 2;

function createOwnerFilter(owner: SessionOwner): Filter<'sessions'> {
  return 'cohortId' in owner
    ? ['cohortId', '==', owner.cohortId]
    : ['facilitatorId', '==', owner.facilitatorId];
}

/** Earliest first, cancelled sessions included. */
export function buildScheduleQuery(owner: SessionOwner, today: CalendarDate): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [createOwnerFilter(owner), ['start', '>=', createTimestamp(today)]],
    orderBy: [['start', 'asc']],
  };
}

/** Today and the following PREFETCH_DAY_COUNT days. */
export function buildFacilitatorWeekQuery(
  facilitatorId: string,
  today: CalendarDate,
): Query<'sessions'> {
  const query = buildScheduleQuery({ facilitatorId }, today);
  const rangeEnd = createTimestamp(addCalendarDays(today, PREFETCH_DAY_COUNT + 1));
  return { ...query, filters: [...query.filters, ['start', '<', rangeEnd]] };
}

/** Latest first. */
export function buildPastSessionsQuery(
  owner: SessionOwner,
  today: CalendarDate,
): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [createOwnerFilter(owner), ['start', '<', createTimestamp(today)]],
    orderBy: [['start', 'desc']],
  };
}

export function buildNextSessionsQuery(cohortId: string, endsAfter: Timestamp): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      ['cohortId', '==', cohortId],
      ['cancelled', '==', false],
      ['end', '>', endsAfter],
    ],
    orderBy: [['end', 'asc']],
    limit: NEXT_SESSION_COUNT,
  };
}

export function buildLaterSeriesSessionsQuery(
  seriesId: string,
  startsAfter: Timestamp,
): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      ['seriesId', '==', seriesId],
      ['start', '>', startsAfter],
    ],
    orderBy: [['start', 'asc']],
  };
}

export function buildFacilitatorCohortSessionsQuery(
  facilitatorId: string,
  cohortId: string,
): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      ['facilitatorId', '==', facilitatorId],
      ['cohortId', '==', cohortId],
    ],
  };
}
