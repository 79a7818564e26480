import { exportAuditLog } from '@/app/exports/csv/exportAuditLog';
import { exportCohortAttendance } from '@/app/exports/csv/exportCohortAttendance';
import { exportCohortHours } from '@/app/exports/csv/exportCohortHours';
import { exportCohortProgress } from '@/app/exports/csv/exportCohortProgress';
import { exportLogbook } from '@/app/exports/pdf/exportLogbook';
import { exportPortfolio } from '@/app/exports/pdf/exportPortfolio';
import { exportRegister } from '@/app/exports/pdf/exportRegister';
import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { FirestoreDatabase } from '@/services/database/FirestoreDatabase';
import type { FirebaseConnection } from '@/services/firebase/connectFirebase';
import { addApprovedEntries, runExport } from '@/tests/support/builders/exports';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { scheduleSession, submitMarks } from '@/tests/support/builders/schedule';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { connectAs, setUpRulesEnvironment, storeDocuments } from './support/rulesEnvironment';

const DATE_RANGE = { fromDate: '2027-01-01', toDate: '2027-01-08' };
const enrolment = createSampleEnrolment(sampleUserByRole.learner, NOW);
const userByName = { ...sampleUserByRole, 'other learner': sampleLearners.sipho };

const taskByName = {
  logbook: (context) => exportLogbook(enrolment, context),
  portfolio: (context) => exportPortfolio(enrolment, context),
  register: (context) => exportRegister(sampleCohort.id, DATE_RANGE, context),
  progress: (context) => exportCohortProgress(sampleCohort, context),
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

const DENIED = 'common.permission_denied';

/** Resolves to `exported` or to the error's code. task chooses its queries by queryingUser's role. */
function getExportOutcome(task, signedInUser, queryingUser = signedInUser) {
  const database = new FirestoreDatabase({
    firestore: connectAs(signedInUser),
  } as FirebaseConnection);
  return runExport(database, queryingUser, task).then(
    () => 'exported',
    (error) => error.code,
  );
}

setUpRulesEnvironment();

beforeAll(async () => {
  const server = await createTestServer();
  await addApprovedEntries(server, 1);
  await submitEvidence(server);
  await scheduleSession(server);
  await submitMarks(server);
  const writes = server.database
    .exportWrites()
    .filter(({ collection }) => collection !== 'mediaChunks');
  await storeDocuments(writes.map(({ collection, data }) => [collection, data]));
});

describe.each(Object.entries(ALLOWED_TASKS_BY_USER_NAME))(
  'exports by the %s',
  (userName, allowedTasks: string[]) => {
    const cases = Object.keys(taskByName).map((taskName) => [
      taskName,
      allowedTasks.includes(taskName) ? 'exported' : DENIED,
    ]);

    it.each(cases)('%s: %s', async (taskName, expectedOutcome) => {
      expect(await getExportOutcome(taskByName[taskName], userByName[userName])).toBe(
        expectedOutcome,
      );
    });
  },
);

describe('partial exports', () => {
  it('give a mentor no entries that another mentor signed', async () => {
    expect(await getExportOutcome(taskByName.logbook, secondSampleMentor)).toBe(
      'exports.no_entries',
    );
  });

  it.each([
    ['mentor', 'logbook'],
    ['facilitator', 'register'],
  ])(
    "cannot be widened by a %s who runs the admin's queries for the %s",
    async (role, taskName) => {
      expect(await getExportOutcome(taskByName[taskName], userByName[role], userByName.admin)).toBe(
        DENIED,
      );
    },
  );
});
