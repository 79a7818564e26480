import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import {
  issueTestStatement,
  NOT_YET_COMPETENT,
  recordTestResult,
  revokeTestStatement,
} from '@/tests/support/builders/results';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { readVerification } from './readVerification';

const { assessor, learner } = sampleUserByRole;
const { tools } = sampleModules;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await recordTestResult(server);
});

async function readStatus(statement) {
  return (await readVerification(server.database, statement.verifyCode)).status;
}

async function reissueStatement(statement, previewedAttemptCount) {
  await server.runCommand(assessor, 'reissueStatement', {
    id: 'replacement',
    replacedStatementId: statement.id,
    previewedAttemptCount,
  });
  return server.getDocument('statements', 'replacement');
}

describe('issueStatement', () => {
  it('copies the learner, provider, qualification, results and issuer', async () => {
    await recordTestResult(server, { ...NOT_YET_COMPETENT, moduleId: tools.id });
    expect(await issueTestStatement(server)).toMatchObject({
      learnerName: 'Thandi Mokoena',
      providerName: 'Sample Trades Academy',
      accreditationNo: '07-QCTO/SDP000000',
      qualificationCode: '117237',
      nqfLevel: 4,
      creditsEarned: 9,
      results: [
        { moduleCode: 'KM-01', credits: 9, outcome: 'competent', recordedAt: NOW.toISOString() },
        { moduleCode: 'PM-02', credits: 20, outcome: 'not_yet_competent' },
      ],
      issuerName: 'Farouk Adams',
      issuerRegistrationNumber: 'AS-204718',
    });
  });

  it('generates a 22-character verifyCode and ignores one in the request', async () => {
    const requestedCode = 'A'.repeat(22);
    const { verifyCode } = await issueTestStatement(server, { verifyCode: requestedCode });
    expect(verifyCode).toMatch(/^[A-Za-z0-9]{22}$/);
    expect(verifyCode).not.toBe(requestedCode);
  });

  it('keeps its content when a result changes later', async () => {
    const statement = await issueTestStatement(server);
    await recordTestResult(server, { ...NOT_YET_COMPETENT, attemptNumber: 2 });
    expect(await server.getDocument('statements', statement.id)).toEqual(statement);
  });

  it('leaves an earlier statement valid', async () => {
    const earlierStatement = await issueTestStatement(server);
    await recordTestResult(server, { moduleId: tools.id });
    await issueTestStatement(server);
    expect(await readStatus(earlierStatement)).toBe('valid');
  });

  it('notifies the learner', async () => {
    const statement = await issueTestStatement(server);
    expect(await server.listDocuments('notifications')).toContainEqual(
      expect.objectContaining({ userId: learner.id, refId: statement.id }),
    );
  });

  it('keeps verifyCode out of the audit log', async () => {
    const { id, verifyCode } = await issueTestStatement(server);
    const auditJson = JSON.stringify(await server.listDocuments('pendingAuditEvents'));
    expect(auditJson).toContain(id);
    expect(auditJson).not.toContain(verifyCode);
  });

  it('refuses an enrolment without results', async () => {
    const enrolmentId = getSampleEnrolmentId(sampleLearners.sipho);
    await expect(issueTestStatement(server, { enrolmentId })).rejects.toMatchObject({
      code: 'credentials.no_results',
    });
  });

  it('refuses results that changed after the preview', async () => {
    await recordTestResult(server, { ...NOT_YET_COMPETENT, attemptNumber: 2 });
    await expect(issueTestStatement(server, { previewedAttemptCount: 1 })).rejects.toMatchObject({
      code: 'credentials.results_changed',
    });
  });

  it('refuses a second valid statement with the same content', async () => {
    await issueTestStatement(server);
    await expect(issueTestStatement(server)).rejects.toMatchObject({
      code: 'credentials.already_issued',
    });
  });

  it('refuses the id of a revoked statement', async () => {
    const statement = await issueTestStatement(server);
    await revokeTestStatement(server, statement);
    await expect(issueTestStatement(server, { id: statement.id })).rejects.toMatchObject({
      code: 'credentials.already_issued',
    });
  });

  it.each(['learner', 'facilitator', 'mentor', 'admin'])('refuses the role %s', async (role) => {
    await expect(issueTestStatement(server, {}, sampleUserByRole[role])).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });
});

describe('revokeStatement', () => {
  it('lets the same results be issued again', async () => {
    await revokeTestStatement(server, await issueTestStatement(server));
    expect(await readStatus(await issueTestStatement(server))).toBe('valid');
  });

  it('refuses a statement that is already revoked', async () => {
    const statement = await issueTestStatement(server);
    await revokeTestStatement(server, statement);
    await expect(revokeTestStatement(server, statement)).rejects.toMatchObject({
      code: 'credentials.already_revoked',
    });
  });

  it('refuses the learner', async () => {
    await expect(
      revokeTestStatement(server, await issueTestStatement(server), learner),
    ).rejects.toMatchObject({ code: 'common.permission_denied' });
  });
});

describe('reissueStatement', () => {
  it('revokes the original and issues the current results', async () => {
    const original = await issueTestStatement(server);
    await recordTestResult(server, { ...NOT_YET_COMPETENT, attemptNumber: 2 });
    const replacement = await reissueStatement(original, 2);
    expect(replacement).toMatchObject({
      creditsEarned: 0,
      results: [{ outcome: 'not_yet_competent' }],
    });
    expect([await readStatus(original), await readStatus(replacement)]).toEqual([
      'revoked',
      'valid',
    ]);
  });

  it('leaves the original valid when the replacement is refused', async () => {
    const original = await issueTestStatement(server);
    await expect(reissueStatement(original, 7)).rejects.toMatchObject({
      code: 'credentials.results_changed',
    });
    expect(await readStatus(original)).toBe('valid');
  });
});

describe('readVerification', () => {
  it('gives only the provider and date of a revoked statement', async () => {
    const statement = await issueTestStatement(server);
    await revokeTestStatement(server, statement);
    expect(await readVerification(server.database, statement.verifyCode)).toEqual({
      status: 'revoked',
      providerName: 'Sample Trades Academy',
      revokedAt: NOW.toISOString(),
    });
  });

  it('gives no account or enrolment id of a valid statement', async () => {
    const statement = await issueTestStatement(server);
    const verification = await readVerification(server.database, statement.verifyCode);
    expect(verification.status).toBe('valid');
    expect(JSON.stringify(verification)).not.toMatch(/learnerId|issuerId|enrolmentId|providerId/);
  });

  it('does not find an unknown verifyCode', async () => {
    await issueTestStatement(server);
    expect(await readStatus({ verifyCode: 'A'.repeat(22) })).toBe('not_found');
  });

  it.each([
    ['an empty', ''],
    ['a short', 'A'.repeat(21)],
    ['an oversized', 'A'.repeat(1_000_000)],
    ['a multiline', `${'A'.repeat(22)}\n`],
  ])('refuses %s verifyCode without a read', async (_description, verifyCode) => {
    const listDocuments = jest.spyOn(server.database, 'listDocuments');
    expect(await readStatus({ verifyCode })).toBe('not_found');
    expect(listDocuments).not.toHaveBeenCalled();
  });
});
