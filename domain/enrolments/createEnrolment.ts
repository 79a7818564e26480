import { createSearchPrefixes } from '@/domain/common/search';
import type { PersonReference } from '@/domain/common/types';
import type { Cohort } from '@/domain/programmes/types';
import type { Enrolment } from './types';

interface NewEnrolment extends Pick<Enrolment, 'id' | 'startDate' | 'endDate' | 'workplace'> {
  learner: PersonReference;
  cohort: Cohort;
  mentors: PersonReference[];
}

export function createEnrolment({ learner, cohort, mentors, ...fields }: NewEnrolment): Enrolment {
  return {
    ...fields,
    providerId: cohort.providerId,
    learnerId: learner.id,
    learnerName: learner.fullName,
    programmeId: cohort.programmeId,
    programmeTitle: cohort.programmeTitle,
    cohortId: cohort.id,
    cohortName: cohort.name,
    cohortIds: [cohort.id],
    status: 'active',
    changes: [{ date: fields.startDate, status: 'active', cohortId: cohort.id }],
    creditsEarned: 0,
    mentors: mentors.map(({ id, fullName }) => ({ id, fullName })),
    mentorIds: mentors.map((mentor) => mentor.id),
    searchPrefixes: createSearchPrefixes(learner.fullName),
  };
}
