import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { exportAuditLog } from '@/app/exports/csv/exportAuditLog';
import { exportCohortAttendance } from '@/app/exports/csv/exportCohortAttendance';
import { exportCohortHours } from '@/app/exports/csv/exportCohortHours';
import { exportCohortProgress } from '@/app/exports/csv/exportCohortProgress';
import { exportLogbook } from '@/app/exports/pdf/exportLogbook';
import { exportPortfolio } from '@/app/exports/pdf/exportPortfolio';
import { exportRegister } from '@/app/exports/pdf/exportRegister';
import { MemoryStorage } from '@/demo/MemoryStorage';
import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { SAMPLE_PROVIDER_ID, sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { connectEmulators } from '@/dev/emulators/connectEmulators';
import { getPort, LOOPBACK_HOST } from '@/dev/ports';
import { database } from '@/functions/src/common/database';
import { auth } from '@/functions/src/common/firebase';
import { FirestoreDatabase } from '@/services/database/FirestoreDatabase';
import { connectFirebase } from '@/services/firebase/connectFirebase';
import { addApprovedEntries, runExport } from '@/tests/support/builders/exports';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { scheduleSession, submitMarks } from '@/tests/support/builders/schedule';
import { createTestServer, NOW } from '@/tests/support/testServer';

// The SDK logs every count query that the rules refuse.
setLogLevel('silent');

const PROVIDER_ID = randomUUID();
const DATE_RANGE = { fromDate: '2027-01-01', toDate: '2027-01-08' };
const enrolment = createSampleEnrolment(sampleUserByRole.learner, NOW);
const userByName = { ...sampleUserByRole, 'other learner': sampleLearners.sipho };

const taskByName = {
  logbook: (context) => exportLogbook(enrolment, context),
  portfolio: (context) => exportPortfolio(enrolment, context),
  register: (context) => exportRegister(sampleCohort.id, DATE_RANGE, context),
  progress: (context) => exportCohortProgress(replaceProviderId(sampleCohort), context),
  attendance: (context) => exportCohortAttendance(sampleCohort, context),
  hours: (context) => exportCohortHours(sampleCohort, context),
  audit: exportAuditLog,
};

const ALLOWED_TASKS_BY_USER_NAME = {
  learner: ['logbook', 'portfolio'],
  'other learner': [],
  facilitator: ['register'],
  assessor: ['portfolio'],
  mentor: ['logbook'],
  admin: Object.keys(taskByName),
};

let connection;

/** Keeps these records apart from the sample provider, which must not exist on the server. */
function replaceProviderId(value) {
  return JSON.parse(JSON.stringify(value).replaceAll(SAMPLE_PROVIDER_ID, PROVIDER_ID));
}

async function signInAs({ id, role }) {
  const claims = { role, providerId: PROVIDER_ID, mfaVerified: true };
  connection = connectEmulators(LOOPBACK_HOST, getPort, (settings) =>
    connectFirebase(settings, new MemoryStorage()),
  );
  await signInWithCustomToken(connection.auth, await auth.createCustomToken(id, claims));
}

/** Resolves to `exported` or to the error's code. */
function getExportOutcome(user, task) {
  return runExport(new FirestoreDatabase(connection), replaceProviderId(user), task).then(
    () => 'exported',
    (error) => error.code,
  );
}

beforeAll(async () => {
  const server = await createTestServer();
  await addApprovedEntries(server, 1);
  await submitEvidence(server);
  await scheduleSession(server);
  await submitMarks(server);
  const writes = server.database
    .exportWrites()
    .filter(({ collection }) => collection !== 'mediaChunks');
  await database.commitWrites(replaceProviderId(writes));
});

afterEach(() => deleteApp(connection.app));

describe('Exports under the security rules', () => {
  it.each(Object.entries(ALLOWED_TASKS_BY_USER_NAME))(
    'give the %s only %j',
    async (userName, allowedTasks: string[]) => {
      const user = userByName[userName];
      await signInAs(user);
      for (const [taskName, task] of Object.entries(taskByName)) {
        const expectedOutcome = allowedTasks.includes(taskName)
          ? 'exported'
          : 'common.permission_denied';
        expect([taskName, await getExportOutcome(user, task)]).toEqual([taskName, expectedOutcome]);
      }
    },
  );

  it('give a mentor no entries of an apprentice whose hours another mentor signed', async () => {
    await signInAs(secondSampleMentor);
    expect(await getExportOutcome(secondSampleMentor, taskByName.logbook)).toBe(
      'exports.no_entries',
    );
  });

  it.each([
    ['mentor', 'logbook'],
    ['facilitator', 'register'],
  ])("refuse a %s the admin's queries for the %s", async (role, taskName) => {
    await signInAs(sampleUserByRole[role]);
    expect(await getExportOutcome(sampleUserByRole.admin, taskByName[taskName])).toBe(
      'common.permission_denied',
    );
  });
});
