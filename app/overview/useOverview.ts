import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocumentCount, useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { buildLearnersAtRiskQuery, buildOverdueRegistersQuery } from '@/domain/attendance/queries';
import type { CollectionName } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import { buildDocumentQueueQuery, buildDocumentTypesQuery } from '@/domain/documents/queries';
import {
  buildActiveEnrolmentsQuery,
  buildActiveStaffQuery,
  MAX_OVERVIEW_COUNT,
} from '@/domain/overview/queries';
import {
  buildIncompleteAccountsQuery,
  buildMentorsToReassignQuery,
  buildPeopleQuery,
} from '@/domain/people/queries';
import type { Provider, User } from '@/domain/people/types';
import { buildCohortsQuery, buildProgrammesQuery } from '@/domain/programmes/queries';
import type { Cohort } from '@/domain/programmes/types';

const MAX_LISTED_MENTOR_COUNT = 3;

export const SETUP_STEPS = [
  'programme',
  'modules',
  'facilitator',
  'documentTypes',
  'learners',
  'sessions',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface Setup {
  isDoneByStep: Record<SetupStep, boolean>;
  /** The cohort, and through it the programme, that the steps open. */
  firstCohort: Cohort | null;
}

export interface PendingWork {
  documentCount: number;
  registerCount: number;
  atRiskCount: number;
  incompleteAccountCount: number;
  departedMentors: User[];
}

export interface Overview {
  provider: Provider;
  totals: { learners: number; staff: number; programmes: number };
  setup: Setup;
  pendingWork: PendingWork;
}

/** Costs one read, however large the provider is. */
function useLimitedCount<Collection extends CollectionName>(
  query: Query<Collection>,
  cacheKey?: string,
): Loadable<number> {
  return useDocumentCount({ ...query, limit: MAX_OVERVIEW_COUNT }, { cacheKey });
}

function useHasDocuments<Collection extends CollectionName>(
  query: Query<Collection>,
): Loadable<boolean> {
  return mapLoadable(useDocumentCount({ ...query, limit: 1 }), (count) => count > 0);
}

function useSetup(): Loadable<Setup> {
  const cohortsQuery = useDocuments({ ...buildCohortsQuery(), limit: 1 });
  return combineLoadables({
    firstCohort: mapLoadable(cohortsQuery, (cohorts) => cohorts[0] ?? null),
    isDoneByStep: combineLoadables({
      // Every programme has a cohort.
      programme: mapLoadable(cohortsQuery, (cohorts) => cohorts.length > 0),
      modules: useHasDocuments({ collection: 'modules', filters: [] }),
      facilitator: useHasDocuments(buildPeopleQuery({ role: 'facilitator' })),
      documentTypes: useHasDocuments(buildDocumentTypesQuery()),
      learners: useHasDocuments({ collection: 'enrolments', filters: [] }),
      sessions: useHasDocuments({ collection: 'sessions', filters: [] }),
    }),
  });
}

function usePendingWork(): Loadable<PendingWork> {
  const today = useToday();
  return combineLoadables({
    documentCount: useLimitedCount(buildDocumentQueueQuery()),
    registerCount: useLimitedCount(buildOverdueRegistersQuery(today), 'overviewOverdueRegisters'),
    atRiskCount: useLimitedCount(buildLearnersAtRiskQuery()),
    incompleteAccountCount: useLimitedCount(buildIncompleteAccountsQuery()),
    departedMentors: useDocuments({
      ...buildMentorsToReassignQuery(),
      limit: MAX_LISTED_MENTOR_COUNT,
    }),
  });
}

export function useOverview(): Loadable<Overview> {
  const { providerId } = useSession().user;
  return combineLoadables({
    provider: useRequiredDocument('providers', providerId),
    totals: combineLoadables({
      learners: useLimitedCount(buildActiveEnrolmentsQuery()),
      staff: useLimitedCount(buildActiveStaffQuery()),
      programmes: useLimitedCount(buildProgrammesQuery({ archived: false })),
    }),
    setup: useSetup(),
    pendingWork: usePendingWork(),
  });
}
