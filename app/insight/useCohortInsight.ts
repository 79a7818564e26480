import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { buildCohortLearnersQuery } from '@/domain/attendance/queries';
import { listLearnerConcerns, type LearnerConcerns } from '@/domain/insight/listLearnerConcerns';
import { buildAttendanceWeeksQuery } from '@/domain/insight/queries';
import { listWeeklyAttendance, type WeeklyAttendance } from '@/domain/insight/weeklyAttendance';
import type { Cohort } from '@/domain/programmes/types';

export interface CohortInsight {
  cohort: Cohort;
  learnerCount: number;
  weeks: WeeklyAttendance[];
  concerns: LearnerConcerns[];
}

/** Reads one summary per active learner and one document per week, and no training record. */
export function useCohortInsight(cohortId: string): Loadable<CohortInsight> {
  const { user } = useSession();
  const today = useToday();
  const cohortQuery = useRequiredDocument('cohorts', cohortId);
  const sourcesQuery = combineLoadables({
    cohort: cohortQuery,
    programme: useRequiredDocument('programmes', cohortQuery.data?.programmeId),
    provider: useRequiredDocument('providers', user.providerId),
    summaries: useDocuments(buildCohortLearnersQuery(cohortId)),
    weeks: useDocuments(buildAttendanceWeeksQuery(cohortId, today), { cacheKey: cohortId }),
  });
  return mapLoadable(sourcesQuery, ({ cohort, programme, provider, summaries, weeks }) => ({
    cohort,
    learnerCount: summaries.length,
    weeks: listWeeklyAttendance(weeks, today),
    concerns: listLearnerConcerns(
      summaries,
      {
        requiredHours: programme.wilHoursRequired,
        requiredDocumentTypes: user.role === 'admin' ? provider.requiredDocumentTypes : [],
      },
      today,
    ),
  }));
}
