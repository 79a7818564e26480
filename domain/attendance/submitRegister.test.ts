import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import {
  addFacilitator,
  addLearners,
  buildMarks,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { calculateAttendance } from './calculateAttendance';
import { EMPTY_COUNTS } from './counts';

const { admin, facilitator, learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
const registerInput = { sessionId: SESSION_ID, marks: buildMarks() };
let server;

beforeEach(async () => {
  server = await createTestServer();
  await scheduleSession(server);
});

async function getCounts(user = learner) {
  return (await server.getDocument('progressSummaries', getSampleEnrolmentId(user))).attendance;
}

async function listAuditEvents(action) {
  return (await server.listDocuments('pendingAuditEvents')).filter(
    (event) => event.action === action,
  );
}

async function submitWeeklyRegisters(registerCount) {
  for (let weekIndex = 0; weekIndex < registerCount; weekIndex += 1) {
    await submitMarks(server, buildMarks(), getSeriesSessionId('weekly', weekIndex));
  }
}

describe('submitRegister', () => {
  it('stores each mark with the facilitator and the server time', async () => {
    await submitMarks(server, buildMarks({ [learner.id]: 'late' }));
    expect(
      await server.getDocument('attendanceRecords', `${SESSION_ID}_${enrolmentId}`),
    ).toMatchObject({
      learnerId: learner.id,
      status: 'late',
      markedBy: facilitator.id,
      markedAt: NOW.toISOString(),
    });
  });

  it('sets isAtRisk on the summary of a learner below the minimum', async () => {
    await submitMarks(server, buildMarks({ [learner.id]: 'absent' }));
    expect(await server.getDocument('progressSummaries', enrolmentId)).toMatchObject({
      isAtRisk: true,
    });
  });

  it('gives 100% to a learner who joins after 6 of 10 sessions and attends 4', async () => {
    await scheduleSession(server, {
      sessionId: 'weekly',
      date: '2026-11-02',
      repeatUntil: '2027-01-04',
    });
    await server.updateDocument('enrolments', enrolmentId, {
      changes: [{ date: '2026-12-08', status: 'active', cohortId: sampleCohort.id }],
    });
    await submitWeeklyRegisters(10);
    expect(await getCounts()).toEqual({ ...EMPTY_COUNTS, presentCount: 4 });
    expect(calculateAttendance(await getCounts()).percent).toBe(100);
  });

  it('gives 100% for 3 attended, 1 register not taken and 1 cancelled', async () => {
    await scheduleSession(server, {
      sessionId: 'weekly',
      date: '2026-12-07',
      repeatUntil: '2027-01-04',
    });
    await submitWeeklyRegisters(3);
    await server.runCommand(admin, 'cancelSession', {
      sessionId: getSeriesSessionId('weekly', 4),
      scope: 'single',
      reason: 'Storm',
    });
    expect(await getCounts()).toEqual({ ...EMPTY_COUNTS, presentCount: 3 });
    expect(calculateAttendance(await getCounts()).percent).toBe(100);
  });

  it('stores a register of 200 learners with one audit event', async () => {
    const learners = [...Object.values(sampleLearners), ...(await addLearners(server, 192))];
    await submitMarks(server, buildMarks({}, learners));
    expect(await server.listDocuments('attendanceRecords')).toHaveLength(200);
    expect(await listAuditEvents('attendance.register_submitted')).toHaveLength(1);
  });

  it('accepts a register at 00:30 South African time on the date of its session', async () => {
    server.now = new Date('2027-01-07T22:30:00.000Z');
    await submitMarks(server);
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerStatus: 'submitted',
    });
  });

  it('refuses a register for a future day', async () => {
    server.now = new Date('2027-01-07T21:59:00.000Z');
    await expect(submitMarks(server)).rejects.toMatchObject({
      code: 'attendance.session_in_future',
    });
  });

  it.each([
    ['an unmarked learner', [{ enrolmentId, status: null }], 'common.invalid_input'],
    ['a duplicate enrolmentId', buildMarks({}, [learner, learner]), 'common.invalid_input'],
    ['no marks', [], 'attendance.not_on_roster'],
    [
      'only marks from outside the roster',
      [{ enrolmentId: 'other', status: 'present' }],
      'attendance.not_on_roster',
    ],
  ])('refuses a register with %s', async (_, marks, code) => {
    await expect(
      server.runCommand(facilitator, 'submitRegister', { sessionId: SESSION_ID, marks }),
    ).rejects.toMatchObject({ code });
  });

  it('refuses a facilitator of other sessions', async () => {
    const otherFacilitator = await addFacilitator(server);
    await expect(
      server.runCommand(otherFacilitator, 'submitRegister', registerInput),
    ).rejects.toMatchObject({ code: 'attendance.not_facilitator' });
  });

  it('refuses a cancelled session', async () => {
    await server.runCommand(admin, 'cancelSession', {
      sessionId: SESSION_ID,
      scope: 'single',
      reason: 'Storm',
    });
    await expect(submitMarks(server)).rejects.toMatchObject({ code: 'schedule.session_cancelled' });
  });

  it.each([
    ['the same commandId', 'first'],
    ['a new commandId', 'second'],
  ])('stores one register and no conflict when it is repeated with %s', async (_, commandId) => {
    await server.runCommand(facilitator, 'submitRegister', registerInput, 'first');
    await server.runCommand(facilitator, 'submitRegister', registerInput, commandId);
    expect(await getCounts()).toEqual({ ...EMPTY_COUNTS, presentCount: 1 });
    expect(await listAuditEvents('attendance.register_submitted')).toHaveLength(1);
    expect(await listAuditEvents('attendance.register_conflict')).toEqual([]);
  });
});

