import { useEffect, useEffectEvent } from 'react';
import type { PagedLoadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { buildCohortLearnersQuery } from '@/domain/attendance/queries';
import { PAGE_SIZE } from '@/domain/database/query';
import { listLearnerConcerns, type LearnerConcerns } from '@/domain/insight/listLearnerConcerns';

/**
 * Concerns depend on today's date, so no query selects them. This pages through the cohort's
 * summaries, and continues past each page that has no concern.
 */
export function useLearnerConcerns(cohortId: string): PagedLoadable<LearnerConcerns> {
  const { user } = useSession();
  const today = useToday();
  const cohortQuery = useRequiredDocument('cohorts', cohortId);
  const summariesQuery = usePagedDocuments(buildCohortLearnersQuery(cohortId));
  const sourcesQuery = combineLoadables({
    cohort: cohortQuery,
    programme: useRequiredDocument('programmes', cohortQuery.data?.programmeId),
    provider: useRequiredDocument('providers', user.providerId),
    summaries: summariesQuery,
  });
  const concernsQuery = mapLoadable(sourcesQuery, ({ programme, provider, summaries }) =>
    listLearnerConcerns(
      summaries,
      {
        requiredHours: programme.wilHoursRequired,
        requiredDocumentTypes: user.role === 'admin' ? provider.requiredDocumentTypes : [],
      },
      today,
    ),
  );

  const { data: summaries = [], error, hasNextPage } = summariesQuery;
  const lastPage = summaries.slice(-PAGE_SIZE);
  const isLastPageEmpty = concernsQuery.data?.every(({ summary }) => !lastPage.includes(summary));
  const shouldContinue = hasNextPage && isLastPageEmpty && !error;
  const fetchNextPage = useEffectEvent(summariesQuery.fetchNextPage);
  useEffect(() => {
    if (shouldContinue) {
      fetchNextPage();
    }
  }, [shouldContinue, summaries.length]);

  // An empty list would say that nobody needs attention before every learner has been checked.
  const isInconclusive = hasNextPage && concernsQuery.data?.length === 0;
  return {
    ...summariesQuery,
    ...concernsQuery,
    data: isInconclusive ? undefined : concernsQuery.data,
  };
}
