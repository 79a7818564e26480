import type { CalendarDate } from '@/domain/common/time';
import type { PersonReference, ProviderDocument } from '@/domain/common/types';

export const ENROLMENT_STATUSES = ['active', 'suspended', 'completed', 'withdrawn'] as const;
export type EnrolmentStatus = (typeof ENROLMENT_STATUSES)[number];

/** The status and cohort of an enrolment from date until its next change. */
export interface EnrolmentChange {
  date: CalendarDate;
  status: EnrolmentStatus;
  cohortId: string;
}

export interface Enrolment extends ProviderDocument {
  learnerId: string;
  learnerName: string;
  programmeId: string;
  programmeTitle: string;
  cohortId: string;
  cohortName: string;
  /** Every cohort in changes, so that the roster of a past session finds a learner who moved. */
  cohortIds: string[];
  startDate: CalendarDate;
  endDate: CalendarDate;
  status: EnrolmentStatus;
  /** In date order. The first change is the start of the enrolment. */
  changes: EnrolmentChange[];
  creditsEarned: number;
  workplace: string;
  mentors: PersonReference[];
  mentorIds: string[];
  searchPrefixes: string[];
}
