import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { getMentorshipId } from '@/domain/logbook/mentorships';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer } from '@/tests/support/testServer';

const { admin, learner, mentor } = sampleUserByRole;
const newMentor = secondSampleMentor;
const enrolmentId = getSampleEnrolmentId(learner);
let server, approvedEntry, pendingEntry;

beforeEach(async () => {
  server = await createTestServer();
  approvedEntry = await submitTestEntry(server, { date: '2027-01-06' });
  pendingEntry = await submitTestEntry(server);
  await submitTestEntry(server, {}, sampleLearners.riaan);
  await server.runCommand(mentor, 'approveLogEntries', { entryIds: [approvedEntry.id] });
  await server.runCommand(admin, 'deactivateUser', { userId: mentor.id, reason: 'Resigned' });
});

function reassignEnrolments(overrides = {}) {
  return server.runCommand(admin, 'reassignMentor', {
    mentorId: mentor.id,
    newMentorId: newMentor.id,
    enrolmentIds: [enrolmentId],
    ...overrides,
  });
}

describe('reassignMentor', () => {
  it('lets the new mentor approve a pending entry', async () => {
    await reassignEnrolments();
    await server.runCommand(newMentor, 'approveLogEntries', { entryIds: [pendingEntry.id] });
    expect(await server.getDocument('logEntries', pendingEntry.id)).toMatchObject({
      status: 'approved',
      mentorName: newMentor.fullName,
    });
  });

  it('keeps the signer of an approved entry', async () => {
    await reassignEnrolments();
    expect(await server.getDocument('logEntries', approvedEntry.id)).toMatchObject({
      mentorId: mentor.id,
      mentorName: mentor.fullName,
    });
  });

  it('keeps the hours that the previous mentor signed in their mentorship', async () => {
    await reassignEnrolments();
    expect(
      (await server.getDocument('mentorships', getMentorshipId(mentor.id, enrolmentId)))
        .approvedMinutes,
    ).toBe(240);
  });

  it('replaces the mentor of the enrolment', async () => {
    await reassignEnrolments();
    expect((await server.getDocument('enrolments', enrolmentId)).mentorIds).toEqual([newMentor.id]);
  });

  it('asks the new mentor for a sign-off', async () => {
    await reassignEnrolments();
    expect(await server.listDocuments('notifications')).toContainEqual(
      expect.objectContaining({ userId: newMentor.id, refId: pendingEntry.id }),
    );
  });

  it('clears hasEntriesToReassign with the last pending entry', async () => {
    await reassignEnrolments();
    expect((await server.getDocument('users', mentor.id)).hasEntriesToReassign).toBe(true);
    await reassignEnrolments({ enrolmentIds: [getSampleEnrolmentId(sampleLearners.riaan)] });
    expect((await server.getDocument('users', mentor.id)).hasEntriesToReassign).toBe(false);
  });

  it('refuses an enrolment that has already been reassigned', async () => {
    await reassignEnrolments();
    await expect(reassignEnrolments()).rejects.toMatchObject({ code: 'common.conflict' });
  });

  it('refuses a deactivated mentor', async () => {
    await server.updateDocument('users', newMentor.id, { active: false });
    await expect(reassignEnrolments()).rejects.toMatchObject({
      code: 'enrolments.mentor_unavailable',
    });
  });

  it('refuses a mentor who wrote the entries as a learner', async () => {
    await server.updateDocument('users', learner.id, { role: 'mentor' });
    await expect(reassignEnrolments({ newMentorId: learner.id })).rejects.toMatchObject({
      code: 'enrolments.mentor_unavailable',
    });
  });
});
