import { addCalendarMonths } from '@/domain/common/time';
import { createEnrolment } from '@/domain/enrolments/createEnrolment';
import type { Enrolment } from '@/domain/enrolments/types';
import type { User } from '@/domain/people/types';
import { SAMPLE_COHORT_AGE_DAYS, sampleCohort } from './provider';
import { getDateBefore } from './steps';
import { sampleLearners, sampleUserByRole, secondSampleMentor } from './users';

const PROGRAMME_DURATION_MONTHS = 24;

export function getSampleEnrolmentId(learner: User): string {
  return `${learner.id}-diesel`;
}

export function getSamplePlacement(learner: User): { workplace: string; mentor: User } {
  const { thandi, riaan, ayanda, sipho } = sampleLearners;
  return [thandi, riaan, ayanda, sipho].includes(learner)
    ? { workplace: 'Eastgate Truck Centre', mentor: sampleUserByRole.mentor }
    : { workplace: 'Highveld Fleet Services', mentor: secondSampleMentor };
}

export function createSampleEnrolment(learner: User, now: Date): Enrolment {
  const startDate = getDateBefore(now, SAMPLE_COHORT_AGE_DAYS);
  const { workplace, mentor } = getSamplePlacement(learner);
  return createEnrolment({
    id: getSampleEnrolmentId(learner),
    learner,
    cohort: sampleCohort,
    startDate,
    endDate: addCalendarMonths(startDate, PROGRAMME_DURATION_MONTHS),
    workplace,
    mentors: [mentor],
  });
}
