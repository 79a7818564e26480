import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useHasStartupFinished } from '@/app/notifications/useHasStartupFinished';
import { useSession } from '@/contexts/SessionContext';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildPublishedModulesQuery } from '@/domain/learning/queries';
import { buildLogEntriesQuery } from '@/domain/logbook/queries';
import { createListOptions, createPagedOptions } from '@/services/cache/queryOptions';

/**
 * Caches the recent entries and the modules once the first screen has loaded, so that the form can
 * repeat a day, find an overlap and list modules offline without a prior visit.
 */
export function useLogbookPrefetch(enrolment: Enrolment): void {
  const { reader } = useSession().session;
  // The screens that show these lists reload them.
  const prefetchOptions = { enabled: useHasStartupFinished(), staleTime: Infinity };
  useInfiniteQuery({
    ...createPagedOptions(reader, buildLogEntriesQuery(enrolment)),
    ...prefetchOptions,
  });
  useQuery({
    ...createListOptions(reader, buildPublishedModulesQuery(enrolment.programmeId)),
    ...prefetchOptions,
  });
}
