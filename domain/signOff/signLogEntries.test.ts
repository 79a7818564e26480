import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer, NOW } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
const moduleId = sampleModules.routineServices.id;
let server;
let entry;

beforeEach(async () => {
  server = await createTestServer();
  entry = await submitTestEntry(server, { moduleId });
});

const approveEntries = (entryIds = [entry.id], actor = mentor) =>
  server.runCommand(actor, 'approveLogEntries', { entryIds });
const rejectEntry = (reason = 'Wrong times') =>
  server.runCommand(mentor, 'rejectLogEntries', { entryIds: [entry.id], reason });
const getSummary = (user = learner) =>
  server.getDocument('progressSummaries', getSampleEnrolmentId(user));

describe('approveLogEntries', () => {
  it('moves the minutes from pending to approved', async () => {
    await approveEntries();
    expect(await getSummary()).toMatchObject({
      approvedMinutes: 240,
      approvedMinutesByModuleId: { [moduleId]: 240 },
      pendingMinutes: 0,
    });
  });

  it("records the signer's name and the server's time", async () => {
    await approveEntries();
    expect(await server.getDocument('logEntries', entry.id)).toMatchObject({
      mentorName: mentor.fullName,
      signedAt: NOW.toISOString(),
    });
  });

  it('adds the minutes to the mentorship', async () => {
    await approveEntries();
    expect(
      await server.getDocument('mentorships', `${mentor.id}_${entry.enrolmentId}`),
    ).toMatchObject({ approvedMinutes: 240 });
  });

  it("marks the mentor's request read once nothing is pending", async () => {
    await approveEntries();
    expect(await server.listDocuments('notifications')).toMatchObject([{ read: true }]);
  });

  it("leaves the mentor's request unread while an entry is pending", async () => {
    await submitTestEntry(server, { date: '2027-01-06' });
    await approveEntries();
    expect(await server.listDocuments('notifications')).toMatchObject([{ read: false }]);
  });

  it('counts the hours once when the approval is sent twice', async () => {
    await approveEntries();
    await approveEntries();
    expect((await getSummary()).approvedMinutes).toBe(240);
  });

  it('counts the hours once when an id is repeated', async () => {
    await approveEntries([entry.id, entry.id]);
    expect((await getSummary()).approvedMinutes).toBe(240);
  });

  it("keeps several learners' totals apart", async () => {
    const otherEntry = await submitTestEntry(server, { endTime: '09:00' }, sampleLearners.riaan);
    await approveEntries([entry.id, otherEntry.id]);
    expect((await getSummary()).approvedMinutes).toBe(240);
    expect((await getSummary(sampleLearners.riaan)).approvedMinutes).toBe(60);
  });

  it('refuses an entry that is addressed to another mentor', async () => {
    await expect(approveEntries([entry.id], secondSampleMentor)).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });

  it('refuses the own entry of a learner who became a mentor', async () => {
    await server.updateDocument('users', learner.id, { role: 'mentor' });
    await server.updateDocument('logEntries', entry.id, { mentorId: learner.id });
    await expect(approveEntries([entry.id], learner)).rejects.toMatchObject({
      code: 'signOff.own_entry',
    });
  });

  it('refuses a rejected entry', async () => {
    await rejectEntry();
    await expect(approveEntries()).rejects.toMatchObject({ code: 'signOff.already_decided' });
  });
});

describe('rejectLogEntries', () => {
  it('removes the minutes from pending without approving them', async () => {
    await rejectEntry();
    expect(await getSummary()).toMatchObject({ approvedMinutes: 0, pendingMinutes: 0 });
  });

  it('notifies the learner', async () => {
    await rejectEntry();
    expect(await server.listDocuments('notifications')).toContainEqual(
      expect.objectContaining({ userId: learner.id, refId: entry.id }),
    );
  });

  it('refuses a blank reason', async () => {
    await expect(rejectEntry('  ')).rejects.toMatchObject({ code: 'common.invalid_input' });
  });

  it('refuses an approved entry', async () => {
    await approveEntries();
    await expect(rejectEntry()).rejects.toMatchObject({ code: 'signOff.already_decided' });
  });
});
