import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer } from '@/tests/support/testServer';
import { listMentorAssignments } from './listMentorAssignments';

const { admin, learner, mentor } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
let server;

beforeEach(async () => {
  server = await createTestServer();
  await setMentors([mentor.id]);
});

async function findAssignment() {
  const assignments = await listMentorAssignments(server.database, mentor.id);
  return assignments.find((assignment) => assignment.enrolmentId === enrolmentId);
}

function setMentors(mentorIds) {
  const enrolment = buildNewEnrolment({ mentorIds });
  return server.runCommand(admin, 'updateEnrolment', { enrolmentId, enrolment });
}

it('lists a current apprentice who has no pending entries', async () => {
  expect(await findAssignment()).toMatchObject({
    learnerName: learner.fullName,
    pendingEntryCount: 0,
  });
});

it('lists a former apprentice who has a pending entry', async () => {
  await submitTestEntry(server);
  await setMentors([]);
  expect(await findAssignment()).toMatchObject({ pendingEntryCount: 1 });
});

it('omits a former apprentice whose entries are all signed', async () => {
  const entry = await submitTestEntry(server);
  await server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] });
  await setMentors([]);
  expect(await findAssignment()).toBeUndefined();
});
