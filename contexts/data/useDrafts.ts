import { useSession } from '@/contexts/SessionContext';
import { useObservable } from '@/contexts/useObservable';
import type { Draft } from '@/services/storage/DraftStore';
import { useDeviceWrite } from './useDeviceWrite';

export interface DraftsState<Content> {
  drafts: Content[];
  /** Resolves to false, after showing why, when the phone could not store the draft. */
  saveDraft(draft: Content): Promise<boolean>;
  removeDraft(draftId: string): Promise<boolean>;
}

/** kind is part of the storage key, so it must not change between releases. */
export function useDrafts<Content extends Draft>(kind: string): DraftsState<Content> {
  const store = useSession().session.drafts;
  const awaitWrite = useDeviceWrite();
  return {
    drafts: useObservable(store)
      .filter((stored) => stored.kind === kind)
      .map((stored) => stored.draft as Content),
    saveDraft: (draft) => awaitWrite(store.saveDraft(kind, draft)),
    removeDraft: (draftId) => awaitWrite(store.removeDraft(kind, draftId)),
  };
}
