import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { EMPTY_COUNTS } from '@/domain/attendance/counts';
import {
  addFacilitator,
  buildMarks,
  buildSessionDetails,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { createTestServer } from '@/tests/support/testServer';
import { getSeriesSessionId } from './createSessions';

const { admin, facilitator, learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
const SECOND_SESSION_ID = getSeriesSessionId(SESSION_ID, 1);
let server;

beforeEach(async () => {
  server = await createTestServer();
  await scheduleSession(server, { repeatUntil: '2027-01-22' });
});

function updateSession(overrides, scope = 'single', sessionId = SESSION_ID) {
  return server.runCommand(admin, 'updateSession', {
    sessionId,
    scope,
    details: buildSessionDetails(overrides),
  });
}

function cancelSession(scope = 'single', sessionId = SESSION_ID) {
  return server.runCommand(admin, 'cancelSession', { sessionId, scope, reason: 'Storm' });
}

async function listSessionValues(field) {
  return (await server.listDocuments('sessions')).map((session) => session[field]);
}

async function listNotifications(user = learner) {
  return (await server.listDocuments('notifications')).filter(({ userId }) => userId === user.id);
}

async function getCohortIds(user) {
  return (await server.getDocument('users', user.id)).cohortIds;
}

describe('updateSession', () => {
  it('changes one session for scope single', async () => {
    await updateSession({ venue: 'Yard' });
    expect(await listSessionValues('venue')).toEqual(['Yard', 'Workshop 2', 'Workshop 2']);
  });

  it('moves later sessions by the same number of days for scope following', async () => {
    await updateSession({ date: '2027-01-13', startTime: '08:00' }, 'following', SECOND_SESSION_ID);
    expect(await listSessionValues('start')).toEqual([
      '2027-01-08T08:30:00.000Z',
      '2027-01-13T06:00:00.000Z',
      '2027-01-20T06:00:00.000Z',
    ]);
  });

  it('keeps the venue of a later session when only the title changes', async () => {
    await updateSession({ date: '2027-01-15', venue: 'Yard' }, 'single', SECOND_SESSION_ID);
    await updateSession({ title: 'Air brakes' }, 'following');
    expect(await server.getDocument('sessions', SECOND_SESSION_ID)).toMatchObject({
      title: 'Air brakes',
      venue: 'Yard',
    });
  });

  it.each([learner, facilitator])('notifies the $role of the new date and time', async (user) => {
    await updateSession({ date: '2027-01-11', startTime: '08:00' });
    expect(await listNotifications(user)).toMatchObject([
      {
        kind: 'class_reminder',
        refId: SESSION_ID,
        messageKey: 'schedule.session_moved',
        messageParams: { date: '2027-01-11', time: '08:00' },
      },
    ]);
  });

  it('sends no notification for a new title', async () => {
    await updateSession({ title: 'Air brakes' });
    expect(await listNotifications()).toEqual([]);
  });

  it('sends no notification for a session that has ended', async () => {
    server.now = new Date('2027-01-09T07:00:00.000Z');
    await updateSession({ venue: 'Yard' });
    expect(await listNotifications()).toEqual([]);
  });

  it('leaves the cohort with both facilitators while each has a session in it', async () => {
    const newFacilitator = await addFacilitator(server);
    await updateSession({ facilitatorId: newFacilitator.id });
    expect(await getCohortIds(newFacilitator)).toEqual([sampleCohort.id]);
    expect(await getCohortIds(facilitator)).toEqual([sampleCohort.id]);
  });

  it('removes the cohort from a facilitator who loses their last session in it', async () => {
    const newFacilitator = await addFacilitator(server);
    await updateSession({ facilitatorId: newFacilitator.id }, 'following');
    expect(await getCohortIds(facilitator)).toEqual([]);
  });

  it('copies the new facilitator and title to the attendance records', async () => {
    const { id } = await addFacilitator(server);
    await submitMarks(server);
    await updateSession({ facilitatorId: id, title: 'Air brakes' });
    expect(
      await server.getDocument('attendanceRecords', `${SESSION_ID}_${enrolmentId}`),
    ).toMatchObject({ facilitatorId: id, sessionTitle: 'Air brakes', markedBy: facilitator.id });
  });

  it('refuses a new date once the register is taken', async () => {
    await submitMarks(server);
    await expect(updateSession({ date: '2027-01-07' })).rejects.toMatchObject({
      code: 'schedule.date_locked',
    });
  });

  it('refuses a cancelled session', async () => {
    await cancelSession();
    await expect(updateSession({ venue: 'Yard' })).rejects.toMatchObject({
      code: 'schedule.session_cancelled',
    });
  });
});

describe('cancelSession', () => {
  it.each([
    ['single', [false, true, false]],
    ['following', [false, true, true]],
  ])('cancels the sessions of scope %s', async (scope, expectedValues) => {
    await cancelSession(scope, SECOND_SESSION_ID);
    expect(await listSessionValues('cancelled')).toEqual(expectedValues);
  });

  it('sends a learner one notification with the reason for a whole series', async () => {
    await cancelSession('following');
    expect(await listNotifications()).toMatchObject([
      {
        kind: 'class_reminder',
        messageKey: 'schedule.series_cancelled',
        messageParams: { reason: 'Storm' },
      },
    ]);
  });

  it('sends no notification to a withdrawn learner', async () => {
    await server.updateDocument('enrolments', enrolmentId, {
      changes: [{ date: '2027-01-01', status: 'withdrawn', cohortId: sampleCohort.id }],
    });
    await cancelSession();
    expect(await listNotifications()).toEqual([]);
  });

  it('removes a taken register from the attendance totals', async () => {
    await submitMarks(server, buildMarks({ [learner.id]: 'absent' }));
    await cancelSession();
    expect(await server.getDocument('progressSummaries', enrolmentId)).toMatchObject({
      attendance: EMPTY_COUNTS,
      isAtRisk: false,
    });
    expect(await server.listDocuments('attendanceRecords')).toEqual([]);
  });

  it('audits the marks that it removes', async () => {
    await submitMarks(server, buildMarks({ [learner.id]: 'absent' }));
    await cancelSession();
    const events = await server.listDocuments('pendingAuditEvents');
    const { payload } = events.find(({ action }) => action === 'schedule.session_cancelled');
    expect(payload.details.marks).toContainEqual(
      expect.objectContaining({ enrolmentId, previousStatus: 'absent' }),
    );
  });
});
