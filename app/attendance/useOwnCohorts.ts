import type { Loadable } from '@/components/Loadable';
import { useDocumentsById } from '@/contexts/data/useDocumentsById';
import { useSession } from '@/contexts/SessionContext';
import type { Cohort } from '@/domain/programmes/types';

/** The cohorts in which the facilitator has sessions, most recently assigned first. */
export function useOwnCohorts(): Loadable<Cohort[]> {
  const { cohortIds } = useSession().user;
  return useDocumentsById('cohorts', [...cohortIds].reverse());
}
