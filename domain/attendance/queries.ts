import { createSearchTerm } from '@/domain/common/search';
import { createTimestamp, type CalendarDate } from '@/domain/common/time';
import type { Filter, Query } from '@/domain/database/query';
import type { User } from '@/domain/people/types';

type Viewer = Pick<User, 'id' | 'role'>;

/** The constraint without which the security rules refuse viewer's query. */
function createViewerFilters({ id, role }: Viewer): Filter<'attendanceRecords'>[] {
  return role === 'admin' ? [] : [[role === 'learner' ? 'learnerId' : 'facilitatorId', '==', id]];
}

/** Every enrolment that was ever in the cohort. selectRoster narrows them to one date. */
export function buildRosterQuery(cohortId: string): Query<'enrolments'> {
  return { collection: 'enrolments', filters: [['cohortIds', 'array-contains', cohortId]] };
}

export function buildRegisterQuery(sessionId: string, viewer: Viewer): Query<'attendanceRecords'> {
  return {
    collection: 'attendanceRecords',
    filters: [['sessionId', '==', sessionId], ...createViewerFilters(viewer)],
  };
}

/** Latest first. */
export function buildAttendanceHistoryQuery(
  enrolmentId: string,
  viewer: Viewer,
): Query<'attendanceRecords'> {
  return {
    collection: 'attendanceRecords',
    filters: [['enrolmentId', '==', enrolmentId], ...createViewerFilters(viewer)],
    orderBy: [['sessionStart', 'desc']],
  };
}

/** Sessions before today whose register is not taken or incomplete, latest first. */
export function buildOverdueRegistersQuery(
  today: CalendarDate,
  facilitatorId?: string,
): Query<'sessions'> {
  const filters: Filter<'sessions'>[] = [
    ['cancelled', '==', false],
    ['registerStatus', 'in', ['not_taken', 'incomplete']],
    ['start', '<', createTimestamp(today)],
  ];
  if (facilitatorId) {
    filters.push(['facilitatorId', '==', facilitatorId]);
  }
  return { collection: 'sessions', filters, orderBy: [['start', 'desc']] };
}

export function buildLearnersAtRiskQuery(cohortId?: string): Query<'progressSummaries'> {
  const filters: Filter<'progressSummaries'>[] = [
    ['enrolmentStatus', '==', 'active'],
    ['isAtRisk', '==', true],
  ];
  if (cohortId) {
    filters.push(['cohortId', '==', cohortId]);
  }
  return { collection: 'progressSummaries', filters, orderBy: [['learnerName', 'asc']] };
}

/** Active learners, those at risk first. */
export function buildCohortLearnersQuery(
  cohortId: string,
  searchText = '',
): Query<'progressSummaries'> {
  const filters: Filter<'progressSummaries'>[] = [
    ['cohortId', '==', cohortId],
    ['enrolmentStatus', '==', 'active'],
  ];
  const searchTerm = createSearchTerm(searchText);
  if (searchTerm) {
    filters.push(['searchPrefixes', 'array-contains', searchTerm]);
  }
  return {
    collection: 'progressSummaries',
    filters,
    orderBy: [
      ['isAtRisk', 'desc'],
      ['learnerName', 'asc'],
    ],
  };
}
