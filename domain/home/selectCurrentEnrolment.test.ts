import { selectCurrentEnrolment } from './selectCurrentEnrolment';

const completedEnrolment = { id: 'completed', status: 'completed' };
const activeEnrolment = { id: 'active', status: 'active' };

describe('selectCurrentEnrolment', () => {
  it("returns the learner's choice", () => {
    expect(selectCurrentEnrolment([activeEnrolment, completedEnrolment], 'completed')).toBe(
      completedEnrolment,
    );
  });

  it('prefers an active enrolment without a choice', () => {
    expect(selectCurrentEnrolment([completedEnrolment, activeEnrolment], null)).toBe(
      activeEnrolment,
    );
  });

  it('returns null without enrolments', () => {
    expect(selectCurrentEnrolment([], 'active')).toBeNull();
  });
});
