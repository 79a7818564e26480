import { buildRosterQuery } from '@/domain/attendance/queries';
import { selectRoster } from '@/domain/attendance/roster';
import { splitIntoBatches } from '@/domain/common/arrays';
import { addCalendarDays, getCalendarDate } from '@/domain/common/time';
import { iteratePages } from '@/domain/database/reader';
import { createSessionNotificationWrite } from '@/domain/schedule/notifications';
import type { Session } from '@/domain/schedule/types';
import { createMissingNotifications } from './createMissingNotifications';
import { buildSessionsOnDateQuery } from './queries';
import type { ProviderTaskContext } from './types';

const MAX_CONCURRENT_SESSION_COUNT = 10;

async function sendSessionReminders(context: ProviderTaskContext, session: Session): Promise<void> {
  const enrolments = await context.reader.listDocuments(buildRosterQuery(session.cohortId));
  const recipients = [
    { userId: session.facilitatorId, enrolmentId: null },
    ...selectRoster(enrolments, session).map(({ id, learnerId }) => ({
      userId: learnerId,
      enrolmentId: id,
    })),
  ];
  const writes = recipients.map((recipient) => {
    // With the date in the id, a session that moves to another day gets another reminder.
    const id = `reminder_${session.id}_${getCalendarDate(session.start)}_${recipient.userId}`;
    const messageKey = 'notifications.class_tomorrow';
    return createSessionNotificationWrite(session, { ...recipient, id, messageKey }, context.now);
  });
  await createMissingNotifications(context, writes, {
    action: 'notifications.class_reminders_sent',
    entity: 'sessions',
    entityId: session.id,
    label: session.title,
  });
}

/** Reminds the roster and the facilitator of each of tomorrow's sessions. */
export async function sendClassReminders(context: ProviderTaskContext): Promise<void> {
  const tomorrow = addCalendarDays(getCalendarDate(context.now), 1);
  for await (const sessions of iteratePages(context.reader, buildSessionsOnDateQuery(tomorrow))) {
    const scheduledSessions = sessions.filter(({ cancelled }) => !cancelled);
    for (const batch of splitIntoBatches(scheduledSessions, MAX_CONCURRENT_SESSION_COUNT)) {
      await Promise.all(
        batch.map((session) => sendSessionReminders(context, session).catch(context.reportError)),
      );
    }
  }
}
