import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { createEmptySummary } from '@/domain/progress/summaries';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { inviteTestUser } from '@/tests/support/builders/people';
import { addTestCohort, buildProgrammeInput } from '@/tests/support/builders/programmes';
import { createTestServer } from '@/tests/support/testServer';

const { admin, assessor, mentor } = sampleUserByRole;
let server, learner;

beforeEach(async () => {
  server = await createTestServer();
  learner = await inviteTestUser(server);
});

async function addEnrolment(overrides = {}) {
  const { enrolmentId } = await server.runCommand(admin, 'enrolLearner', {
    learnerId: learner.id,
    enrolment: buildNewEnrolment(overrides),
  });
  return server.getDocument('enrolments', enrolmentId);
}

async function editEnrolment(enrolment, overrides) {
  await server.runCommand(admin, 'updateEnrolment', {
    enrolmentId: enrolment.id,
    enrolment: { ...enrolment, ...overrides },
  });
  return server.getDocument('enrolments', enrolment.id);
}

async function listMentorshipMentorIds(enrolment) {
  const mentorships = await server.listDocuments('mentorships');
  return mentorships
    .filter(({ enrolmentId }) => enrolmentId === enrolment.id)
    .map(({ mentorId }) => mentorId);
}

function suspendEnrolment({ id: enrolmentId }, date) {
  const change = { enrolmentId, status: 'suspended', date, reason: 'Illness' };
  return server.runCommand(admin, 'changeEnrolmentStatus', change);
}

describe('enrolLearner', () => {
  it('creates an empty progress summary', async () => {
    const enrolment = await addEnrolment();
    expect(await server.getDocument('progressSummaries', enrolment.id)).toEqual(
      createEmptySummary(enrolment),
    );
  });

  it('creates a mentorship for each mentor', async () => {
    const enrolment = await addEnrolment({ mentorIds: [mentor.id] });
    expect(await listMentorshipMentorIds(enrolment)).toEqual([mentor.id]);
  });

  it('adds a second programme to the learner’s programmeIds', async () => {
    await server.runCommand(admin, 'saveProgramme', buildProgrammeInput({ id: 'welder' }));
    const cohort = await addTestCohort(server, { programmeId: 'welder' });
    await addEnrolment();
    await addEnrolment({ cohortId: cohort.id });
    expect((await server.getDocument('users', learner.id)).programmeIds).toEqual([
      sampleProgramme.id,
      'welder',
    ]);
  });

  it('refuses a second open enrolment in one programme', async () => {
    await addEnrolment();
    await expect(addEnrolment()).rejects.toMatchObject({ code: 'enrolments.already_enrolled' });
  });

  it('refuses an archived programme', async () => {
    await server.runCommand(admin, 'setProgrammeArchived', {
      programmeId: sampleProgramme.id,
      archived: true,
    });
    await expect(addEnrolment()).rejects.toMatchObject({ code: 'programmes.archived' });
  });

  it('refuses a mentorId of a user with another role', async () => {
    await expect(addEnrolment({ mentorIds: [assessor.id] })).rejects.toMatchObject({
      code: 'enrolments.mentor_unavailable',
    });
  });

  it('refuses an endDate that is not after startDate', async () => {
    await expect(
      addEnrolment({ startDate: '2027-01-04', endDate: '2027-01-04' }),
    ).rejects.toMatchObject({ code: 'common.invalid_input' });
  });
});

describe('updateEnrolment', () => {
  it('copies the new dates to the summary', async () => {
    const { id } = await editEnrolment(await addEnrolment(), { endDate: '2030-06-30' });
    expect((await server.getDocument('progressSummaries', id)).endDate).toBe('2030-06-30');
  });

  it('moves the first change with startDate', async () => {
    const { changes } = await editEnrolment(await addEnrolment(), { startDate: '2027-02-01' });
    expect(changes).toMatchObject([{ date: '2027-02-01', status: 'active' }]);
  });

  it.each([
    { previousStart: '2027-01-06', startDate: '2026-02-02', expectedDate: '2027-01-06' },
    { previousStart: '2027-03-01', startDate: '2026-02-02', expectedDate: '2027-01-08' },
    { previousStart: '2027-03-01', startDate: '2027-02-01', expectedDate: '2027-02-01' },
    { previousStart: '2027-03-01', startDate: '2027-04-01', expectedDate: '2027-04-01' },
  ])(
    'dates a suspension of $previousStart on $expectedDate when that start moves to $startDate',
    async ({ previousStart, startDate, expectedDate }) => {
      const enrolment = await addEnrolment({ startDate: previousStart });
      await suspendEnrolment(enrolment, previousStart);
      const { changes } = await editEnrolment(enrolment, { startDate });
      expect(changes.map(({ date }) => date)).toEqual([startDate, expectedDate]);
    },
  );

  it('refuses a startDate after a later change', async () => {
    const enrolment = await addEnrolment();
    await suspendEnrolment(enrolment, '2027-01-06');
    await expect(editEnrolment(enrolment, { startDate: '2027-01-07' })).rejects.toMatchObject({
      code: 'enrolments.start_after_change',
    });
  });

  it('replaces the mentorship of a mentor who has signed nothing', async () => {
    const enrolment = await addEnrolment({ mentorIds: [mentor.id] });
    await editEnrolment(enrolment, { mentorIds: [secondSampleMentor.id] });
    expect(await listMentorshipMentorIds(enrolment)).toEqual([secondSampleMentor.id]);
  });

  it('keeps the mentorship of a removed mentor who has a pending entry', async () => {
    const enrolment = await addEnrolment({ mentorIds: [mentor.id] });
    await submitTestEntry(server, { enrolmentId: enrolment.id }, learner);
    await editEnrolment(enrolment, { mentorIds: [] });
    expect(await listMentorshipMentorIds(enrolment)).toEqual([mentor.id]);
  });

  it('accepts an assigned mentor who has since been deactivated', async () => {
    const enrolment = await addEnrolment({ mentorIds: [mentor.id] });
    await server.updateDocument('users', mentor.id, { active: false });
    expect((await editEnrolment(enrolment, { workplace: 'Karoo Motors' })).workplace).toBe(
      'Karoo Motors',
    );
  });
});
