import { getDateRangeByPeriod } from './dateRanges';

describe('getDateRangeByPeriod', () => {
  it('crosses the year boundary in January', () => {
    expect(getDateRangeByPeriod('2027-01-08')).toEqual({
      thisMonth: { fromDate: '2027-01-01', toDate: '2027-01-08' },
      lastMonth: { fromDate: '2026-12-01', toDate: '2026-12-31' },
      lastYear: { fromDate: '2026-01-09', toDate: '2027-01-08' },
    });
  });

  it('ends lastMonth on 29 February in a leap year', () => {
    expect(getDateRangeByPeriod('2028-03-31').lastMonth).toEqual({
      fromDate: '2028-02-01',
      toDate: '2028-02-29',
    });
  });
});
