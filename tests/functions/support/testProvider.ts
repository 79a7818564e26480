import { randomUUID } from 'node:crypto';
import { sampleCohort, sampleProgramme, sampleProvider } from '@/demo/sampleData/provider';
import { getDateBefore } from '@/demo/sampleData/steps';
import { setDocument } from '@/domain/database/writes';
import { createEnrolment } from '@/domain/enrolments/createEnrolment';
import { createUser } from '@/domain/people/createUser';
import { createEmptySummary } from '@/domain/progress/summaries';
import { database } from '@/functions/src/common/database';
import { auth } from '@/functions/src/common/firebase';
import { buildLogEntry } from '@/tests/support/builders/logbook';
import { TEST_PASSWORD } from './idTokens';

/** Stores a new provider with one programme and cohort, so that no two tests share data. */
export async function createTestProvider() {
  const providerId = randomUUID();
  const programme = { ...sampleProgramme, id: randomUUID(), providerId };
  const cohort = { ...sampleCohort, id: randomUUID(), providerId, programmeId: programme.id };
  await database.commitWrites([
    setDocument('providers', { ...sampleProvider, id: providerId, providerId }),
    setDocument('programmes', programme),
    setDocument('cohorts', cohort),
  ]);

  /** Stores a user with an Auth account, its claims and TEST_PASSWORD. */
  async function addUser(role, overrides = {}) {
    const id = randomUUID();
    const email = `${id}@example.org`;
    const fullName = `Test ${role}`;
    const user = { ...createUser({ id, providerId, role, fullName, email }), ...overrides };
    await auth.createUser({ uid: id, email, password: TEST_PASSWORD });
    await auth.setCustomUserClaims(id, { role, providerId, mfaEnrolled: user.mfaEnrolled });
    await database.commitWrites([setDocument('users', user)]);
    return user;
  }

  /** Stores an active enrolment in the cohort, for a new learner by default. */
  async function enrolLearner(mentors = [], existingLearner = undefined) {
    const grants = { programmeIds: [programme.id], cohortIds: [cohort.id] };
    const learner = existingLearner ?? (await addUser('learner', grants));
    const enrolment = createEnrolment({
      id: randomUUID(),
      learner,
      cohort,
      mentors,
      startDate: getDateBefore(new Date(), 100),
      endDate: getDateBefore(new Date(), -600),
      workplace: 'Eastgate Truck Centre',
    });
    await database.commitWrites([
      setDocument('enrolments', enrolment),
      setDocument('progressSummaries', createEmptySummary(enrolment)),
    ]);
    return { learner, enrolment };
  }

  function listDocuments(collection) {
    return database.listDocuments({ collection, filters: [['providerId', '==', providerId]] });
  }

  return { id: providerId, programme, cohort, addUser, enrolLearner, listDocuments };
}

/** A 4-hour entry for yesterday by the emulators' clock, addressed to the enrolment's mentor. */
export function buildEnrolmentLogEntry(enrolment, overrides = {}) {
  return buildLogEntry({
    enrolmentId: enrolment.id,
    mentorId: enrolment.mentorIds[0],
    date: getDateBefore(new Date(), 1),
    ...overrides,
  });
}
