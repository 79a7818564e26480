import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createId } from '@/domain/common/random';
import { testRandom } from '../testServer';

/** A 4-hour entry of the sample learner, on the day before NOW. */
export function buildLogEntry(overrides = {}) {
  return {
    id: createId(testRandom),
    enrolmentId: getSampleEnrolmentId(sampleUserByRole.learner),
    date: '2027-01-07',
    startTime: '08:00',
    endTime: '12:00',
    breakMinutes: 0,
    task: 'Replaced a fuel filter',
    workplace: 'Eastgate Truck Centre',
    moduleId: null,
    mentorId: sampleUserByRole.mentor.id,
    ...overrides,
  };
}

/** Puts a pending entry on the server and returns its input. */
export async function submitTestEntry(server, overrides = {}, learner = sampleUserByRole.learner) {
  const entry = buildLogEntry({ enrolmentId: getSampleEnrolmentId(learner), ...overrides });
  await server.runCommand(learner, 'submitLogEntry', entry);
  return entry;
}
