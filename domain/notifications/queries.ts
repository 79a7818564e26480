import type { Timestamp } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';

const MAX_NEW_NOTIFICATION_COUNT = 10;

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
