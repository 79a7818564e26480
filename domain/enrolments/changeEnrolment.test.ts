import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { addTestCohort, buildProgrammeInput } from '@/tests/support/builders/programmes';
import { createTestServer } from '@/tests/support/testServer';

const { admin, learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
const TODAY = '2027-01-08';
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function changeStatus(status, overrides = {}) {
  return server.runCommand(admin, 'changeEnrolmentStatus', {
    enrolmentId,
    status,
    date: TODAY,
    reason: 'Illness',
    ...overrides,
  });
}

function changeCohort(cohort, overrides = {}) {
  return server.runCommand(admin, 'changeEnrolmentCohort', {
    enrolmentId,
    cohortId: cohort.id,
    date: TODAY,
    reason: '',
    ...overrides,
  });
}

function enrolAgain(overrides = {}) {
  return server.runCommand(admin, 'enrolLearner', {
    learnerId: learner.id,
    enrolment: buildNewEnrolment(overrides),
  });
}

describe('changeEnrolmentStatus', () => {
  it('keeps a dated change for a suspension and a resumption', async () => {
    await changeStatus('suspended', { date: '2027-01-04' });
    await changeStatus('active');
    const { changes } = await server.getDocument('enrolments', enrolmentId);
    expect(changes.slice(1)).toMatchObject([
      { date: '2027-01-04', status: 'suspended' },
      { date: TODAY, status: 'active' },
    ]);
  });

  it.each(['suspended', 'completed', 'withdrawn'])(
    'copies the status %s to the summary',
    async (status) => {
      await changeStatus(status);
      expect((await server.getDocument('progressSummaries', enrolmentId)).enrolmentStatus).toBe(
        status,
      );
    },
  );

  it.each(['suspended', 'withdrawn'])('requires a reason for the status %s', async (status) => {
    await expect(changeStatus(status, { reason: ' ' })).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it.each(['2027-01-03', '2027-01-09'])(
    'refuses %s, outside the previous change and today',
    async (date) => {
      await changeStatus('suspended', { date: '2027-01-04' });
      await expect(changeStatus('active', { date })).rejects.toMatchObject({
        code: 'enrolments.date_out_of_range',
      });
    },
  );

  it('withdraws an enrolment that has not started, as of its startDate', async () => {
    await changeStatus('completed');
    const result = await enrolAgain({ startDate: '2027-03-01' });
    await changeStatus('withdrawn', { enrolmentId: result.enrolmentId, date: '2027-03-01' });
    expect((await server.getDocument('enrolments', result.enrolmentId)).status).toBe('withdrawn');
  });

  it('refuses to complete a withdrawn enrolment', async () => {
    await changeStatus('withdrawn');
    await expect(changeStatus('completed')).rejects.toMatchObject({ code: 'common.conflict' });
  });

  it('refuses to resume an enrolment that a newer one has replaced', async () => {
    await changeStatus('withdrawn');
    await enrolAgain();
    await expect(changeStatus('active')).rejects.toMatchObject({
      code: 'enrolments.already_enrolled',
    });
  });
});

describe('changeEnrolmentCohort', () => {
  it('keeps the previous cohort in cohortIds, for past rosters', async () => {
    const cohort = await addTestCohort(server);
    await changeCohort(cohort);
    expect((await server.getDocument('enrolments', enrolmentId)).cohortIds).toEqual([
      sampleCohort.id,
      cohort.id,
    ]);
  });

  it('gives the learner access to the new cohort only', async () => {
    const cohort = await addTestCohort(server);
    await changeCohort(cohort);
    expect((await server.getDocument('users', learner.id)).cohortIds).toEqual([cohort.id]);
  });

  it('moves the summary with its totals', async () => {
    await submitTestEntry(server);
    const cohort = await addTestCohort(server);
    await changeCohort(cohort);
    expect(await server.getDocument('progressSummaries', enrolmentId)).toMatchObject({
      cohortId: cohort.id,
      cohortName: cohort.name,
      pendingMinutes: 240,
    });
  });

  it('moves an enrolment that has not started, as of its startDate', async () => {
    await changeStatus('completed');
    const result = await enrolAgain({ startDate: '2027-03-01' });
    const cohort = await addTestCohort(server);
    await changeCohort(cohort, { enrolmentId: result.enrolmentId, date: '2027-03-01' });
    expect((await server.getDocument('enrolments', result.enrolmentId)).cohortId).toBe(cohort.id);
  });

  it('refuses a cohort of another programme', async () => {
    await server.runCommand(admin, 'saveProgramme', buildProgrammeInput({ id: 'welder' }));
    const cohort = await addTestCohort(server, { programmeId: 'welder' });
    await expect(changeCohort(cohort)).rejects.toMatchObject({ code: 'enrolments.invalid_cohort' });
  });
});
