import type { PagedLoadable } from '@/components/Loadable';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildEvidenceQueueQuery } from '@/domain/portfolio/queries';
import type { Evidence } from '@/domain/portfolio/types';

interface EvidenceQueue {
  queueQuery: PagedLoadable<Evidence>;
  /** The length of the whole queue; undefined until it is known. */
  totalCount: number | undefined;
}

export function useEvidenceQueue(): EvidenceQueue {
  const queueQuery = usePagedDocuments(buildEvidenceQueueQuery(), { isLive: true });
  const countQuery = useDocumentCount(queueQuery.hasNextPage ? buildEvidenceQueueQuery() : null);
  return {
    queueQuery,
    totalCount: queueQuery.hasNextPage ? countQuery.data : queueQuery.data?.length,
  };
}
