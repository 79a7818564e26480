import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { createTimestamp } from '@/domain/common/time';
import { setDocument } from '@/domain/database/writes';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import {
  buildExpiringDocument,
  buildUpcomingSession,
} from '@/tests/support/builders/notifications';
import { createTestServer } from '@/tests/support/testServer';
import { runDailyJob } from './runDailyJob';

const { learner, facilitator, mentor, admin } = sampleUserByRole;
const ENROLMENT_ID = getSampleEnrolmentId(learner);

let server, sendEmail;

beforeEach(async () => {
  server = await createTestServer();
  sendEmail = jest.fn();
});

async function runJobOn(...dates) {
  for (const date of dates) {
    await runDailyJob({
      database: server.database,
      now: new Date(createTimestamp(date, '01:00')),
      sendEmail,
    });
  }
}

function listNotifications() {
  return server.listDocuments('notifications');
}

function listEmails(type) {
  return sendEmail.mock.calls.map(([email]) => email).filter((email) => email.type === type);
}

describe('document alerts', () => {
  const document = buildExpiringDocument('2027-01-22');

  beforeEach(() => server.setDocument('learnerDocuments', document));

  it('sends none while 15 days remain', async () => {
    await runJobOn('2027-01-07');
    expect(await listNotifications()).toEqual([]);
  });

  it('alerts the learner when 14 days remain', async () => {
    await runJobOn('2027-01-08');
    expect(await listNotifications()).toMatchObject([
      { userId: learner.id, kind: 'document_alert', refId: document.id },
    ]);
  });

  it.each([
    ['runs twice', ['2027-01-08', '2027-01-08']],
    ['runs on each of the following days', ['2027-01-08', '2027-01-09', '2027-01-23']],
    ['misses a day', ['2027-01-07', '2027-01-09']],
  ])('sends exactly one alert when the job %s', async (_description, dates) => {
    await runJobOn(...dates);
    expect(await listNotifications()).toHaveLength(1);
  });

  it('leaves an alert read on a later run', async () => {
    await runJobOn('2027-01-08');
    const [{ id }] = await listNotifications();
    await server.updateDocument('notifications', id, { read: true });
    await runJobOn('2027-01-09');
    expect(await listNotifications()).toMatchObject([{ read: true }]);
  });

  it('reports the expiry when no run saw the document before it', async () => {
    await runJobOn('2027-01-23');
    expect(await listNotifications()).toMatchObject([
      { messageKey: 'notifications.document_expired' },
    ]);
  });

  it('sends none for a copy whose renewal is verified', async () => {
    await server.updateDocument('learnerDocuments', document.id, { superseded: true });
    await runJobOn('2027-01-08');
    expect(await listNotifications()).toEqual([]);
  });

  it('sends none to a learner who has withdrawn', async () => {
    await server.updateDocument('enrolments', ENROLMENT_ID, { status: 'withdrawn' });
    await runJobOn('2027-01-08');
    expect(await listNotifications()).toEqual([]);
  });

  it('audits an alert once', async () => {
    await runJobOn('2027-01-08', '2027-01-09');
    expect(await server.listDocuments('auditEvents')).toMatchObject([
      { action: 'notifications.expiry_alert_sent', entityId: document.id },
    ]);
  });

  it('covers documents beyond the first page', async () => {
    const writes = Array.from({ length: 500 }, (_, index) =>
      setDocument('learnerDocuments', { ...document, id: `copy-${index}` }),
    );
    await server.database.commitWrites(writes);
    await runJobOn('2027-01-08');
    expect(await listNotifications()).toHaveLength(501);
  });
});

describe('class reminders', () => {
  async function listRecipientIds(sessionFields) {
    await server.setDocument('sessions', buildUpcomingSession(sessionFields));
    await runJobOn('2027-01-08', '2027-01-08');
    return (await listNotifications()).map(({ userId }) => userId).sort();
  }

  it('reminds the roster and the facilitator once, on the day before', async () => {
    const expectedIds = [facilitator, ...Object.values(sampleLearners)].map(({ id }) => id).sort();
    expect(await listRecipientIds()).toEqual(expectedIds);
  });

  it.each([
    ['is cancelled', { cancelled: true }],
    ['starts today at 23:59', { start: createTimestamp('2027-01-08', '23:59') }],
    ['starts in two days at 00:00', { start: createTimestamp('2027-01-10') }],
  ])('sends none for a session that %s', async (_description, sessionFields) => {
    expect(await listRecipientIds(sessionFields)).toEqual([]);
  });

  it('omits a learner who is suspended from the date of the session', async () => {
    const { changes, cohortId } = await server.getDocument('enrolments', ENROLMENT_ID);
    const suspension = { date: '2027-01-09', status: 'suspended', cohortId };
    await server.updateDocument('enrolments', ENROLMENT_ID, { changes: [...changes, suspension] });
    expect(await listRecipientIds()).not.toContain(learner.id);
  });
});

describe('emails', () => {
  beforeEach(async () => {
    await submitTestEntry(server, { date: '2027-01-06' });
    await submitTestEntry(server, { date: '2027-01-07' });
  });

  it('sends a digest only to the mentor with pending entries', async () => {
    await runJobOn('2027-01-11');
    expect(listEmails('signOffDigest')).toMatchObject([
      { recipient: mentor, pendingSignOffs: [{ learnerName: learner.fullName, entryCount: 2 }] },
    ]);
  });

  it('sends one digest a week, also when Monday is missed', async () => {
    await runJobOn('2027-01-11', '2027-01-11', '2027-01-17', '2027-01-19');
    expect(listEmails('signOffDigest')).toHaveLength(2);
  });

  it('sends the head of the audit chain to an admin once a day', async () => {
    await runJobOn('2027-01-11', '2027-01-11');
    const { sequenceNumber, hash } = await server.getDocument('auditHeads', SAMPLE_PROVIDER_ID);
    expect(listEmails('auditCheckpoint')).toMatchObject([
      { recipient: admin, sequenceNumber, hash },
    ]);
  });

  it('continues after a failed email and repeats only that email on a retry', async () => {
    sendEmail.mockRejectedValueOnce(new Error('SMTP timeout'));
    await expect(runJobOn('2027-01-11')).rejects.toThrow('errorCount 1');
    await runJobOn('2027-01-11');
    expect(sendEmail.mock.calls.map(([email]) => email.recipient.id)).toEqual([
      mentor.id,
      admin.id,
      mentor.id,
    ]);
  });
});

it('deletes an abandoned upload', async () => {
  const expiresAt = createTimestamp('2027-01-07');
  await server.setDocument('mediaUploads', {
    id: 'upload-1',
    providerId: SAMPLE_PROVIDER_ID,
    confirmedOffset: 0,
    expiresAt,
  });
  await runJobOn('2027-01-08');
  expect(await server.listDocuments('mediaUploads')).toEqual([]);
});
