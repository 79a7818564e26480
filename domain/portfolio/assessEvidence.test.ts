import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  acceptEvidence,
  addSecondAssessor,
  returnEvidence,
  submitEvidence,
} from '@/tests/support/builders/portfolio';
import { createTestServer, NOW } from '@/tests/support/testServer';

const { assessor, learner } = sampleUserByRole;
let server;
let evidence;

beforeEach(async () => {
  server = await createTestServer();
  evidence = await submitEvidence(server);
});

describe('assessEvidence', () => {
  it('records the decision with the name and registration number of the assessor', async () => {
    await acceptEvidence(server, evidence);
    expect(await server.getDocument('evidence', evidence.id)).toMatchObject({
      status: 'competent',
      comment: null,
      assessorName: assessor.fullName,
      assessorRegistrationNumber: assessor.registrationNumber,
      assessedAt: NOW.toISOString(),
    });
  });

  it('copies the outcome to the progress summary', async () => {
    await returnEvidence(server, evidence);
    const { evidenceByItemId } = await server.getDocument(
      'progressSummaries',
      evidence.enrolmentId,
    );
    expect(evidenceByItemId[evidence.itemId].status).toBe('not_yet_competent');
  });

  it('sends the learner an assessment_result notification', async () => {
    await returnEvidence(server, evidence);
    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: learner.id,
        kind: 'assessment_result',
        refId: evidence.id,
        messageKey: 'portfolio.not_yet_competent',
      },
    ]);
  });

  it.each(['', ' \n '])('refuses not_yet_competent with the comment %j', async (comment) => {
    await expect(returnEvidence(server, evidence, comment)).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it('keeps the first of two simultaneous decisions and names its assessor to the second', async () => {
    const secondAssessor = await addSecondAssessor(server);
    const [, secondResult] = await Promise.allSettled([
      returnEvidence(server, evidence),
      acceptEvidence(server, evidence, secondAssessor),
    ]);
    expect(secondResult.reason).toMatchObject({
      code: 'portfolio.already_assessed',
      params: { assessorName: assessor.fullName },
    });
    expect((await server.getDocument('evidence', evidence.id)).status).toBe('not_yet_competent');
  });

  it.each(['learner', 'facilitator', 'mentor', 'admin'])('refuses the role %s', async (role) => {
    await expect(acceptEvidence(server, evidence, sampleUserByRole[role])).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });

  it('refuses an assessor who submitted the evidence as a learner', async () => {
    await server.updateDocument('users', learner.id, { role: 'assessor' });
    await expect(acceptEvidence(server, evidence, learner)).rejects.toMatchObject({
      code: 'portfolio.own_evidence',
    });
  });
});
