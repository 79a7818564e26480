import { createSampleEnrolment, getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import type { Mark } from '@/domain/attendance/schemas';
import type { AttendanceStatus } from '@/domain/attendance/types';
import type { CommandInput } from '@/domain/commands/registry';
import { setDocument } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';
import { createEmptySummary } from '@/domain/progress/summaries';
import type { SessionDetails } from '@/domain/schedule/schemas';
import type { TestServer } from '../testServer';

export const SESSION_ID = 'brakes';

interface SessionOverrides extends Partial<SessionDetails> {
  sessionId?: string;
  repeatUntil?: string | null;
}

/** A practical on the date of the test server's NOW, later that morning. */
export function buildSessionDetails(overrides: Partial<SessionDetails> = {}): SessionDetails {
  return {
    type: 'practical',
    title: 'Brake systems',
    moduleId: null,
    date: '2027-01-08',
    startTime: '10:30',
    endTime: '13:00',
    venue: 'Workshop 2',
    facilitatorId: sampleUserByRole.facilitator.id,
    ...overrides,
  };
}

export function buildSessionsInput({
  sessionId = SESSION_ID,
  repeatUntil = null,
  ...details
}: SessionOverrides = {}): CommandInput<'createSessions'> {
  return {
    sessionId,
    cohortId: sampleCohort.id,
    plan: { details: buildSessionDetails(details), repeatUntil },
  };
}

/** Marks each of learners present, unless statusByLearnerId says otherwise. */
export function buildMarks(
  statusByLearnerId: Record<string, AttendanceStatus> = {},
  learners = Object.values(sampleLearners),
): Mark[] {
  return learners.map((learner) => ({
    enrolmentId: getSampleEnrolmentId(learner),
    status: statusByLearnerId[learner.id] ?? 'present',
  }));
}

export function scheduleSession(server: TestServer, overrides: SessionOverrides = {}) {
  return server.runCommand(sampleUserByRole.admin, 'createSessions', buildSessionsInput(overrides));
}

export function submitMarks(server: TestServer, marks = buildMarks(), sessionId = SESSION_ID) {
  return server.runCommand(sampleUserByRole.facilitator, 'submitRegister', { sessionId, marks });
}

/** Enrols learnerCount more learners in the sample cohort. Their names sort after the sample names. */
export async function addLearners(server: TestServer, learnerCount: number): Promise<User[]> {
  const learners = Array.from({ length: learnerCount }, (_, index) => ({
    ...sampleUserByRole.learner,
    id: `learner-${index}`,
    fullName: `Zanele ${String(index).padStart(3, '0')}`,
  }));
  await server.database.commitWrites(
    learners.flatMap((learner) => {
      const enrolment = createSampleEnrolment(learner, server.now);
      return [
        setDocument('users', learner),
        setDocument('enrolments', enrolment),
        setDocument('progressSummaries', createEmptySummary(enrolment)),
      ];
    }),
  );
  return learners;
}

export async function addFacilitator(
  server: TestServer,
  overrides: Partial<User> = {},
): Promise<User> {
  const facilitator = {
    ...sampleUserByRole.facilitator,
    id: 'johan',
    fullName: 'Johan Smit',
    cohortIds: [],
    ...overrides,
  };
  await server.setDocument('users', facilitator);
  return facilitator;
}
