import { useTranslation } from 'react-i18next';
import { useDeviceWrite } from '@/contexts/data/useDeviceWrite';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  countCurrentStatuses,
  listMarkChanges,
  listUnmarkedLearners,
} from '@/domain/attendance/deviceRegister';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import type { CommandOperation } from '@/services/sync/types';
import { formatCounts } from './formatCounts';
import type { RegisterEditor } from './useRegisterEditor';

interface RegisterActions {
  markRestPresent(): Promise<void>;
  submitRegister(): Promise<void>;
  saveEdit(): Promise<void>;
  cancelEdit(): Promise<void>;
}

export function useRegisterActions({
  session,
  learners,
  queued,
  draft,
  setIsEditing,
}: RegisterEditor): RegisterActions {
  const { t } = useTranslation();
  const { confirm, prompt } = useDialog();
  const { enqueue, discardItem } = useSyncActions();
  const { haptics } = useServices();
  const awaitWrite = useDeviceWrite();
  const sessionId = session.id;

  async function closeDraft(): Promise<void> {
    await awaitWrite(draft.clear());
    setIsEditing(false);
  }

  async function enqueueOperation(operation: CommandOperation): Promise<void> {
    const isQueued = await enqueue({
      entityKind: 'register',
      entityId: sessionId,
      label: session.title,
      operation,
    });
    if (isQueued) {
      haptics.signalSuccess();
      await closeDraft();
    }
  }

  async function markRestPresent(): Promise<void> {
    haptics.signalSelection();
    await awaitWrite(
      draft.markLearners(listUnmarkedLearners(learners, draft.getValue()), 'present'),
    );
  }

  async function submitRegister(): Promise<void> {
    const marks = listMarkChanges(learners, draft.getValue());
    const isConfirmed = await confirm({
      title: t('attendance.register.confirmTitle'),
      message: t('attendance.register.confirmMessage', {
        counts: formatCounts(countCurrentStatuses(learners, draft.getValue()), t),
      }),
      confirmLabel: t('common.submit'),
    });
    if (isConfirmed) {
      await enqueueOperation({
        type: 'command',
        name: 'submitRegister',
        input: { sessionId, marks },
      });
    }
  }

  async function saveEdit(): Promise<void> {
    const marks = listMarkChanges(learners, draft.getValue());
    const reason = await prompt({
      title: t('attendance.register.reasonTitle', { count: marks.length }),
      message: t('attendance.register.reasonMessage'),
      label: t('attendance.register.reason'),
      confirmLabel: t('common.save'),
      maxLength: MAX_COMMENT_LENGTH,
    });
    if (reason) {
      await enqueueOperation({
        type: 'command',
        name: 'editRegister',
        input: { sessionId, marks, reason },
      });
    }
  }

  async function cancelEdit(): Promise<void> {
    const isConfirmed =
      listMarkChanges(learners, draft.getValue()).length === 0 ||
      (await confirm({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return;
    }
    if (queued.failedItem) {
      await discardItem(queued.failedItem.id);
    }
    await closeDraft();
  }

  return { markRestPresent, submitRegister, saveEdit, cancelEdit };
}
