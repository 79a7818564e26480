import { sampleCohort } from '@/demo/sampleData/provider';

export function buildNewEnrolment(overrides = {}) {
  return {
    cohortId: sampleCohort.id,
    startDate: '2027-01-04',
    endDate: '2029-12-14',
    workplace: '',
    mentorIds: [],
    ...overrides,
  };
}
