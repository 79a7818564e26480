import { randomUUID } from 'node:crypto';
import { addCalendarDays, createTimestamp, getCalendarDate } from '@/domain/common/time';
import { setDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { firestore } from '@/functions/src/common/firebase';
import { scheduleDailyJob } from '@/functions/src/dailyJob/triggers';
import {
  buildExpiringDocument,
  buildUpcomingSession,
} from '@/tests/support/builders/notifications';
import { readLatestEmail } from '@/tests/support/mailbox';
import { sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { buildEnrolmentLogEntry, createTestProvider } from './support/testProvider';
import { waitUntil } from './support/waitUntil';

let provider, admin, mentor, learner;

beforeAll(async () => {
  // The job visits every provider, and those of earlier test files would only make it slower.
  await firestore.recursiveDelete(firestore.collection('providers'));
  provider = await createTestProvider();
  admin = await provider.addUser('admin');
  mentor = await provider.addUser('mentor', { fullName: 'Tšhego Muḓau' });
  const enrolled = await provider.enrolLearner([mentor]);
  learner = enrolled.learner;
  await sendCommand(
    await getIdToken(learner),
    'submitLogEntry',
    buildEnrolmentLogEntry(enrolled.enrolment),
  );

  // There is a session on both days in case the date changes during the test.
  const dates = [1, 2].map((dayCount) => addCalendarDays(getCalendarDate(new Date()), dayCount));
  const providerId = provider.id;
  await database.commitWrites([
    setDocument(
      'learnerDocuments',
      buildExpiringDocument(dates[1], {
        id: randomUUID(),
        providerId,
        learnerId: learner.id,
        enrolmentId: enrolled.enrolment.id,
      }),
    ),
    ...dates.map((date) =>
      setDocument(
        'sessions',
        buildUpcomingSession({
          id: randomUUID(),
          providerId,
          cohortId: provider.cohort.id,
          start: createTimestamp(date, '08:00'),
        }),
      ),
    ),
  ]);

  await scheduleDailyJob.run({});
  const completedJobs = firestore.collection('dailyJobs').orderBy('completedAt');
  await waitUntil(async () => !(await completedJobs.get()).empty);
});

describe('daily job', () => {
  it('gives the learner a class reminder and a document alert', async () => {
    const notifications = await provider.listDocuments('notifications');
    const kinds = notifications
      .filter(({ userId }) => userId === learner.id)
      .map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(['class_reminder', 'document_alert']);
  });

  it('emails the pending entries to the mentor', async () => {
    const { text } = await readLatestEmail(mentor.email);
    expect(text).toMatch(/Hello Tšhego Muḓau,.*Test learner: 1 entry/s);
  });

  it('emails the admin a checkpoint that matches an audit event', async () => {
    const { text } = await readLatestEmail(admin.email);
    const [, sequenceNumber, hash] = /Event number: (\d+)\s+Fingerprint: (\w+)/.exec(text);
    expect(await provider.listDocuments('auditEvents')).toContainEqual(
      expect.objectContaining({ sequenceNumber: Number(sequenceNumber), hash }),
    );
  });
});
