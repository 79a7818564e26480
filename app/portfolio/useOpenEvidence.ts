import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useSession } from '@/contexts/SessionContext';
import type { Evidence } from '@/domain/portfolio/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';

/** The list's copy seeds the cache, so the screen opens at once, also offline. */
export function useOpenEvidence(
  routeName: 'EvidenceDetail' | 'EvidenceReview',
): (evidence: Evidence) => void {
  const navigation = useAppNavigation();
  const { reader, queryClient } = useSession().session;
  return (evidence) => {
    const { queryKey } = createDocumentOptions(reader, 'evidence', evidence.id);
    queryClient.setQueryData(queryKey, evidence);
    navigation.navigate(routeName, { evidenceId: evidence.id });
  };
}