describe('submitRegister with a learner enrolled after the roster was cached', () => {
  let newLearner;

  beforeEach(async () => {
    [newLearner] = await addLearners(server, 1);
    await submitMarks(server);
  });

  it('accepts the register as incomplete', async () => {
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerStatus: 'incomplete',
      attendance: { presentCount: 8 },
    });
  });

  it('asks the facilitator to mark that learner', async () => {
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: facilitator.id, messageKey: 'attendance.register_incomplete' },
    ]);
  });

  it('does not count the session for that learner', async () => {
    expect(await getCounts(newLearner)).toEqual(EMPTY_COUNTS);
  });

  it('counts the session once that learner is marked', async () => {
    await submitMarks(server, buildMarks({}, [newLearner]));
    expect(await getCounts(newLearner)).toEqual({ ...EMPTY_COUNTS, presentCount: 1 });
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerStatus: 'submitted',
    });
  });

  it('completes the register without a mark once that learner has left the roster', async () => {
    await server.updateDocument('enrolments', getSampleEnrolmentId(newLearner), {
      changes: [{ date: '2027-01-01', status: 'withdrawn', cohortId: sampleCohort.id }],
    });
    await submitMarks(server, []);
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerStatus: 'submitted',
    });
  });
});

describe('submitRegister when the server has a different register', () => {
  let serverRecords;

  beforeEach(async () => {
    await submitMarks(server);
    serverRecords = await server.listDocuments('attendanceRecords');
    await submitMarks(server, buildMarks({ [learner.id]: 'absent' }));
  });

  it('keeps the server copy', async () => {
    expect(await server.listDocuments('attendanceRecords')).toEqual(serverRecords);
    expect(await getCounts()).toEqual({ ...EMPTY_COUNTS, presentCount: 1 });
  });

  it('audits the whole device copy', async () => {
    const [{ payload }] = await listAuditEvents('attendance.register_conflict');
    expect(payload.details.marks).toHaveLength(8);
    expect(payload.details.marks).toContainEqual(
      expect.objectContaining({ learnerName: learner.fullName, status: 'absent' }),
    );
  });

  it('notifies the facilitator', async () => {
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: facilitator.id, refId: SESSION_ID, messageKey: 'attendance.register_conflict' },
    ]);
  });
});
