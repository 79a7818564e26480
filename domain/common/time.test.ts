import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  createTimestamp,
  getCalendarDate,
  getClockTime,
  getWeekStartDate,
} from './time';

describe('South African time', () => {
  it('starts a calendar date at 22:00 UTC', () => {
    expect(getCalendarDate('2027-01-07T21:59:59.999Z')).toBe('2027-01-07');
    expect(getCalendarDate('2027-01-07T22:00:00.000Z')).toBe('2027-01-08');
  });

  it.each(['2027-01-15', '2027-07-15'])('is UTC+2 on %s, without daylight saving', (date) => {
    expect(getClockTime(`${date}T06:30:00.000Z`)).toBe('08:30');
  });

  it('converts a date and clock time to a UTC timestamp', () => {
    expect(createTimestamp('2027-01-08', '01:00')).toBe('2027-01-07T23:00:00.000Z');
  });
});

describe('calendar arithmetic', () => {
  it('adds days across the end of a year', () => {
    expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('clamps added months to the end of a shorter month', () => {
    expect(addCalendarMonths('2026-08-31', 6)).toBe('2027-02-28');
  });

  it("counts whole days across another zone's daylight saving change", () => {
    expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
  });

  it('puts a Sunday in the week of the Monday before it', () => {
    expect(getWeekStartDate('2027-01-10')).toBe('2027-01-04');
  });
});
