import { subMinutes } from 'date-fns/subMinutes';
import type { Timestamp } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';

const REMINDER_LEAD_MINUTES = 60;

/** Returns null for a cancelled session, and once the time of the reminder has passed. */
export function getReminderTime(
  session: Pick<Session, 'start' | 'cancelled'>,
  now: Date,
): Timestamp | null {
  const reminderTime = subMinutes(session.start, REMINDER_LEAD_MINUTES);
  return session.cancelled || reminderTime <= now ? null : reminderTime.toISOString();
}
