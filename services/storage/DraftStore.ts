import { Observable } from '@/services/common/Observable';
import type { KeyValueStorage } from './KeyValueStorage';
import { StorageNamespace } from './StorageNamespace';

export interface Draft {
  id: string;
}

export interface StoredDraft {
  kind: string;
  draft: Draft;
}

/** One user's unsent work. Drafts outlive a restart and a sign-out, and never leave the phone. */
export class DraftStore extends Observable<StoredDraft[]> {
  private readonly namespace: StorageNamespace<StoredDraft>;

  constructor(storage: KeyValueStorage, userId: string) {
    super([]);
    this.namespace = new StorageNamespace(storage, `drafts/${userId}/`);
  }

  get hasSkippedDrafts(): boolean {
    return this.namespace.hasSkippedValues;
  }

  async load(): Promise<void> {
    this.setValue(await this.namespace.readAllValues());
  }

  /** Replaces the draft of the same kind and id. Resolves once the draft is stored. */
  async saveDraft(kind: string, draft: Draft): Promise<void> {
    await this.namespace.writeValue(`${kind}/${draft.id}`, { kind, draft });
    this.setValue([...this.listOtherDrafts(kind, draft.id), { kind, draft }]);
  }

  async removeDraft(kind: string, draftId: string): Promise<void> {
    await this.namespace.removeValue(`${kind}/${draftId}`);
    this.setValue(this.listOtherDrafts(kind, draftId));
  }

  private listOtherDrafts(kind: string, draftId: string): StoredDraft[] {
    return this.getValue().filter((stored) => stored.kind !== kind || stored.draft.id !== draftId);
  }
}
