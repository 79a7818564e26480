import { createUser } from '@/domain/people/createUser';
import type { Role, User } from '@/domain/people/types';
import { SAMPLE_PROVIDER_ID, sampleCohort, sampleProgramme } from './provider';

function createSampleUser(id: string, fullName: string, role: Role): User {
  return {
    ...createUser({
      id,
      providerId: SAMPLE_PROVIDER_ID,
      role,
      fullName,
      email: `${id}@example.org`,
    }),
    mfaEnrolled: role !== 'learner',
    programmeIds: role === 'learner' ? [sampleProgramme.id] : [],
    cohortIds: role === 'learner' || role === 'facilitator' ? [sampleCohort.id] : [],
    registrationNumber: role === 'assessor' ? 'AS-204718' : null,
  };
}

/** The person whose screens demo mode shows for each role. */
export const sampleUserByRole: Record<Role, User> = {
  learner: createSampleUser('thandi', 'Thandi Mokoena', 'learner'),
  facilitator: createSampleUser('nomsa', 'Nomsa Zulu', 'facilitator'),
  assessor: createSampleUser('farouk', 'Farouk Adams', 'assessor'),
  mentor: createSampleUser('pieter', 'Pieter Botha', 'mentor'),
  admin: createSampleUser('lindiwe', 'Lindiwe Nkosi', 'admin'),
};

export const secondSampleMentor = createSampleUser('bongani', 'Bongani Cele', 'mentor');

export const sampleLearners = {
  thandi: sampleUserByRole.learner,
  ayanda: createSampleUser('ayanda', 'Ayanda Dlamini', 'learner'),
  riaan: createSampleUser('riaan', 'Riaan Fourie', 'learner'),
  lerato: createSampleUser('lerato', 'Lerato Khumalo', 'learner'),
  sipho: createSampleUser('sipho', 'Sipho Mahlangu', 'learner'),
  priya: createSampleUser('priya', 'Priya Naidoo', 'learner'),
  kagiso: createSampleUser('kagiso', 'Kagiso Sithole', 'learner'),
  renee: createSampleUser('renee', 'Renée van der Westhuizen', 'learner'),
};

export const sampleUsers: User[] = [
  ...new Set([
    ...Object.values(sampleUserByRole),
    secondSampleMentor,
    ...Object.values(sampleLearners),
  ]),
];
