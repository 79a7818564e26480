import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  buildMarks,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { EMPTY_COUNTS } from './counts';

const { facilitator, learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
const recordId = `${SESSION_ID}_${enrolmentId}`;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await scheduleSession(server);
  await submitMarks(server, buildMarks({ [learner.id]: 'absent' }));
});

function editMark({
  previousStatus = 'absent',
  status = 'excused',
  reason = 'Clinic note',
  sessionId = SESSION_ID,
} = {}) {
  return server.runCommand(facilitator, 'editRegister', {
    sessionId,
    marks: [{ enrolmentId, previousStatus, status }],
    reason,
  });
}

describe('editRegister', () => {
  it('moves the session from the old count to the new one', async () => {
    await editMark();
    expect(await server.getDocument('progressSummaries', enrolmentId)).toMatchObject({
      attendance: { ...EMPTY_COUNTS, excusedCount: 1 },
      isAtRisk: false,
    });
  });

  it('audits the learner, the reason and both statuses', async () => {
    await editMark();
    const events = await server.listDocuments('pendingAuditEvents');
    expect(
      events.find(({ action }) => action === 'attendance.register_edited').payload,
    ).toMatchObject({
      reason: 'Clinic note',
      subject: { id: learner.id },
      details: {
        marks: [{ learnerName: learner.fullName, previousStatus: 'absent', status: 'excused' }],
      },
    });
  });

  it('keeps every edit on the record', async () => {
    await editMark();
    await editMark({ previousStatus: 'excused', status: 'late', reason: 'Arrived at 11:00' });
    expect(await server.getDocument('attendanceRecords', recordId)).toMatchObject({
      editReason: 'Arrived at 11:00',
      edits: [
        { previousStatus: 'absent', status: 'excused', reason: 'Clinic note' },
        { previousStatus: 'excused', status: 'late', reason: 'Arrived at 11:00' },
      ],
    });
  });

  it('keeps the server copy when previousStatus is out of date', async () => {
    await editMark();
    await editMark({ status: 'present' });
    expect(await server.getDocument('attendanceRecords', recordId)).toMatchObject({
      status: 'excused',
    });
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerConflictAt: NOW.toISOString(),
    });
  });

  it('keeps the conflict of a register that was queued before it', async () => {
    await submitMarks(server);
    await editMark();
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      registerConflictAt: NOW.toISOString(),
    });
  });

  it('refuses a blank reason', async () => {
    await expect(editMark({ reason: '  ' })).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it('refuses a register that is not taken', async () => {
    await scheduleSession(server, { sessionId: 'engines' });
    await expect(editMark({ sessionId: 'engines' })).rejects.toMatchObject({
      code: 'attendance.not_submitted',
    });
  });
});
