import { useDrafts, type DraftsState } from '@/contexts/data/useDrafts';
import { useQueuedCommands } from '@/contexts/data/useSyncQueue';
import type { LocalLogEntries } from '@/domain/logbook/logbookRows';
import type { LogEntryInput } from '@/domain/logbook/schemas';

export function useLogEntryDrafts(): DraftsState<LogEntryInput> {
  return useDrafts('logEntry');
}

/** The entries on this phone that the server does not have, across the learner's enrolments. */
export function useLocalLogEntries(): LocalLogEntries {
  const { drafts } = useLogEntryDrafts();
  const queuedEntries = useQueuedCommands('submitLogEntry').map(
    ({ id, status, error, operation }) => ({
      syncItemId: id,
      syncStatus: status,
      error,
      input: operation.input,
    }),
  );
  return { drafts, queuedEntries };
}
