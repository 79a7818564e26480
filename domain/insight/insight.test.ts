import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { EMPTY_COUNTS } from '@/domain/attendance/counts';
import { createEmptySummary } from '@/domain/progress/summaries';
import { NOW } from '@/tests/support/testServer';
import { calculateMinutesBehind } from './calculateMinutesBehind';
import { listLearnerConcerns } from './listLearnerConcerns';
import { calculateChartAttendance, listWeeklyAttendance } from './weeklyAttendance';

// 100 days and 100 hours, so one hour is due per day.
const PERIOD = { startDate: '2027-01-01', endDate: '2027-04-11' };
const REQUIRED_HOURS = 100;
const DAY_30 = '2027-01-31';

function buildSummary(overrides = {}) {
  return {
    ...createEmptySummary(createSampleEnrolment(sampleUserByRole.learner, NOW)),
    ...PERIOD,
    approvedMinutes: 30 * 60,
    ...overrides,
  };
}

describe('calculateMinutesBehind', () => {
  it.each([
    ['before startDate', '2026-12-20', 0, 0],
    ['on the last day of the grace period', '2027-01-15', 0, 0],
    ['with the hours that were due 14 days ago', DAY_30, 16, 0],
    ['with fewer hours than were due 14 days ago', DAY_30, 15, 15],
    ['after endDate', '2028-01-01', 90, 10],
  ])('handles a learner %s', (_, today, approvedHours, expectedHours) => {
    const summary = { ...PERIOD, approvedMinutes: approvedHours * 60 };
    expect(calculateMinutesBehind(summary, REQUIRED_HOURS, today)).toBe(expectedHours * 60);
  });
});

describe('listLearnerConcerns', () => {
  const requirements = { requiredHours: REQUIRED_HOURS, requiredDocumentTypes: [] };

  it('omits a learner without a concern', () => {
    expect(listLearnerConcerns([buildSummary()], requirements, DAY_30)).toEqual([]);
  });

  it.each([{ isAtRisk: true }, { approvedMinutes: 0 }])('lists a learner with %j', (overrides) => {
    expect(listLearnerConcerns([buildSummary(overrides)], requirements, DAY_30)).toHaveLength(1);
  });

  it('counts the required documents that are outstanding', () => {
    const requiredDocumentTypes = [{ id: 'medical', name: 'Medical certificate' }];
    expect(
      listLearnerConcerns([buildSummary()], { ...requirements, requiredDocumentTypes }, DAY_30),
    ).toMatchObject([{ outstandingDocumentCount: 1 }]);
  });
});

describe('listWeeklyAttendance', () => {
  it('ends with the current week and gives null to a week without registers', () => {
    const weeks = [
      {
        weekStartDate: '2026-12-28',
        attendance: { ...EMPTY_COUNTS, presentCount: 1, absentCount: 1 },
      },
    ];
    expect(listWeeklyAttendance(weeks, '2027-01-10').slice(-2)).toEqual([
      { weekStartDate: '2026-12-28', percent: 50, isAtRisk: true },
      { weekStartDate: '2027-01-04', percent: null, isAtRisk: false },
    ]);
  });
});

describe('calculateChartAttendance', () => {
  it('weights each week by its marks and omits a week before the chart', () => {
    const weeks = [
      { weekStartDate: '2026-11-23', attendance: { ...EMPTY_COUNTS, absentCount: 9 } },
      { weekStartDate: '2026-11-30', attendance: { ...EMPTY_COUNTS, absentCount: 1 } },
      { weekStartDate: '2027-01-04', attendance: { ...EMPTY_COUNTS, presentCount: 4 } },
    ];
    expect(calculateChartAttendance(weeks, '2027-01-10').percent).toBe(80);
  });
});
