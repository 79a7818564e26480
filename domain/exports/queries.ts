import { addCalendarDays, createTimestamp, type CalendarDate } from '@/domain/common/time';
import type { FilterOperator, Query } from '@/domain/database/query';
import type { Enrolment } from '@/domain/enrolments/types';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_LENGTH = 30;

/** Both dates are inclusive. The rules require facilitatorId from a facilitator. */
export interface RegisterFilter {
  cohortId: string;
  facilitatorId: string | null;
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

type RegisterFilterTuple<StartField> = [
  field: 'cohortId' | 'facilitatorId' | StartField,
  operator: FilterOperator,
  value: string,
];

function createRegisterFilters<StartField extends string>(
  { cohortId, facilitatorId, fromDate, toDate }: RegisterFilter,
  startField: StartField,
): RegisterFilterTuple<StartField>[] {
  const filters: RegisterFilterTuple<StartField>[] = [
    ['cohortId', '==', cohortId],
    [startField, '>=', createTimestamp(fromDate)],
    [startField, '<', createTimestamp(addCalendarDays(toDate, 1))],
  ];
  return facilitatorId ? [['facilitatorId', '==', facilitatorId], ...filters] : filters;
}

export function buildRegisterSessionsQuery(filter: RegisterFilter): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: createRegisterFilters(filter, 'start'),
    orderBy: [['start', 'asc']],
  };
}

export function buildRegisterMarksQuery(filter: RegisterFilter): Query<'attendanceRecords'> {
  return {
    collection: 'attendanceRecords',
    filters: createRegisterFilters(filter, 'sessionStart'),
    orderBy: [['sessionStart', 'asc']],
  };
}

export function buildCohortMarksQuery(cohortId: string): Query<'attendanceRecords'> {
  return {
    collection: 'attendanceRecords',
    filters: [['cohortId', '==', cohortId]],
    orderBy: [['sessionStart', 'asc']],
  };
}

/** Enrolments of every status, by name. */
export function buildCohortSummariesQuery(cohortId: string): Query<'progressSummaries'> {
  return {
    collection: 'progressSummaries',
    filters: [['cohortId', '==', cohortId]],
    orderBy: [['learnerName', 'asc']],
  };
}

export function buildIdentitiesQuery(userIds: string[]): Query<'userIdentities'> {
  return { collection: 'userIdentities', filters: [['id', 'in', userIds]] };
}

/** Every version of every item, unordered. */
export function buildEnrolmentEvidenceQuery(
  enrolment: Pick<Enrolment, 'id' | 'learnerId'>,
): Query<'evidence'> {
  return {
    collection: 'evidence',
    filters: [
      ['learnerId', '==', enrolment.learnerId],
      ['enrolmentId', '==', enrolment.id],
    ],
  };
}
