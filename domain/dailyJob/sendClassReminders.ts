import { addCalendarDays, getCalendarDate, getClockTime } from '@/domain/common/time';
import { iteratePages } from '@/domain/database/reader';
import type { NotificationDraft } from '@/domain/notifications/types';
import type { Session } from '@/domain/schedule/types';
import { createMissingNotifications } from './createMissingNotifications';
import { buildSessionsOnDateQuery } from './queries';
import type { ProviderTaskContext } from './types';

function createReminderDraft(
  session: Session,
  userId: string,
  enrolmentId: string | null,
): NotificationDraft {
  const date = getCalendarDate(session.start);
  return {
    // With the date in the id, a session that moves to another day gets another reminder.
    id: `reminder_${session.id}_${date}_${userId}`,
    providerId: session.providerId,
    userId,
    kind: 'class_reminder',
    refCollection: 'sessions',
    refId: session.id,
    enrolmentId,
    title: session.title,
    messageKey: 'notifications.class_tomorrow',
    messageParams: { date, time: getClockTime(session.start), venue: session.venue },
  };
}

async function sendSessionReminders(context: ProviderTaskContext, session: Session): Promise<void> {
  const roster = await context.reader.listDocuments({
    collection: 'enrolments',
    filters: [
      ['cohortId', '==', session.cohortId],
      ['status', '==', 'active'],
    ],
  });
  const drafts = [
    createReminderDraft(session, session.facilitatorId, null),
    ...roster.map((enrolment) => createReminderDraft(session, enrolment.learnerId, enrolment.id)),
  ];
  await createMissingNotifications(context, drafts, {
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
    for (const session of sessions.filter(({ cancelled }) => !cancelled)) {
      await sendSessionReminders(context, session).catch(context.reportError);
    }
  }
}
