import { buildRosterQuery } from '@/domain/attendance/queries';
import { selectRoster } from '@/domain/attendance/roster';
import type { CommandContext } from '@/domain/commands/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { getCalendarDate, getClockTime } from '@/domain/common/time';
import type { Write } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { Notification } from '@/domain/notifications/types';
import type { Session } from './types';

export interface SessionChange {
  previous: Session;
  updated: Session;
}

export function createSessionNotificationWrite(
  session: Session,
  fields: Pick<Notification, 'id' | 'userId' | 'enrolmentId' | 'messageKey'>,
  now: Date,
): Write {
  return createNotificationWrite(
    {
      ...fields,
      providerId: session.providerId,
      kind: 'class_reminder',
      refCollection: 'sessions',
      refId: session.id,
      title: session.title,
      messageParams: {
        date: getCalendarDate(session.start),
        time: getClockTime(session.start),
        venue: session.venue,
        reason: session.cancellationReason ?? '',
      },
    },
    now,
  );
}

/**
 * Notifies the facilitator and each learner once, however many sessions of a series changed.
 * A correction to a session that has ended notifies nobody.
 */
export async function createChangeNotificationWrites(
  changeKind: 'moved' | 'cancelled',
  changes: SessionChange[],
  { now, reader }: CommandContext,
): Promise<Write[]> {
  const upcomingChanges = changes.filter(({ previous, updated }) =>
    [previous, updated].some(({ end }) => end > now.toISOString()),
  );
  const session = upcomingChanges[0]?.updated;
  if (!session) {
    return [];
  }
  const enrolments = await reader.listDocuments(buildRosterQuery(session.cohortId));
  const affectedEnrolments = removeDuplicates(
    upcomingChanges.flatMap(({ previous, updated }) => [
      ...selectRoster(enrolments, previous),
      ...selectRoster(enrolments, updated),
    ]),
  );
  const recipients = [
    { userId: session.facilitatorId, enrolmentId: null },
    ...affectedEnrolments.map(({ id, learnerId }) => ({ userId: learnerId, enrolmentId: id })),
  ];
  const subject = upcomingChanges.length > 1 ? 'series' : 'session';
  return recipients.map((recipient) =>
    createSessionNotificationWrite(
      session,
      {
        ...recipient,
        id: `${subject}_${session.id}_${recipient.userId}`,
        messageKey: `schedule.${subject}_${changeKind}`,
      },
      now,
    ),
  );
}
