import { randomUUID } from 'node:crypto';
import { publishBrakeModule } from '@/tests/support/acceptance/publishBrakeModule';
import { buildEvidenceInput } from '@/tests/support/builders/portfolio';
import { sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { createMediaServices, uploadFile } from './support/mediaServices';
import { createTestProvider } from './support/testProvider';

async function submitEvidence(provider) {
  const { moduleId } = await publishBrakeModule(provider);
  const { learner, enrolment } = await provider.enrolLearner();
  const idToken = await getIdToken(learner);
  const { key } = await uploadFile(createMediaServices(idToken));
  const input = buildEvidenceInput({
    id: randomUUID(),
    enrolmentId: enrolment.id,
    moduleId,
    media: [{ key, thumbnailKey: null }],
  });
  await sendCommand(idToken, 'submitEvidence', input);
  return input.id;
}

describe('two simultaneous decisions on one item', () => {
  let provider, acceptedDecision, refusedDecision;

  beforeAll(async () => {
    provider = await createTestProvider();
    const evidenceId = await submitEvidence(provider);
    const requests = await Promise.all(
      ['competent', 'not_yet_competent'].map(async (outcome) => {
        const assessor = await provider.addUser('assessor', { fullName: `Assessor ${outcome}` });
        return { assessor, outcome, idToken: await getIdToken(assessor) };
      }),
    );
    const decisions = await Promise.all(
      requests.map(async ({ assessor, outcome, idToken }) => {
        const input = { evidenceId, outcome, comment: 'Checked.' };
        return { assessor, outcome, ...(await sendCommand(idToken, 'assessEvidence', input)) };
      }),
    );
    acceptedDecision = decisions.find(({ error }) => !error);
    refusedDecision = decisions.find(({ error }) => error);
  });

  it('stores the accepted decision', async () => {
    expect(await provider.listDocuments('evidence')).toMatchObject([
      { status: acceptedDecision.outcome, assessorId: acceptedDecision.assessor.id },
    ]);
  });

  it('names its assessor to the other one', () => {
    expect(refusedDecision.error).toEqual({
      code: 'portfolio.already_assessed',
      params: { assessorName: acceptedDecision.assessor.fullName },
    });
  });

  it('notifies the learner of the accepted decision only', async () => {
    expect(await provider.listDocuments('notifications')).toMatchObject([
      { messageKey: `portfolio.${acceptedDecision.outcome}` },
    ]);
  });
});
