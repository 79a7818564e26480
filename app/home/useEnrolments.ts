import type { Loadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import { selectCurrentEnrolment } from '@/domain/home/selectCurrentEnrolment';

export function useOwnEnrolments(): Loadable<Enrolment[]> {
  const { user } = useSession();
  return useDocuments(buildLearnerEnrolmentsQuery(user.id), { isLive: true });
}

/** The enrolment whose records the learner's screens show; null for a learner without one. */
export function useCurrentEnrolment(): Loadable<Enrolment | null> {
  const [{ selectedEnrolmentId }] = useUserPreferences();
  return mapLoadable(useOwnEnrolments(), (enrolments) =>
    selectCurrentEnrolment(enrolments, selectedEnrolmentId),
  );
}
