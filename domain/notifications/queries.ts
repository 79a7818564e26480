import { createTimestamp, type CalendarDate, type Timestamp } from '@/domain/common/time';
import type { Filter, Query } from '@/domain/database/query';

const MAX_NEW_NOTIFICATION_COUNT = 10;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 30;

export function buildNotificationsQuery(userId: string): Query<'notifications'> {
  return {
    collection: 'notifications',
    filters: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function buildNewNotificationsQuery(
  userId: string,
  createdAfter: Timestamp,
): Query<'notifications'> {
  const query = buildNotificationsQuery(userId);
  return {
    ...query,
    filters: [...query.filters, ['createdAt', '>', createdAfter]],
    limit: MAX_NEW_NOTIFICATION_COUNT,
  };
}

export function buildUnreadNotificationsQuery(userId: string): Query<'notifications'> {
  return {
    collection: 'notifications',
    filters: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
  };
}

function buildReminderSessionsQuery(
  ownerFilter: Filter<'sessions'>,
  today: CalendarDate,
): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [ownerFilter, ['start', '>=', createTimestamp(today)]],
    orderBy: [['start', 'asc']],
    limit: MAX_REMINDER_COUNT,
  };
}

export function buildLearnerReminderSessionsQuery(
  cohortIds: string[],
  today: CalendarDate,
): Query<'sessions'> {
  return buildReminderSessionsQuery(['cohortId', 'in', cohortIds], today);
}

export function buildFacilitatorReminderSessionsQuery(
  facilitatorId: string,
  today: CalendarDate,
): Query<'sessions'> {
  return buildReminderSessionsQuery(['facilitatorId', '==', facilitatorId], today);
}
