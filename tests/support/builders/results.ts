import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createId } from '@/domain/common/random';
import { countAttempts } from '@/domain/credentials/statementContent';
import { testRandom, type TestServer } from '../testServer';

const { assessor, learner } = sampleUserByRole;

export const NOT_YET_COMPETENT = {
  outcome: 'not_yet_competent',
  comment: 'Write section B again.',
};

/** Finds the sample learner competent in Workplace fundamentals (9 credits) at the first attempt. */
export function recordTestResult(server: TestServer, overrides = {}, actor = assessor) {
  return server.runCommand(actor, 'recordModuleResult', {
    enrolmentId: getSampleEnrolmentId(learner),
    moduleId: sampleModules.workplaceFundamentals.id,
    attemptNumber: 1,
    outcome: 'competent',
    comment: '',
    ...overrides,
  });
}

/** Issues a statement of the results that the enrolment has now. */
export async function issueTestStatement(server: TestServer, overrides = {}, actor = assessor) {
  const input = {
    id: createId(testRandom),
    enrolmentId: getSampleEnrolmentId(learner),
    ...overrides,
  };
  const summary = await server.getDocument('progressSummaries', input.enrolmentId);
  await server.runCommand(actor, 'issueStatement', {
    previewedAttemptCount: countAttempts(summary),
    ...input,
  });
  return server.getDocument('statements', input.id);
}

export function revokeTestStatement(
  server: TestServer,
  statement: { id: string },
  actor = assessor,
) {
  return server.runCommand(actor, 'revokeStatement', {
    statementId: statement.id,
    reason: 'Issued to the wrong learner',
  });
}
