import { useTranslation } from 'react-i18next';
import { useCommand } from '@/contexts/data/useCommand';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import type { LogbookRow } from '@/domain/logbook/logbookRows';
import { useLogEntryDrafts } from './useLocalLogEntries';

interface LogEntryDeletion {
  /** Asks first, then deletes the copy that the row shows. */
  deleteRow(row: LogbookRow): Promise<void>;
  isDeleting: boolean;
}

export function useDeleteLogEntry(onDeleted: () => void): LogEntryDeletion {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { discardItem } = useSyncActions();
  const { removeDraft } = useLogEntryDrafts();
  const deletion = useCommand('deleteLogEntry', {
    errorTitle: t('logbook.deleteError'),
    onSuccess: onDeleted,
  });

  async function deleteRow({ id, status, queuedEntry }: LogbookRow): Promise<void> {
    const isConfirmed = await confirm({
      title: t(status === 'draft' ? 'logbook.deleteDraftTitle' : 'logbook.deleteTitle'),
      message: t('logbook.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (status === 'rejected') {
      deletion.execute({ entryId: id });
    } else if (await (queuedEntry ? discardItem(queuedEntry.syncItemId) : removeDraft(id))) {
      onDeleted();
    }
  }

  return { deleteRow, isDeleting: deletion.isPending };
}
