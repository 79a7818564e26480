import { useQueries } from '@tanstack/react-query';
import type { Loadable } from '@/components/Loadable';
import { useSession } from '@/contexts/SessionContext';
import type { Cohort } from '@/domain/programmes/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';

/** The cohorts in which the facilitator has sessions, most recently assigned first. */
export function useOwnCohorts(): Loadable<Cohort[]> {
  const { user, session } = useSession();
  const results = useQueries({
    queries: [...user.cohortIds]
      .reverse()
      .map((cohortId) => createDocumentOptions(session.reader, 'cohorts', cohortId)),
  });
  const isLoaded = results.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? results.flatMap(({ data }) => data ?? []) : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    updatedAt: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}
