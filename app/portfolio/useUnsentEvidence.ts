import { useQueuedUploads } from '@/app/media/useUploads';
import { useDrafts, type DraftsState } from '@/contexts/data/useDrafts';
import type { EvidenceFormValues } from '@/domain/portfolio/schemas';
import type { SyncItem, UploadOperation } from '@/services/sync/types';

export interface EvidenceDraft extends EvidenceFormValues {
  /** Why the assessor returned the previous version. */
  returnComment: string | null;
}

/** Evidence that exists only on the phone. */
export interface UnsentEvidence {
  draft: EvidenceDraft;
  /** Null until the learner submits the draft. */
  syncItem: SyncItem<UploadOperation<'submitEvidence'>> | null;
}

export function useEvidenceDrafts(): DraftsState<EvidenceDraft> {
  return useDrafts('evidence');
}

export function useUnsentEvidence(): UnsentEvidence[] {
  const { drafts } = useEvidenceDrafts();
  const syncItems = useQueuedUploads('submitEvidence');
  const queuedEvidence = syncItems.map((syncItem) => {
    const { input, files } = syncItem.operation;
    // A failed item has a draft once the learner starts to correct it.
    const correction = drafts.find(({ id }) => id === input.id);
    return { syncItem, draft: correction ?? { ...input, files, returnComment: null } };
  });
  const unsubmittedEvidence = drafts
    .filter(({ id }) => !syncItems.some(({ entityId }) => entityId === id))
    .map((draft) => ({ draft, syncItem: null }));
  return [...unsubmittedEvidence, ...queuedEvidence];
}
