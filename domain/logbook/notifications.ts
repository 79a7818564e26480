import type { DocumentReader } from '@/domain/database/reader';
import { updateDocument, type Write } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { Notification } from '@/domain/notifications/types';
import { getMentorshipId } from './mentorships';
import type { LogEntry } from './types';

function createEntryNotificationWrite(
  entry: LogEntry,
  fields: Pick<Notification, 'id' | 'userId' | 'title' | 'messageKey'>,
  now: Date,
): Write {
  return createNotificationWrite(
    {
      ...fields,
      providerId: entry.providerId,
      kind: 'signoff_request',
      refCollection: 'logEntries',
      refId: entry.id,
      enrolmentId: entry.enrolmentId,
      messageParams: { date: entry.date, mentorName: entry.mentorName },
    },
    now,
  );
}

function getSignOffRequestId(mentorId: string, enrolmentId: string): string {
  return `signoff_${getMentorshipId(mentorId, enrolmentId)}`;
}

/** A mentor has one such notification per apprentice, so a week of entries does not fill the list. */
export function createSignOffRequestWrite(entry: LogEntry, now: Date): Write {
  return createEntryNotificationWrite(
    entry,
    {
      id: getSignOffRequestId(entry.mentorId, entry.enrolmentId),
      userId: entry.mentorId,
      title: entry.learnerName,
      messageKey: 'logbook.signoff_requested',
    },
    now,
  );
}

/** Marks the mentor's request read, so that the bell does not count hours that are signed. */
export async function createRequestReadWrites(
  reader: DocumentReader,
  mentorId: string,
  enrolmentId: string,
): Promise<Write[]> {
  const request = await reader.getDocument(
    'notifications',
    getSignOffRequestId(mentorId, enrolmentId),
  );
  return request && !request.read
    ? [updateDocument('notifications', request.id, { read: true })]
    : [];
}

export function createRejectionNotificationWrite(entry: LogEntry, now: Date): Write {
  return createEntryNotificationWrite(
    entry,
    {
      id: `rejection_${entry.id}`,
      userId: entry.learnerId,
      title: entry.task,
      messageKey: 'logbook.entry_rejected',
    },
    now,
  );
}
