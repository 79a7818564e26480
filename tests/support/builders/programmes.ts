import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';

export function buildProgrammeInput(overrides = {}) {
  return {
    id: 'welder',
    title: 'Welder',
    qualificationCode: '94100',
    nqfLevel: 4,
    creditsRequired: 373,
    wilHoursRequired: 1600,
    ...overrides,
  };
}

/** Adds a second cohort to the sample programme and returns its input. */
export async function addTestCohort(server, overrides = {}) {
  const cohort = {
    id: 'diesel-group-b',
    programmeId: sampleProgramme.id,
    name: 'Diesel Group B',
    ...overrides,
  };
  await server.runCommand(sampleUserByRole.admin, 'saveCohort', cohort);
  return cohort;
}
