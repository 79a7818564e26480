import * as fc from 'fast-check';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { sumBy } from '@/domain/common/arrays';
import { NOT_YET_COMPETENT, recordTestResult } from '@/tests/support/builders/results';
import { createTestServer } from '@/tests/support/testServer';
import { OUTCOMES } from './types';

const { learner } = sampleUserByRole;
const { workplaceFundamentals, tools } = sampleModules;
const enrolmentId = getSampleEnrolmentId(learner);
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function readCreditsEarned() {
  return (await server.getDocument('enrolments', enrolmentId)).creditsEarned;
}

describe('credits earned', () => {
  it('are the sum over the competent modules', async () => {
    await recordTestResult(server);
    await recordTestResult(server, { moduleId: tools.id });
    expect(await readCreditsEarned()).toBe(29);
  });

  it('count a module once when two attempts are competent', async () => {
    await recordTestResult(server);
    await recordTestResult(server, { attemptNumber: 2 });
    expect(await readCreditsEarned()).toBe(9);
  });

  it('exclude a module whose latest attempt is not yet competent', async () => {
    await recordTestResult(server);
    await recordTestResult(server, { ...NOT_YET_COMPETENT, attemptNumber: 2 });
    expect(await readCreditsEarned()).toBe(0);
  });

  it('follow the latest outcome of each module for any sequence of attempts', async () => {
    const modules = Object.values(sampleModules);
    const attemptArbitrary = fc.record({
      module: fc.constantFrom(...modules),
      outcome: fc.constantFrom(...OUTCOMES),
    });
    const property = fc.asyncProperty(fc.array(attemptArbitrary), async (attempts) => {
      server = await createTestServer();
      for (const [index, { module, outcome }] of attempts.entries()) {
        const attemptNumber = attempts
          .slice(0, index + 1)
          .filter((attempt) => attempt.module === module).length;
        await recordTestResult(server, {
          moduleId: module.id,
          attemptNumber,
          outcome,
          comment: 'Assessed',
        });
      }
      const competentModules = modules.filter(
        (module) =>
          attempts.findLast((attempt) => attempt.module === module)?.outcome === 'competent',
      );
      expect(await readCreditsEarned()).toBe(sumBy(competentModules, (module) => module.credits));
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('recordModuleResult', () => {
  it('keeps every attempt', async () => {
    await recordTestResult(server, NOT_YET_COMPETENT);
    await recordTestResult(server, { attemptNumber: 2 });
    expect(await server.listDocuments('moduleResults')).toMatchObject([
      { attemptNumber: 1, outcome: 'not_yet_competent', assessorName: 'Farouk Adams' },
      { attemptNumber: 2, outcome: 'competent' },
    ]);
  });

  it('sends the learner an assessment_result notification', async () => {
    await recordTestResult(server);
    const [result] = await server.listDocuments('moduleResults');
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: learner.id, kind: 'assessment_result', refId: result.id },
    ]);
  });

  it('audits the outcome and credits', async () => {
    await recordTestResult(server);
    expect(await server.listDocuments('pendingAuditEvents')).toMatchObject([
      {
        action: 'results.result_recorded',
        payload: { details: { outcome: 'competent', credits: 9 } },
      },
    ]);
  });

  it('refuses not_yet_competent with a blank comment', async () => {
    await expect(
      recordTestResult(server, { ...NOT_YET_COMPETENT, comment: ' ' }),
    ).rejects.toMatchObject({ code: 'common.invalid_input' });
  });

  it('keeps the first of two results with the same attemptNumber', async () => {
    await recordTestResult(server);
    await expect(recordTestResult(server, NOT_YET_COMPETENT)).rejects.toMatchObject({
      code: 'results.already_recorded',
    });
    expect(await readCreditsEarned()).toBe(9);
  });

  it.each([{ status: 'draft' }, { archived: true }, { programmeId: 'welder' }])(
    'refuses a module with %j',
    async (fields) => {
      await server.updateDocument('modules', workplaceFundamentals.id, fields);
      await expect(recordTestResult(server)).rejects.toMatchObject({
        code: 'results.module_unavailable',
      });
    },
  );

  it('accepts a further attempt at a module that has since been archived', async () => {
    await recordTestResult(server, NOT_YET_COMPETENT);
    await server.updateDocument('modules', workplaceFundamentals.id, {
      status: 'draft',
      archived: true,
    });
    await recordTestResult(server, { attemptNumber: 2 });
    expect(await readCreditsEarned()).toBe(9);
  });

  it('refuses a withdrawn enrolment', async () => {
    await server.runCommand(sampleUserByRole.admin, 'changeEnrolmentStatus', {
      enrolmentId,
      status: 'withdrawn',
      date: '2027-01-08',
      reason: 'Moved away',
    });
    await expect(recordTestResult(server)).rejects.toMatchObject({
      code: 'results.enrolment_withdrawn',
    });
  });

  it.each(['learner', 'facilitator', 'mentor', 'admin'])('refuses the role %s', async (role) => {
    await expect(recordTestResult(server, {}, sampleUserByRole[role])).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });

  it("refuses an assessor's own enrolment", async () => {
    await server.updateDocument('users', learner.id, { role: 'assessor' });
    await expect(recordTestResult(server, {}, learner)).rejects.toMatchObject({
      code: 'results.own_record',
    });
  });
});
