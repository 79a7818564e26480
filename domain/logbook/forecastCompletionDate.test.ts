import { addCalendarDays } from '@/domain/common/time';
import { forecastCompletionDate } from './forecastCompletionDate';

const today = '2027-01-08';

function buildDailyEntries(dayCount, status = 'approved') {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays(today, -index),
    minutes: 60,
    status,
  }));
}

function runForecast(overrides) {
  return forecastCompletionDate({
    entries: buildDailyEntries(28),
    remainingMinutes: 600,
    enrolmentStartDate: '2026-01-01',
    today,
    ...overrides,
  });
}

describe('forecastCompletionDate', () => {
  it('needs 10 days for 10 hours at 1 hour a day', () => {
    expect(runForecast({})).toBe('2027-01-18');
  });

  it('counts days without work in the pace', () => {
    expect(runForecast({ entries: buildDailyEntries(14) })).toBe('2027-01-28');
  });

  it('does not count days before the enrolment started', () => {
    expect(runForecast({ entries: buildDailyEntries(14), enrolmentStartDate: '2026-12-26' })).toBe(
      '2027-01-18',
    );
  });

  it('measures only the days that a full first page covers', () => {
    const entries = buildDailyEntries(15).flatMap((entry) => [entry, entry]);
    expect(runForecast({ entries })).toBe('2027-01-13');
  });

  it.each([
    ['all recent entries are rejected', { entries: buildDailyEntries(28, 'rejected') }],
    ['no hours remain', { remainingMinutes: 0 }],
    ['the enrolment is under a week old', { enrolmentStartDate: '2027-01-06' }],
  ])('returns null when %s', (_, overrides) => {
    expect(runForecast(overrides)).toBeNull();
  });
});
