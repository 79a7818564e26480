import { subMinutes } from 'date-fns/subMinutes';
import type { Timestamp } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';

const REMINDER_LEAD_MINUTES = 60;
/** iOS keeps at most 64 scheduled notifications. */
export const MAX_REMINDER_COUNT = 30;

interface PlannedReminder {
  session: Session;
  deliverAt: Timestamp;
}

/** Returns the reminders that are still to come, earliest first. */
export function planReminders(sessions: Session[], now: Date): PlannedReminder[] {
  return sessions
    .filter((session) => !session.cancelled)
    .map((session) => ({
      session,
      deliverAt: subMinutes(session.start, REMINDER_LEAD_MINUTES).toISOString(),
    }))
    .filter(({ deliverAt }) => deliverAt > now.toISOString())
    .sort((left, right) => Date.parse(left.deliverAt) - Date.parse(right.deliverAt))
    .slice(0, MAX_REMINDER_COUNT);
}
