import { useQueries } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import {
  buildLearnersAtRiskQuery,
  buildRegisterQuery,
  buildRosterQuery,
} from '@/domain/attendance/queries';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import { removeDuplicates } from '@/domain/common/arrays';
import type { Session } from '@/domain/schedule/types';
import { createListOptions, type CachedQueryOptions } from '@/services/cache/queryOptions';

/** A roster costs one read per learner and seldom changes. Opening its register reloads it. */
const PREFETCH_STALE_TIME_MS = 60 * 60 * 1000;

/** Caches what the Register screen reads for each of sessions. Returns true once all of it is cached. */
export function useRegisterPrefetch(sessions: Session[]): boolean {
  const {
    user,
    session: { reader },
  } = useSession();
  const cohortIds = removeDuplicates(sessions.map((session) => session.cohortId));
  const queries: CachedQueryOptions<unknown>[] = [
    ...cohortIds.map((cohortId) => createListOptions(reader, buildRosterQuery(cohortId))),
    ...cohortIds.map((cohortId) => createListOptions(reader, buildLearnersAtRiskQuery(cohortId))),
    ...sessions
      .filter(isRegisterTaken)
      .map(({ id }) => createListOptions(reader, buildRegisterQuery(id, user))),
  ];
  return useQueries({
    queries: queries.map((options) => ({ ...options, staleTime: PREFETCH_STALE_TIME_MS })),
    combine: (results) => results.length > 0 && results.every(({ data }) => data !== undefined),
  });
}
