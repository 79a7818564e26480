import { randomUUID } from 'node:crypto';
import { sampleModules } from '@/demo/sampleData/modules';
import { requireDocument } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { sendCommand } from './callables';
import { getIdToken } from './idTokens';
import { createTestProvider } from './testProvider';

export const TEST_IDENTITY_NUMBER = '0501015800083';

/** Stores a provider with an assessor, an enrolled learner and the module Brake systems. */
export async function createAssessableLearner() {
  const provider = await createTestProvider();
  const assessor = await provider.addUser('assessor');
  const { learner, enrolment } = await provider.enrolLearner();
  const { providerId, programmeId } = enrolment;
  const module = { ...sampleModules.brakeSystems, id: randomUUID(), providerId, programmeId };
  await database.commitWrites([
    setDocument('modules', module),
    setDocument('userIdentities', {
      id: learner.id,
      providerId,
      identityNumber: TEST_IDENTITY_NUMBER,
    }),
  ]);
  return { provider, assessor, learner, enrolment, module };
}

export async function createIssuedStatement() {
  const { assessor, learner, enrolment, module } = await createAssessableLearner();
  const assessorToken = await getIdToken(assessor);
  const id = randomUUID();
  await sendCommand(assessorToken, 'recordModuleResult', {
    enrolmentId: enrolment.id,
    moduleId: module.id,
    attemptNumber: 1,
    outcome: 'competent',
    comment: '',
  });
  await sendCommand(assessorToken, 'issueStatement', {
    id,
    enrolmentId: enrolment.id,
    previewedAttemptCount: 1,
  });
  return { assessorToken, learner, statement: await requireDocument(database, 'statements', id) };
}
