import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function submitEntry(overrides = {}) {
  return submitTestEntry(server, overrides);
}

function rejectEntry(entry) {
  return server.runCommand(mentor, 'rejectLogEntries', {
    entryIds: [entry.id],
    reason: 'Wrong times',
  });
}

describe('submitLogEntry', () => {
  it('stores 480 minutes for 08:00 to 17:00 with a 60-minute break', async () => {
    const entry = await submitEntry({ startTime: '08:00', endTime: '17:00', breakMinutes: 60 });
    expect(await server.getDocument('logEntries', entry.id)).toMatchObject({
      minutes: 480,
      status: 'pending',
    });
  });

  it('adds the minutes to pendingMinutes, not to approvedMinutes', async () => {
    await submitEntry();
    expect(await server.getDocument('progressSummaries', enrolmentId)).toMatchObject({
      pendingMinutes: 240,
      approvedMinutes: 0,
    });
  });

  it('keeps one sign-off request per apprentice for the mentor', async () => {
    await submitEntry({ date: '2027-01-06' });
    await submitEntry({ date: '2027-01-07' });
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: mentor.id, kind: 'signoff_request', read: false },
    ]);
  });

  it('names the stored entry that a new one overlaps', async () => {
    await submitEntry({ startTime: '08:00', endTime: '12:00' });
    await expect(submitEntry({ startTime: '11:00', endTime: '13:00' })).rejects.toMatchObject({
      code: 'logbook.overlap',
      params: { startTime: '08:00', endTime: '12:00' },
    });
  });

  it('refuses an entry that was queued on day 89 and arrives on day 92', async () => {
    await expect(submitEntry({ date: '2026-10-08' })).rejects.toMatchObject({
      code: 'logbook.date_too_old',
    });
  });

  it('accepts a correction on day 95 while its date is unchanged', async () => {
    const entry = await submitEntry({ date: '2027-01-07' });
    server.now = new Date('2027-04-12T07:00:00.000Z');
    await rejectEntry(entry);
    await submitEntry({ ...entry, endTime: '11:00' });
    expect(await server.getDocument('logEntries', entry.id)).toMatchObject({
      status: 'pending',
      minutes: 180,
      reason: null,
    });
  });

  it('refuses a change to a pending entry', async () => {
    const entry = await submitEntry();
    await expect(submitEntry({ ...entry, task: 'Changed' })).rejects.toMatchObject({
      code: 'logbook.entry_locked',
    });
  });

  it('refuses a change to an approved entry', async () => {
    const entry = await submitEntry();
    await server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] });
    await expect(submitEntry({ ...entry, task: 'Changed' })).rejects.toMatchObject({
      code: 'logbook.entry_locked',
    });
  });

  it("refuses another learner's enrolment", async () => {
    await expect(
      submitEntry({ enrolmentId: getSampleEnrolmentId(sampleLearners.riaan) }),
    ).rejects.toMatchObject({ code: 'common.permission_denied' });
  });

  it("refuses the id of another learner's rejected entry", async () => {
    const entry = await submitEntry();
    await rejectEntry(entry);
    const { riaan } = sampleLearners;
    const submission = server.runCommand(riaan, 'submitLogEntry', {
      ...entry,
      enrolmentId: getSampleEnrolmentId(riaan),
    });
    await expect(submission).rejects.toMatchObject({ code: 'common.permission_denied' });
  });

  it('refuses a suspended enrolment', async () => {
    await server.updateDocument('enrolments', enrolmentId, { status: 'suspended' });
    await expect(submitEntry()).rejects.toMatchObject({ code: 'home.enrolment_not_active' });
  });

  it('refuses a mentor who is not assigned to the enrolment', async () => {
    await expect(submitEntry({ mentorId: secondSampleMentor.id })).rejects.toMatchObject({
      code: 'logbook.mentor_unavailable',
    });
  });

  it('refuses a deactivated mentor', async () => {
    await server.updateDocument('users', mentor.id, { active: false });
    await expect(submitEntry()).rejects.toMatchObject({ code: 'logbook.mentor_unavailable' });
  });

  it('refuses a module that is not a workplace module', async () => {
    await expect(submitEntry({ moduleId: sampleModules.brakeSystems.id })).rejects.toMatchObject({
      code: 'logbook.module_unavailable',
    });
  });
});

describe('deleteLogEntry', () => {
  it('deletes a rejected entry', async () => {
    const entry = await submitEntry();
    await rejectEntry(entry);
    await server.runCommand(learner, 'deleteLogEntry', { entryId: entry.id });
    expect(await server.listDocuments('logEntries')).toEqual([]);
  });

  it('refuses to delete an approved entry', async () => {
    const entry = await submitEntry();
    await server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] });
    await expect(
      server.runCommand(learner, 'deleteLogEntry', { entryId: entry.id }),
    ).rejects.toMatchObject({ code: 'logbook.entry_locked' });
  });
});
