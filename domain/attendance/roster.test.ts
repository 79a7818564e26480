import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createTimestamp } from '@/domain/common/time';
import { NOW } from '@/tests/support/testServer';
import { selectRoster } from './roster';

const FRIDAY = '2027-01-08';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const START = { date: '2027-01-04', status: 'active', cohortId: 'group-a' };
const SUSPENSION = { date: MONDAY, status: 'suspended', cohortId: 'group-a' };
const COHORT_CHANGE = { date: MONDAY, status: 'active', cohortId: 'group-b' };

function isOnRoster(changes, date, { cohortId = 'group-a', time = '10:00' } = {}) {
  const enrolment = { ...createSampleEnrolment(sampleUserByRole.learner, NOW), changes };
  return selectRoster([enrolment], { cohortId, start: createTimestamp(date, time) }).length === 1;
}

describe('selectRoster', () => {
  it('excludes a learner suspended on Monday from the roster of Tuesday', () => {
    expect(isOnRoster([START, SUSPENSION], TUESDAY)).toBe(false);
  });

  it('includes a learner suspended on Monday in the roster of the previous Friday', () => {
    expect(isOnRoster([START, SUSPENSION], FRIDAY)).toBe(true);
  });

  it('excludes a learner before the first change', () => {
    expect(isOnRoster([START], '2027-01-03')).toBe(false);
  });

  it('applies the last of several changes with the same date', () => {
    expect(isOnRoster([START, SUSPENSION, { ...START, date: MONDAY }], MONDAY)).toBe(true);
  });

  it('uses the South African date of a session that starts at 01:00', () => {
    expect(isOnRoster([START, SUSPENSION], MONDAY, { time: '01:00' })).toBe(false);
  });

  it.each([
    ['group-a', FRIDAY, true],
    ['group-b', FRIDAY, false],
    ['group-a', MONDAY, false],
    ['group-b', MONDAY, true],
  ])('follows a cohort change: %s on %s gives %s', (cohortId, date, expected) => {
    expect(isOnRoster([START, COHORT_CHANGE], date, { cohortId })).toBe(expected);
  });
});
