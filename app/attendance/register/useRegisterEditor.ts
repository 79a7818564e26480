import { useState, useSyncExternalStore } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { isReasonRequired } from '@/domain/attendance/deviceRegister';
import { isRegisterOpen } from '@/domain/attendance/registerStatus';
import { RegisterDraft } from './RegisterDraft';
import type { DeviceRegister } from './useRegister';

/**
 * `marking`: learners without a saved mark can be marked. `editing`: every mark can change, with a
 * reason. `locked`: submitted, and the user may start an edit. `readOnly`: the user may not.
 */
type RegisterMode = 'marking' | 'editing' | 'locked' | 'readOnly';

export interface RegisterEditor extends DeviceRegister {
  draft: RegisterDraft;
  mode: RegisterMode;
  setIsEditing(isEditing: boolean): void;
}

function isSubmissionDue({ session, learners, queued }: DeviceRegister): boolean {
  return (
    learners.some((learner) => learner.savedStatus === null) ||
    (session.registerStatus === 'incomplete' && queued.syncStatus !== 'waiting')
  );
}

export function useRegisterEditor(register: DeviceRegister): RegisterEditor {
  const { session, learners } = register;
  const { user, session: userSession } = useSession();
  const today = useToday();
  const [draft] = useState(() => new RegisterDraft(userSession.drafts, session.id));
  const [isEditing, setIsEditing] = useState(false);

  // True after a restart during an edit, and when another phone submits while this one is marking.
  const hasUnopenedEdit = useSyncExternalStore(
    draft.subscribe,
    () => !isEditing && isReasonRequired(learners, draft.getValue()),
  );
  if (hasUnopenedEdit) {
    setIsEditing(true);
  }

  function getMode(): RegisterMode {
    if (user.role !== 'facilitator' || !isRegisterOpen(session, today) || learners.length === 0) {
      return 'readOnly';
    }
    if (isEditing) {
      return 'editing';
    }
    return isSubmissionDue(register) ? 'marking' : 'locked';
  }

  return { ...register, draft, mode: getMode(), setIsEditing };
}
