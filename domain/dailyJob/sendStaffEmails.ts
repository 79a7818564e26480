import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import { groupBy, splitIntoBatches } from '@/domain/common/arrays';
import { getCalendarDate, getWeekStartDate } from '@/domain/common/time';
import { iteratePages, type DocumentReader } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import type { LogEntry } from '@/domain/logbook/types';
import type { Role, User } from '@/domain/people/types';
import type { DailyEmailContent, EmailTaskContext } from './types';

/** SMTP servers limit the connections of one sender. */
const MAX_CONCURRENT_EMAIL_COUNT = 3;

interface Mailing {
  /** Each user is considered once per id. */
  id: string;
  role: Role;
  /** Returns null when there is nothing to tell recipient. */
  getContent: (recipient: User) => Promise<DailyEmailContent | null>;
}

async function sendEmailOnce(
  { database, provider, now, sendEmail }: EmailTaskContext,
  mailing: Mailing,
  recipient: User,
): Promise<void> {
  const receiptId = `${mailing.id}_${recipient.id}`;
  if (await database.getDocument('commandReceipts', receiptId)) return;
  const content = await mailing.getContent(recipient);
  if (content) await sendEmail({ ...content, recipient, providerName: provider.name });
  // The receipt follows the email: a crash between the two repeats the email and cannot lose it.
  await database.commitWrites([
    setDocument('commandReceipts', {
      id: receiptId,
      providerId: provider.id,
      response: { result: null, changedCollections: [] },
      pendingEffects: [],
      createdAt: now.toISOString(),
    }),
  ]);
}

async function sendMailing(context: EmailTaskContext, mailing: Mailing): Promise<void> {
  const pages = iteratePages(context.reader, {
    collection: 'users',
    filters: [
      ['role', '==', mailing.role],
      ['active', '==', true],
    ],
  });
  for await (const recipients of pages) {
    for (const batch of splitIntoBatches(recipients, MAX_CONCURRENT_EMAIL_COUNT)) {
      await Promise.all(
        batch.map((recipient) =>
          sendEmailOnce(context, mailing, recipient).catch(context.reportError),
        ),
      );
    }
  }
}

async function getSignOffDigest(
  reader: DocumentReader,
  mentorId: string,
): Promise<DailyEmailContent | null> {
  const entries: LogEntry[] = [];
  const pages = iteratePages(reader, {
    collection: 'logEntries',
    filters: [
      ['mentorId', '==', mentorId],
      ['status', '==', 'pending'],
    ],
  });
  for await (const page of pages) entries.push(...page);
  const pendingSignOffs = [...groupBy(entries, (entry) => entry.learnerId).values()].map(
    (learnerEntries) => ({
      learnerName: learnerEntries[0].learnerName,
      entryCount: learnerEntries.length,
    }),
  );
  return entries.length > 0 ? { type: 'signOffDigest', pendingSignOffs } : null;
}

/** The first run of each week emails the mentors who have pending entries. */
export function sendSignOffDigests(context: EmailTaskContext): Promise<void> {
  return sendMailing(context, {
    id: `signOffDigest_${getWeekStartDate(getCalendarDate(context.now))}`,
    role: 'mentor',
    getContent: (mentor) => getSignOffDigest(context.reader, mentor.id),
  });
}

/** Gives admins a copy of the chain's head outside the database. */
export async function sendAuditCheckpoints(context: EmailTaskContext): Promise<void> {
  const head = await appendPendingEvents(context.database, context.provider.id);
  if (head.sequenceNumber === 0) return;
  await sendMailing(context, {
    id: `auditCheckpoint_${getCalendarDate(context.now)}`,
    role: 'admin',
    getContent: async () => ({
      type: 'auditCheckpoint',
      sequenceNumber: head.sequenceNumber,
      hash: head.hash,
    }),
  });
}
