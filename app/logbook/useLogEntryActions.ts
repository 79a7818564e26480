import { useTranslation } from 'react-i18next';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { useLocalLogEntries, useLogEntryDrafts } from './useLocalLogEntries';

/** Each action resolves to true once the phone has stored its result. */
interface LogEntryActions {
  sendEntries(entries: LogEntryInput[]): Promise<boolean>;
  saveEntryDraft(entry: LogEntryInput): Promise<boolean>;
}

/** An action stores the new copy before it removes the old one, so an interruption loses nothing. */
export function useLogEntryActions(): LogEntryActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const { enqueue, discardItem } = useSyncActions();
  const { saveDraft, removeDraft } = useLogEntryDrafts();
  const { queuedEntries } = useLocalLogEntries();

  return {
    async sendEntries(entries) {
      for (const input of entries) {
        const isQueued = await enqueue({
          entityKind: 'logEntry',
          entityId: input.id,
          label: input.task,
          operation: { type: 'command', name: 'submitLogEntry', input },
        });
        if (!isQueued) {
          return false;
        }
        await removeDraft(input.id);
      }
      haptics.signalSuccess();
      showMessage(t('logbook.hoursLogged'));
      return true;
    },

    async saveEntryDraft(entry) {
      if (!(await saveDraft(entry))) {
        return false;
      }
      const failedEntry = queuedEntries.find(
        ({ input, syncStatus }) => input.id === entry.id && syncStatus === 'failed',
      );
      if (failedEntry) {
        await discardItem(failedEntry.syncItemId);
      }
      showMessage(t('logbook.draftSaved'));
      return true;
    },
  };
}
