import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocumentCount, useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useToday } from '@/contexts/useNow';
import type { Attendance } from '@/domain/attendance/calculateAttendance';
import { buildCohortLearnersQuery, buildLearnersAtRiskQuery } from '@/domain/attendance/queries';
import { buildAttendanceWeeksQuery } from '@/domain/insight/queries';
import {
  calculateChartAttendance,
  listWeeklyAttendance,
  type WeeklyAttendance,
} from '@/domain/insight/weeklyAttendance';
import type { Cohort } from '@/domain/programmes/types';

export interface CohortInsight {
  cohort: Cohort;
  learnerCount: number;
  atRiskCount: number;
  weeks: WeeklyAttendance[];
  /** Over all of weeks. */
  attendance: Attendance;
}

export function useCohortInsight(cohortId: string): Loadable<CohortInsight> {
  const today = useToday();
  const sourcesQuery = combineLoadables({
    cohort: useRequiredDocument('cohorts', cohortId),
    learnerCount: useDocumentCount(buildCohortLearnersQuery(cohortId)),
    atRiskCount: useDocumentCount(buildLearnersAtRiskQuery(cohortId)),
    weeks: useDocuments(buildAttendanceWeeksQuery(cohortId, today), { cacheKey: cohortId }),
  });
  return mapLoadable(sourcesQuery, (sources) => ({
    ...sources,
    weeks: listWeeklyAttendance(sources.weeks, today),
    attendance: calculateChartAttendance(sources.weeks, today),
  }));
}
