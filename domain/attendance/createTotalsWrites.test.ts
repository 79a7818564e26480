import * as fc from 'fast-check';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { AppError } from '@/domain/common/errors';
import { getCalendarDate, getWeekStartDate } from '@/domain/common/time';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import { SERIES_SCOPES } from '@/domain/schedule/series';
import {
  buildMarks,
  buildSessionDetails,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { createTestServer } from '@/tests/support/testServer';
import { calculateAttendance } from './calculateAttendance';
import { countStatuses } from './counts';
import { ATTENDANCE_STATUSES } from './types';

const { admin, facilitator } = sampleUserByRole;
const sessionId = fc.nat(3).map((weekIndex) => getSeriesSessionId(SESSION_ID, weekIndex));
const scope = fc.constantFrom(...SERIES_SCOPES);
const status = fc.constantFrom(...ATTENDANCE_STATUSES);
const reason = fc.constant('Correction');
const enrolmentId = fc.constantFrom(...buildMarks().map((mark) => mark.enrolmentId));
const marks = fc.uniqueArray(fc.record({ enrolmentId, status, previousStatus: status }), {
  selector: (mark) => mark.enrolmentId,
  minLength: 1,
  maxLength: 3,
});
const details = fc
  .constantFrom('2026-12-07', '2026-12-14', '2026-12-23')
  .map((date) => buildSessionDetails({ date }));

function createCallArbitrary(actor, name, input) {
  return fc.record(input).map((value) => [actor, name, value]);
}

const callArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createCallArbitrary(facilitator, 'submitRegister', { sessionId, marks }),
  },
  {
    weight: 4,
    arbitrary: createCallArbitrary(facilitator, 'editRegister', { sessionId, marks, reason }),
  },
  {
    weight: 2,
    arbitrary: createCallArbitrary(admin, 'updateSession', { sessionId, scope, details }),
  },
  {
    weight: 1,
    arbitrary: createCallArbitrary(admin, 'cancelSession', { sessionId, scope, reason }),
  },
);

async function runCalls(server, calls) {
  for (const call of calls) {
    await server.runCommand(...call).catch((error) => expect(error).toBeInstanceOf(AppError));
  }
}

it('keeps the totals of learners, sessions and weeks equal to a count of the records', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(callArbitrary, { minLength: 10, maxLength: 30 }), async (calls) => {
      const server = await createTestServer();
      await scheduleSession(server, { date: '2026-12-07', repeatUntil: '2026-12-28' });
      await submitMarks(server);
      await runCalls(server, calls);

      const records = await server.listDocuments('attendanceRecords');
      const countRecords = (isIncluded) => countStatuses(records.filter(isIncluded));
      for (const summary of await server.listDocuments('progressSummaries')) {
        const attendance = countRecords((record) => record.enrolmentId === summary.id);
        expect(summary).toMatchObject({
          attendance,
          isAtRisk: calculateAttendance(attendance).isAtRisk,
        });
      }
      for (const { id, attendance } of await server.listDocuments('sessions')) {
        expect(attendance).toEqual(countRecords((record) => record.sessionId === id));
      }
      for (const { weekStartDate, attendance } of await server.listDocuments('attendanceWeeks')) {
        expect(attendance).toEqual(
          countRecords(
            (record) => getWeekStartDate(getCalendarDate(record.sessionStart)) === weekStartDate,
          ),
        );
      }
    }),
    { seed: 75 },
  );
});
