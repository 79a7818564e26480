import { calculateAttendance, countSessionsToRecover } from './calculateAttendance';
import { EMPTY_COUNTS } from './counts';

describe('calculateAttendance', () => {
  it.each([
    [
      '5 present, 1 late and 2 absent',
      { presentCount: 5, lateCount: 1, absentCount: 2 },
      75,
      false,
    ],
    [
      '5 present, 1 late and 3 absent',
      { presentCount: 5, lateCount: 1, absentCount: 3 },
      66.7,
      true,
    ],
    [
      '377 of 503, which rounds up to the minimum',
      { presentCount: 377, absentCount: 126 },
      75,
      false,
    ],
    [
      '376 of 502, which rounds below the minimum',
      { presentCount: 376, absentCount: 126 },
      74.9,
      true,
    ],
    ['only absences', { absentCount: 2 }, 0, true],
    ['no sessions', {}, null, false],
    ['only excused sessions', { excusedCount: 4 }, null, false],
  ])('handles %s', (_, counts, percent, isAtRisk) => {
    expect(calculateAttendance({ ...EMPTY_COUNTS, ...counts })).toEqual({ percent, isAtRisk });
  });
});

describe('countSessionsToRecover', () => {
  it.each([
    [3, { presentCount: 5, lateCount: 1, absentCount: 3 }],
    [1, { presentCount: 376, absentCount: 126 }],
    [0, { presentCount: 3, absentCount: 1 }],
    [0, {}],
  ])('returns %i for %j', (expectedCount, counts) => {
    expect(countSessionsToRecover({ ...EMPTY_COUNTS, ...counts })).toBe(expectedCount);
  });
});
