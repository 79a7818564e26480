import { setDocument, type Write } from '@/domain/database/writes';
import type { NotificationDraft } from './types';

/** A write with the id of an existing notification replaces it and marks it unread. */
export function createNotificationWrite(notification: NotificationDraft, now: Date): Write {
  return setDocument('notifications', {
    ...notification,
    read: false,
    createdAt: now.toISOString(),
  });
}
