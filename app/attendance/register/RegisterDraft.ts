import type { StatusByEnrolmentId } from '@/domain/attendance/deviceRegister';
import type { AttendanceStatus } from '@/domain/attendance/types';
import { Observable } from '@/services/common/Observable';
import type { Draft, DraftStore } from '@/services/storage/DraftStore';

const DRAFT_KIND = 'register';

interface StoredRegisterDraft extends Draft {
  statuses: StatusByEnrolmentId;
}

function readStoredStatuses(store: DraftStore, sessionId: string): StatusByEnrolmentId {
  const stored = store
    .getValue()
    .find(({ kind, draft }) => kind === DRAFT_KIND && draft.id === sessionId);
  return stored ? (stored.draft as StoredRegisterDraft).statuses : {};
}

/**
 * The unsubmitted marks of one session. They live outside React state so that each row subscribes
 * to its own mark, and a tap renders one row. A change shows at once and resolves when it is stored.
 */
export class RegisterDraft extends Observable<StatusByEnrolmentId> {
  constructor(
    private readonly store: DraftStore,
    private readonly sessionId: string,
  ) {
    super(readStoredStatuses(store, sessionId));
  }

  markLearners(learners: { enrolmentId: string }[], status: AttendanceStatus): Promise<void> {
    const newStatuses = Object.fromEntries(
      learners.map(({ enrolmentId }) => [enrolmentId, status]),
    );
    const draft: StoredRegisterDraft = {
      id: this.sessionId,
      statuses: { ...this.getValue(), ...newStatuses },
    };
    this.setValue(draft.statuses);
    return this.store.saveDraft(DRAFT_KIND, draft);
  }

  clear(): Promise<void> {
    this.setValue({});
    return this.store.removeDraft(DRAFT_KIND, this.sessionId);
  }
}
